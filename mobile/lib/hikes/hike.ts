import type { Position } from '@lodgepole/core/geo/coordinates';

/** A `finished` hike is stopped, and waits on its summary to be saved or discarded. */
export type HikeState = 'recording' | 'paused' | 'finished' | 'saved';

/** The figures and `outline` are written when the hike finishes. */
export interface Hike {
  id: string;
  name: string;
  state: HikeState;
  startedAtMs: number;
  endedAtMs: number | null;
  distanceM: number;
  gainM: number;
  lossM: number;
  /** Excludes pauses. */
  durationS: number;
  steps: number;
  areStepsEstimated: boolean;
  trailId: string | null;
  healthSynced: boolean;
  recap: string | null;
  /** The track's segments, simplified for a thumbnail, so that a list reads no track points. */
  outline: Position[][];
}

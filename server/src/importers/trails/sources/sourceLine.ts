import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';

import type { TrailName } from '../names/trailName';

/** A `track` is an unpaved vehicle road. A `scramble` is a climbers' approach or descent. */
export type PathKind = 'path' | 'track' | 'scramble';

/** A line that hikers may use, as one publisher drew it. */
export interface SourceLine extends TrailName {
  type: 'line';
  kind: PathKind;
  positions: Position[];
  /** Surveyed length over the length of `positions`: above 1 where the line was simplified. */
  lengthFactor: number;
}

/** Where a hike can start. */
export type AccessFeature =
  { type: 'road'; positions: Position[] } | { type: 'trailhead'; position: Position };

export type SourceReader = (
  filePath: string,
  bbox: Bbox | null,
) => AsyncIterable<SourceLine | AccessFeature>;

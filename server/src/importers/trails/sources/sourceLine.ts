import type { Bbox, Position } from '@lodgepole/core/geo/coordinates';

import type { TrailName } from '../names/trailName';

/** A `track` is an unpaved vehicle road. A `scramble` is a climbers' approach or descent. */
export type PathKind = 'path' | 'track' | 'scramble';

/** Where a hike can start, best first. */
export const ACCESS_KINDS = ['trailhead', 'parking', 'road', 'service_road'] as const;
export type AccessKind = (typeof ACCESS_KINDS)[number];

/** A line that hikers may use, as one publisher drew it. */
export interface SourceLine extends TrailName {
  type: 'line';
  kind: PathKind;
  positions: Position[];
  /** Surveyed length over the length of `positions`: above 1 where the line was simplified. */
  lengthFactor: number;
}

/** A road's line, or the single position of a trailhead or a parking lot. */
export interface AccessFeature {
  type: 'access';
  kind: AccessKind;
  positions: Position[];
}

export type SourceReader = (
  filePath: string,
  bbox: Bbox | null,
) => AsyncIterable<SourceLine | AccessFeature>;

import type { MeasuredLine } from '@lodgepole/core/geo/measuredLine';

import type { SourceLine } from '../sources/sourceLine';

/** Source lines of one file and one name, joined end to end. */
export interface NetworkLine extends MeasuredLine, Omit<SourceLine, 'type'> {
  nameKey: string | null;
  /** The index of the line's file in manifest order. The lower rank wins an overlap. */
  sourceRank: number;
  /** How far apart two lines of this source can be drawn where they follow the same tread. */
  precisionM: number;
  /** Whether the roads around the line are known. */
  hasRoadData: boolean;
}

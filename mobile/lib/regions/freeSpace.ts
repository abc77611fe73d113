import { BYTES_PER_MEGABYTE } from '@lodgepole/core/units/dataSize';

import type { Services } from '../services';

/** Left free by every download, so that a hike can still be recorded. */
export const RESERVED_SPACE_BYTES = 200 * BYTES_PER_MEGABYTE;

/** How much must be freed before `sizeBytes` may be downloaded. 0 if there is room. */
export function getMissingSpaceBytes({ files }: Services, sizeBytes: number): number {
  return Math.max(0, sizeBytes + RESERVED_SPACE_BYTES - files.getFreeSpaceBytes());
}

import type { Fix } from '@lodgepole/core/track/fix';

import { updateCheckIn } from '../checkIn/checkInTimer';
import { narrateNearby } from '../companion/narration';
import { warnBeforeEntry } from '../land/warnBeforeEntry';
import { updateCoursePosition } from '../recording/following';
import { remindToResume } from '../recording/pause';
import { pollPhoneStatus } from '../recording/phoneStatus';
import { recordFixes } from '../recording/recordFixes';
import type { Services } from '../services';
import { shareFixes } from '../share/shareFixes';
import { raiseCheckInSos } from '../share/sos';

/**
 * `fixes` is in time order, but can repeat or precede an earlier batch. It is empty on the
 * once-a-second tick. A consumer awaits all its work, because Android suspends JavaScript after it.
 */
type FixConsumer = (services: Services, fixes: Fix[]) => Promise<void>;

/** `recordFixes` is first, so that the fixes are stored before anything else runs. */
const FIX_CONSUMERS: FixConsumer[] = [
  recordFixes,
  updateCheckIn,
  // After updateCheckIn, so that it sees the deadline that these fixes have moved.
  raiseCheckInSos,
  shareFixes,
  updateCoursePosition,
  warnBeforeEntry,
  narrateNearby,
  remindToResume,
  pollPhoneStatus,
];

/** Consumers run concurrently, so one that fails or stalls does not stop the others. */
export async function runFixConsumers(services: Services, fixes: Fix[]): Promise<void> {
  await Promise.all(
    FIX_CONSUMERS.map((consumeFixes) =>
      consumeFixes(services, fixes).catch((error: unknown) =>
        console.warn(`Fix consumer ${consumeFixes.name} failed`, error),
      ),
    ),
  );
}

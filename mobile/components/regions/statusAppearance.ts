import type { RegionStatus } from '../../lib/regions/region';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tone';

export const STATUS_APPEARANCES: Record<RegionStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'neutral' },
  downloading: { icon: 'arrow-down', tone: 'accent' },
  paused: { icon: 'pause', tone: 'neutral' },
  failed: { icon: 'alert', tone: 'error' },
  ready: { icon: 'checkmark', tone: 'success' },
  outdated: { icon: 'refresh', tone: 'warning' },
};

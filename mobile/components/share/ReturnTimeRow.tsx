import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { formatReturnDay, suggestReturnTimeMs } from '../../lib/share/returnTime';
import { setReturnTime } from '../../lib/share/shareActions';
import type { ActiveShare } from '../../lib/share/shareStore';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import type { Tone } from '../ui/tone';
import { ReturnTimePicker } from './ReturnTimePicker';

const REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;

function describeStatus(share: ActiveShare, nowMs: number): { subtitle: string; tone: Tone } {
  const { expectedReturnAtMs, acknowledgedReturnAtMs } = share;
  if (expectedReturnAtMs !== acknowledgedReturnAtMs) {
    return { subtitle: 'Your link doesn’t show this change yet', tone: 'warning' };
  }
  if (expectedReturnAtMs === null)
    return { subtitle: 'It works even if your phone dies', tone: 'neutral' };
  return expectedReturnAtMs <= nowMs
    ? { subtitle: 'Your link shows Overdue', tone: 'error' }
    : { subtitle: 'Then your link shows Overdue', tone: 'accent' };
}

export function ReturnTimeRow({ share }: { share: ActiveShare }): ReactElement {
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeMs = share.expectedReturnAtMs;
  return (
    <>
      <ListRow
        icon="time-outline"
        title={
          timeMs === null
            ? 'Set a return time'
            : `Back by ${format(timeMs, 'p')} ${formatReturnDay(timeMs, nowMs)}`
        }
        {...describeStatus(share, nowMs)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReturnTimeSheet
          shareId={share.id}
          initialTimeMs={timeMs !== null && timeMs > nowMs ? timeMs : suggestReturnTimeMs(nowMs, 2)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface ReturnTimeSheetProps {
  shareId: string;
  initialTimeMs: number;
  onClose: () => void;
}

function ReturnTimeSheet({ shareId, initialTimeMs, onClose }: ReturnTimeSheetProps): ReactElement {
  const services = useServices();
  const [timeMs, setTimeMs] = useState<number | null>(initialTimeMs);

  function saveReturnTime(): void {
    void setReturnTime(services, shareId, timeMs);
    onClose();
  }

  return (
    <Sheet
      overline="Live share"
      title="When will you be back?"
      onClose={onClose}
      footer={<Button label="Save" onPress={saveReturnTime} />}
    >
      <ReturnTimePicker timeMs={timeMs} onChange={setTimeMs} />
    </Sheet>
  );
}

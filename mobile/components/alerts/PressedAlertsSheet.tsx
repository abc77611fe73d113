import type { ReactElement } from 'react';

import { openAlert } from '../../lib/alerts/openedAlert';
import { AGE_REFRESH_INTERVAL_MS, type ReceivedAlert } from '../../lib/alerts/snapshot';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { AlertFigures } from './AlertFigures';
import { AlertList } from './AlertList';
import { AlertSource } from './AlertSource';

interface PressedAlertsSheetProps {
  /** One fire, or the other alerts at a point. */
  pressedAlerts: ReceivedAlert[];
  onClose: () => void;
}

export function PressedAlertsSheet({
  pressedAlerts,
  onClose,
}: PressedAlertsSheetProps): ReactElement {
  const services = useServices();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const fire = pressedAlerts.find(({ alert }) => alert.fire);

  if (!fire) {
    const entries = pressedAlerts.map((received) => ({
      ...received,
      distanceM: 0,
      locationLabel: 'At this spot',
    }));
    return (
      <Sheet title="Alerts here" onClose={onClose}>
        <AlertList entries={entries} nowMs={nowMs} onOpen={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      overline={fire.alert.hazard === 'wildfire' ? 'Wildfire' : 'Planned fire'}
      title={fire.alert.headline}
      onClose={onClose}
      footer={
        <Button
          label="See what to do"
          onPress={() => {
            onClose();
            openAlert(services, fire);
          }}
        />
      }
    >
      <AlertFigures alert={fire.alert} />
      <AlertSource received={fire} nowMs={nowMs} />
    </Sheet>
  );
}

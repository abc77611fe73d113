import { getAreaStyle } from '@lodgepole/core/alerts/appearance';
import type { ReactElement } from 'react';

import { openAlert } from '../../lib/alerts/openedAlert';
import { AGE_REFRESH_INTERVAL_MS, type ReceivedAlert } from '../../lib/alerts/snapshot';
import { useNowMs } from '../../lib/clock/useNowMs';
import { useServices } from '../../lib/services';
import { MapCard, MapCardHeading, type MapCardHostProps } from '../layers/MapCard';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { AlertFigures } from './AlertFigures';
import { AlertList } from './AlertList';
import { AlertSource } from './AlertSource';
import { AreaSwatch } from './AreaSwatch';

export function FireCard({
  fire,
  ...hostProps
}: MapCardHostProps & { fire: ReceivedAlert }): ReactElement {
  const services = useServices();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const { alert } = fire;
  return (
    <MapCard
      {...hostProps}
      accessibilityLabel="Fire details"
      contentKey={alert.id}
      heading={
        <MapCardHeading
          symbol={<AreaSwatch {...getAreaStyle(alert)} />}
          overline={alert.hazard === 'wildfire' ? 'Wildfire' : 'Planned fire'}
          title={alert.headline}
        />
      }
    >
      <AlertFigures alert={alert} />
      <Button label="See what to do" onPress={() => openAlert(services, fire)} />
      <AlertSource received={fire} nowMs={nowMs} />
    </MapCard>
  );
}

export function AlertsAtPointCard({
  alerts,
  ...hostProps
}: MapCardHostProps & { alerts: ReceivedAlert[] }): ReactElement {
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const entries = alerts.map((received) => ({
    ...received,
    distanceM: 0,
    locationLabel: 'At this spot',
  }));
  return (
    <MapCard
      {...hostProps}
      accessibilityLabel="Alerts here"
      footnote="Tap an alert to see what to do."
      contentKey={alerts.map(({ alert }) => alert.id).join()}
      heading={
        <MapCardHeading
          symbol={<Icon name="location-outline" size={18} color="textSecondary" />}
          overline="Weather, smoke and air"
          title={alerts.length === 1 ? '1 alert here' : `${alerts.length} alerts here`}
        />
      }
    >
      <AlertList entries={entries} nowMs={nowMs} />
    </MapCard>
  );
}

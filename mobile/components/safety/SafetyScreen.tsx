import type { ReactElement } from 'react';

import { AlertsSection } from '../alerts/AlertsSection';
import { CheckInRow } from '../checkIn/CheckInRow';
import { TabHeader } from '../navigation/TabHeader';
import { LiveShareCard } from '../share/LiveShareCard';
import { ListGroup } from '../ui/ListGroup';
import { Screen, ScreenContent } from '../ui/Screen';
import { EmergencySection } from './EmergencySection';
import { LocationCard } from './LocationCard';

export function SafetyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <TabHeader overline="On the trail" title="Safety" />
        <LiveShareCard />
        <LocationCard />
        <ListGroup>
          <CheckInRow />
        </ListGroup>
        <AlertsSection />
        <EmergencySection />
      </ScreenContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { TabHeader } from '../navigation/TabHeader';
import { RegionsSection } from '../regions/RegionsSection';
import { RoutesSection } from '../routes/RoutesSection';
import { TripPlanRow } from '../tripPlan/TripPlanRow';
import { Screen, ScreenContent } from '../ui/Screen';

export function PlanScreen(): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <TabHeader overline="Before you go" title="Plan" />
        <RegionsSection />
        <RoutesSection />
        <TripPlanRow />
      </ScreenContent>
    </Screen>
  );
}

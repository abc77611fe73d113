import type { ReactElement } from 'react';

import { TabHeader } from '../navigation/TabHeader';
import { RoutesSection } from '../routes/RoutesSection';
import { Screen, ScreenContent } from '../ui/Screen';

export function PlanScreen(): ReactElement {
  return (
    <Screen>
      <ScreenContent>
        <TabHeader overline="Before you go" title="Plan" />
        <RoutesSection />
      </ScreenContent>
    </Screen>
  );
}

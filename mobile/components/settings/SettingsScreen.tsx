import type { ReactElement } from 'react';

import { SubscriptionCard } from '../billing/SubscriptionCard';
import { CheckInRow } from '../checkIn/CheckInRow';
import { HealthSyncRow } from '../health/HealthSyncRow';
import { StackHeader } from '../navigation/StackHeader';
import { ListGroup } from '../ui/ListGroup';
import { Screen, ScreenContent } from '../ui/Screen';
import { Section } from '../ui/Section';
import { AppVersion } from './AppVersion';
import { CreditsSection } from './CreditsSection';
import { Disclaimer } from './Disclaimer';
import { AppearanceSection, UnitsSection } from './DisplaySections';
import { InstallIdSection } from './InstallIdSection';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenContent>
        <SubscriptionCard />
        <UnitsSection />
        <AppearanceSection />
        <Section title="Recording">
          <ListGroup>
            <CheckInRow />
            <HealthSyncRow />
          </ListGroup>
        </Section>
        <PrivacySection />
        <InstallIdSection />
        <Section title="Disclaimer">
          <Disclaimer />
        </Section>
        <CreditsSection />
        <AppVersion />
      </ScreenContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { StackHeader } from '../navigation/StackHeader';
import { LocationCard } from '../safety/LocationCard';
import { Screen, ScreenContent } from '../ui/Screen';
import { LiveShareCard } from './LiveShareCard';

/** The Safety tab's card, one tap from the Recorder. */
export function LiveShareScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Safety" />
      <ScreenContent>
        <LiveShareCard />
        <LocationCard />
      </ScreenContent>
    </Screen>
  );
}

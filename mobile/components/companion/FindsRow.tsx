import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '../ui/ListRow';

/** Reaches the finds on any tier, unlike the Companion tab, which opens the Paywall. */
export function FindsRow(): ReactElement {
  return (
    <ListRow
      icon="leaf-outline"
      tone="neutral"
      title="Your finds"
      subtitle="See or delete the Identify photos on this phone."
      onPress={() => router.dismissTo('/companion')}
    />
  );
}

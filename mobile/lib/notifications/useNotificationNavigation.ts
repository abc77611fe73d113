import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import { getNotificationPathStore } from './notificationResponses';

/** Opens the screen that a tapped notification is about. */
export function useNotificationNavigation(): void {
  const store = getNotificationPathStore(useServices());
  const { pendingPath } = useStore(store);

  useEffect(() => {
    if (pendingPath === null) return;
    store.setState({ pendingPath: null });
    router.navigate(pendingPath, { dangerouslySingular: true });
  }, [store, pendingPath]);
}

import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getQueryClient } from '../lib/api/queryClient';
import { type Services, ServicesContext } from '../lib/services';
import { getSettingsStore } from '../lib/settings/settingsStore';
import { ThemeContext, THEMES } from '../lib/theme/theme';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const appearance = useStore(getSettingsStore(services), (settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={getQueryClient(services)}>
        <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

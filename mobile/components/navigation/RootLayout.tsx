import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useNotificationNavigation } from '../../lib/notifications/useNotificationNavigation';
import { useSetting } from '../../lib/settings/settingsStore';
import { useTheme } from '../../lib/theme/theme';
import { AlertSync } from '../alerts/AlertSync';
import { CheckInPromptHost } from '../checkIn/CheckInPromptHost';
import { OnboardingRedirect } from '../onboarding/OnboardingRedirect';
import { HikeRecovery } from '../recorder/HikeRecovery';
import { ToastHost } from '../ui/ToastHost';

export function RootLayout(): ReactElement {
  const { scheme, colors } = useTheme();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const isDark = scheme === 'dark';

  useEffect(() => SplashScreen.hide(), []);
  useNotificationNavigation();

  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          // From iOS 26, a swipe anywhere goes back by default, also on a profile, slider or map.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        {/* A double tap on a locked feature would otherwise open it twice. */}
        <Stack.Screen name="paywall" dangerouslySingular />
      </Stack>
      {!hasCompletedOnboarding && <OnboardingRedirect />}
      <ToastHost />
      <HikeRecovery />
      <AlertSync />
      <CheckInPromptHost />
    </ThemeProvider>
  );
}

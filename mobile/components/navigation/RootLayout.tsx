import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/theme';
import { CheckInPromptHost } from '../checkIn/CheckInPromptHost';
import { HikeRecovery } from '../recorder/HikeRecovery';
import { ToastHost } from '../ui/ToastHost';

export function RootLayout(): ReactElement {
  const { scheme, colors } = useTheme();
  const isDark = scheme === 'dark';
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <ToastHost />
      <HikeRecovery />
      <CheckInPromptHost />
    </ThemeProvider>
  );
}

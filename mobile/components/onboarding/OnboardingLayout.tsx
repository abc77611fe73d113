import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/theme';

export function OnboardingLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}

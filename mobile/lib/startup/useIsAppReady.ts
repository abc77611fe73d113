import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FONT_FAMILIES } from '@lodgepole/core/design/typography';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '../services';
import { startApp } from './startApp';

const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.heading]: BarlowCondensed_700Bold,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

/** True once fonts and stored state have loaded. If either fails, the app opens without it. */
export function useIsAppReady(services: Services): boolean {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    startApp(services)
      .catch((error: unknown) => console.error('App startup failed', error))
      .finally(() => setHasStarted(true));
  }, [services]);

  return hasStarted && (hasFonts || fontError !== null);
}

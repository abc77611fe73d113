import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { z } from 'zod';

import type { Services } from '../lib/services';
import { systemClock } from './clock';
import { openAppDatabase } from './database';
import { nativeHaptics } from './haptics';
import { nativeNetwork } from './network';
import { nativeSecureStore } from './secureStore';
import { nativeSystem } from './system';

const extraConfigSchema = z.object({ apiBaseUrl: z.string() });

export function createNativeServices(): Services {
  const { apiBaseUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  return {
    apiBaseUrl,
    clock: systemClock,
    database: openAppDatabase(),
    haptics: nativeHaptics,
    keyValueStore: AsyncStorage,
    network: nativeNetwork,
    secureStore: nativeSecureStore,
    system: nativeSystem,
  };
}

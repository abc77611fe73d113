import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { z } from 'zod';

import type { Services } from '../lib/services';
import { createNativeAudio } from './audio';
import { nativeBattery } from './battery';
import { systemClock } from './clock';
import { openAppDatabase } from './database';
import { nativeHaptics } from './haptics';
import { nativeLocation } from './location';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePedometer } from './pedometer';
import { nativeSecureStore } from './secureStore';
import { nativeSystem } from './system';

const extraConfigSchema = z.object({ apiBaseUrl: z.string() });

export function createNativeServices(): Services {
  const { apiBaseUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  return {
    apiBaseUrl,
    audio: createNativeAudio(),
    battery: nativeBattery,
    clock: systemClock,
    database: openAppDatabase(),
    haptics: nativeHaptics,
    keyValueStore: AsyncStorage,
    location: nativeLocation,
    network: nativeNetwork,
    notifications: nativeNotifications,
    pedometer: nativePedometer,
    secureStore: nativeSecureStore,
    system: nativeSystem,
  };
}

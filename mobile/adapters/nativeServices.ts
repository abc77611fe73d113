import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Services } from '../lib/services';
import { createNativeAudio } from './audio';
import { nativeBattery } from './battery';
import { createServerBilling } from './billing';
import { nativeCamera } from './camera';
import { systemClock } from './clock';
import { nativeCompass } from './compass';
import { openAppDatabase } from './database';
import { nativeDictation } from './dictation';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';
import { nativeLocation } from './location';
import { nativeMapView } from './map/mapView';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePedometer } from './pedometer';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { nativeSms } from './sms';
import { createNativeSpeech } from './speech';
import { nativeSystem } from './system';

const extraConfigSchema = z.object({ apiBaseUrl: z.string() });

export function createNativeServices(): Services {
  const { apiBaseUrl } = extraConfigSchema.parse(Constants.expoConfig?.extra);
  return {
    apiBaseUrl,
    audio: createNativeAudio(),
    battery: nativeBattery,
    billing: createServerBilling({ apiBaseUrl, keyValueStore: AsyncStorage, system: nativeSystem }),
    camera: nativeCamera,
    clock: systemClock,
    compass: nativeCompass,
    database: openAppDatabase(),
    dictation: nativeDictation,
    documentPicker: nativeDocumentPicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    health: Platform.OS === 'ios' ? healthKit : healthConnect,
    keyValueStore: AsyncStorage,
    location: nativeLocation,
    mapView: nativeMapView,
    network: nativeNetwork,
    notifications: nativeNotifications,
    pedometer: nativePedometer,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    sms: nativeSms,
    speech: createNativeSpeech(),
    system: nativeSystem,
  };
}

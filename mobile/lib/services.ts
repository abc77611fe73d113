import { createContext, useContext } from 'react';

import type { AudioService } from './platform/audio';
import type { BatteryService } from './platform/battery';
import type { BillingService } from './platform/billing';
import type { CameraService } from './platform/camera';
import type { Clock } from './platform/clock';
import type { CompassService } from './platform/compass';
import type { SqlDatabase } from './platform/database';
import type { DictationService } from './platform/dictation';
import type { DocumentPickerService } from './platform/documentPicker';
import type { FilesService } from './platform/files';
import type { HapticsService } from './platform/haptics';
import type { HealthService } from './platform/health';
import type { KeyValueStore } from './platform/keyValueStore';
import type { LocationService } from './platform/location';
import type { MapViewService } from './platform/mapView';
import type { NetworkService } from './platform/network';
import type { NotificationService } from './platform/notifications';
import type { PedometerService } from './platform/pedometer';
import type { SharingService } from './platform/sharing';
import type { SmsService } from './platform/sms';
import type { SpeechService } from './platform/speech';
import type { SystemService } from './platform/system';

/**
 * Everything that the app needs from the platform. Each entry point builds one such object.
 * Stores are created once per object with `memoizeWeakly`, so the screens and the background task
 * share them, and each test gets fresh ones.
 */
export interface Services {
  apiBaseUrl: string;
  audio: AudioService;
  battery: BatteryService;
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  compass: CompassService;
  database: SqlDatabase;
  dictation: DictationService;
  documentPicker: DocumentPickerService;
  files: FilesService;
  haptics: HapticsService;
  health: HealthService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  mapView: MapViewService;
  network: NetworkService;
  notifications: NotificationService;
  pedometer: PedometerService;
  secureStore: KeyValueStore;
  sharing: SharingService;
  sms: SmsService;
  speech: SpeechService;
  system: SystemService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

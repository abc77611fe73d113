import type { Services } from '@lodgepole/mobile/lib/services';
import { noop } from 'es-toolkit';

import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBattery, type FakeBattery } from './battery';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeCamera, type FakeCamera } from './camera';
import type { FakeClock } from './clock';
import { createFakeCompass, type FakeCompass } from './compass';
import { createFakeDictation, type FakeDictation } from './dictation';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './documentPicker';
import type { FakeFiles } from './files';
import { createFakeHealth, type FakeHealth } from './health';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMapView, type FakeMapView } from './mapView';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePedometer, type FakePedometer } from './pedometer';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeSms, type FakeSms } from './sms';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { createFakeSystem, type FakeSystem } from './system';

/** `Services` with the controls of each fake. */
export interface FakeServices extends Services {
  audio: FakeAudio;
  battery: FakeBattery;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  compass: FakeCompass;
  dictation: FakeDictation;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  health: FakeHealth;
  location: FakeLocation;
  mapView: FakeMapView;
  network: FakeNetwork;
  notifications: FakeNotifications;
  pedometer: FakePedometer;
  sharing: FakeSharing;
  sms: FakeSms;
  speech: FakeSpeech;
  system: FakeSystem;
}

/** The services that outlive the app's process, and that differ between Node and the browser. */
export type HostServices = Pick<
  FakeServices,
  'apiBaseUrl' | 'clock' | 'database' | 'files' | 'keyValueStore' | 'secureStore'
>;

/** Used by both the tests and the browser preview, so it imports nothing from Node or the DOM. */
export function createFakeServices(host: HostServices): FakeServices {
  const system = createFakeSystem();
  return {
    ...host,
    audio: createFakeAudio(),
    battery: createFakeBattery(),
    billing: createFakeBilling({ ...host, system }),
    camera: createFakeCamera(),
    compass: createFakeCompass(),
    dictation: createFakeDictation(),
    documentPicker: createFakeDocumentPicker(),
    haptics: { playEffect: noop },
    health: createFakeHealth(),
    location: createFakeLocation(),
    mapView: createFakeMapView(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(host.clock),
    pedometer: createFakePedometer(),
    sharing: createFakeSharing(),
    sms: createFakeSms(),
    speech: createFakeSpeech(host.clock),
    system,
  };
}

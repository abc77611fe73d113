import { createFakeServices, type FakeServices } from '../fakes/services';
import { blockRequestsWhileOffline } from './airplaneMode';
import { getBrowserFileUri, pickBrowserPhoto } from './camera';
import { createPreviewClock } from './clock';
import { API_BASE_URL } from './config';
import { type BrowserDatabase, openBrowserDatabase } from './database';
import { pickBrowserDocument } from './documentPicker';
import { openBrowserFiles } from './files';
import type { MapInspector } from './map/mapInspector';
import { createBrowserMapView, fetchBundledAsset } from './map/mapServices';
import { listPermissions } from './permissions';
import { downloadFile } from './sharing';
import { playSpeechInBrowser } from './speech';
import { createLocalKeyValueStore, persistPhoneState } from './storage';

export interface PreviewServices extends FakeServices {
  database: BrowserDatabase;
  mapView: FakeServices['mapView'] & { inspector: MapInspector };
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const database = await openBrowserDatabase();
  const fakes = createFakeServices({
    apiBaseUrl: API_BASE_URL,
    clock: createPreviewClock(),
    database,
    files: await openBrowserFiles(),
    keyValueStore: createLocalKeyValueStore('app.'),
    secureStore: createLocalKeyValueStore('secure.'),
  });
  persistPhoneState('sms', fakes.sms.store);
  persistPhoneState('network', fakes.network.store);
  persistPhoneState('notifications', fakes.notifications.store);
  for (const { name, permission } of listPermissions(fakes)) {
    persistPhoneState(`permission.${name}`, permission.store);
  }
  blockRequestsWhileOffline(fakes.network);
  playSpeechInBrowser(fakes.speech);
  return {
    ...fakes,
    database,
    camera: { ...fakes.camera, pickPhoto: pickBrowserPhoto },
    files: {
      ...fakes.files,
      getUri: (path) => getBrowserFileUri(fakes.files, path),
      readBundledAsset: fetchBundledAsset,
    },
    mapView: { ...fakes.mapView, ...createBrowserMapView(fakes) },
    sharing: { ...fakes.sharing, shareFile: downloadFile },
    documentPicker: { ...fakes.documentPicker, pickDocument: pickBrowserDocument },
  };
}

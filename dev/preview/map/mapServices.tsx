import type { MapRequestHeader, MapViewService } from '@lodgepole/mobile/lib/platform/mapView';
import { Asset } from 'expo-asset';
import {
  addProtocol,
  type Map as MapLibreMap,
  type MapOptions,
  type RequestParameters,
} from 'maplibre-gl';

import { FAKE_FILES_SCHEME } from '../../fakes/files';
import type { FakeServices } from '../../fakes/services';
import { createBrowserMap } from './browserMap';
import { BrowserMapView } from './BrowserMapView';
import { createMapInspector, type MapInspector } from './mapInspector';
import { addMbtilesProtocol } from './mbtilesProtocol';
import { createSnapshotRenderer } from './snapshotRenderer';

const OFFLINE_SCHEME = 'offline';

export async function fetchBundledAsset(assetId: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** maplibre-gl, reading the fake document directory and obeying the fake network. */
export function createBrowserMapView({
  files,
  network,
}: Pick<FakeServices, 'files' | 'network'>): MapViewService & { inspector: MapInspector } {
  const inspector = createMapInspector();
  const headersByName = new Map<string, MapRequestHeader>();

  addMbtilesProtocol(files);
  addProtocol(OFFLINE_SCHEME, () => Promise.reject(new Error('The preview is offline')));
  addProtocol(FAKE_FILES_SCHEME, async ({ url, type }) => {
    const bytes = files.bytesByUri.get(url);
    if (!bytes) throw new Error(`${url} does not exist`);
    const response = new Response(bytes.slice());
    return {
      data: await (type === 'json'
        ? (response.json() as Promise<unknown>)
        : response.arrayBuffer()),
    };
  });

  function transformRequest(url: string): RequestParameters {
    if (url.startsWith('http') && !network.store.getState().isOnline) {
      return { url: `${OFFLINE_SCHEME}://` };
    }
    const headers = [...headersByName.values()]
      .filter(({ urlPrefix }) => url.startsWith(urlPrefix))
      .map(({ name, value }) => [name, value] as const);
    return { url, headers: Object.fromEntries(headers) };
  }

  function createMap(options: MapOptions): MapLibreMap {
    const map = createBrowserMap({ ...options, transformRequest });
    // `TopoMap` labels the map as one image, which must hold nothing focusable.
    map.getCanvas().removeAttribute('tabindex');
    inspector.trackMap(map);
    // MapLibre Native requests its failed tiles again when the network returns.
    const unsubscribe = network.store.subscribe(({ isOnline }) => {
      if (!isOnline) return;
      for (const [id, source] of Object.entries(map.getStyle()?.sources ?? {})) {
        if ('tiles' in source) map.refreshTiles(id);
      }
    });
    map.on('remove', unsubscribe);
    return map;
  }

  const renderSnapshot = createSnapshotRenderer(transformRequest);
  return {
    inspector,
    MapView: (props) => <BrowserMapView {...props} createMap={createMap} />,
    createSnapshot: (request) => inspector.trackSnapshot(renderSnapshot(request)),
    setRequestHeader: (header) => void headersByName.set(header.name, header),
  };
}

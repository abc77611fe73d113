import { getBeforeLayerId, type MapOverlay } from '@lodgepole/core/map/overlay';
import { isEqual } from 'es-toolkit';
import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

/** Compares by value: a hiker at rest has a new fix each second, and each would cost a frame. */
function syncSources(map: MapLibreMap, previous: MapOverlay[], next: MapOverlay[]): void {
  for (const { id } of previous) {
    if (!next.some((overlay) => overlay.id === id)) map.removeSource(id);
  }
  for (const { id, data } of next) {
    const previousData = previous.find((overlay) => overlay.id === id)?.data;
    if (!previousData) map.addSource(id, { type: 'geojson', data });
    else if (!isEqual(previousData, data)) map.getSource<GeoJSONSource>(id)?.setData(data);
  }
}

/** Changes the overlays of a loaded style from `previous` to `next`. */
export function syncOverlays(map: MapLibreMap, previous: MapOverlay[], next: MapOverlay[]): void {
  const [previousLayers = [], nextLayers = []] = [previous, next].map((overlays) =>
    overlays.flatMap(({ id, layers, tileLayers = [] }) => [
      ...tileLayers,
      ...layers.map((layer) => ({ ...layer, source: id })),
    ]),
  );
  if (isEqual(previousLayers, nextLayers)) {
    syncSources(map, previous, next);
    return;
  }
  for (const { id } of previousLayers) map.removeLayer(id);
  syncSources(map, previous, next);
  for (const layer of nextLayers) map.addLayer(layer as AddLayerObject, getBeforeLayerId(layer));
}

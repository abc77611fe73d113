import type { MapStyle } from '@lodgepole/core/map/style/mapStyle';
import type { MapViewService } from '@lodgepole/mobile/lib/platform/mapView';
import { isEqual, once } from 'es-toolkit';
import type { RequestTransformFunction } from 'maplibre-gl';

import { createBrowserMap, loadStyle, toCameraOptions } from './browserMap';

/** Draws every snapshot on one hidden map, since a page may hold only a few WebGL contexts. */
export function createSnapshotRenderer(
  transformRequest: RequestTransformFunction,
): MapViewService['createSnapshot'] {
  let loadedStyle: MapStyle | null = null;

  const getMap = once(() => {
    const container = document.body.appendChild(document.createElement('div'));
    container.style.cssText = 'position: fixed; top: 0; left: 0; visibility: hidden';
    return createBrowserMap({
      container,
      transformRequest,
      interactive: false,
      trackResize: false,
      fadeDuration: 0,
      pixelRatio: 1,
      canvasContextAttributes: { preserveDrawingBuffer: true },
    });
  });

  return async ({ mapStyle, camera, size }) => {
    const map = getMap();
    const errors: Error[] = [];
    const errorSubscription = map.on('error', ({ error }: { error: Error }) => errors.push(error));

    Object.assign(map.getContainer().style, {
      width: `${size.width}px`,
      height: `${size.height}px`,
    });
    map.resize().jumpTo(toCameraOptions(camera));
    if (!isEqual(mapStyle, loadedStyle)) loadStyle(map, mapStyle);
    await map.once('idle');
    errorSubscription.unsubscribe();

    // The map keeps a failed tile until its style is loaded again.
    loadedStyle = errors.length === 0 ? mapStyle : null;
    if (errors.length > 0) throw new AggregateError(errors, 'snapshot tiles failed to load');
    return map.getCanvas().toDataURL();
  };
}

import { StaticMapImageManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { escapeRegExp } from 'es-toolkit';

import type { MapViewService } from '../../lib/platform/mapView';
import { NativeMapView, toNativeCamera } from './NativeMapView';

export const nativeMapView: MapViewService = {
  MapView: NativeMapView,

  createSnapshot: ({ mapStyle, camera, size: { width, height } }) =>
    StaticMapImageManager.createImage({
      ...toNativeCamera(camera),
      mapStyle,
      width,
      height,
      output: 'file',
    }),

  setRequestHeader({ urlPrefix, name, value }) {
    TransformRequestManager.addHeader({
      id: name,
      name,
      value,
      match: `^${escapeRegExp(urlPrefix)}`,
    });
  },
};

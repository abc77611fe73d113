import type { Camera } from '@lodgepole/core/map/camera';
import type {
  FeatureProperties,
  MapRequestHeader,
  MapSnapshotRequest,
  MapViewProps,
  MapViewService,
} from '@lodgepole/mobile/lib/platform/mapView';
import {
  createElement,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { createStore, type StoreApi } from 'zustand';

interface MapViewState {
  /** The props of the view that rendered last. A test calls their handlers to act on the map. */
  props: MapViewProps | null;
  camera: Camera | null;
  /** What a press finds, by layer ID. */
  featuresByLayerId: Record<string, FeatureProperties[]>;
  requestHeader: MapRequestHeader | null;
  snapshotRequests: MapSnapshotRequest[];
}

export interface FakeMapView extends MapViewService {
  store: StoreApi<MapViewState>;
}

/** Draws nothing, and finishes each camera move at once. */
export function createFakeMapView(): FakeMapView {
  const store = createStore<MapViewState>(() => ({
    props: null,
    camera: null,
    featuresByLayerId: {},
    requestHeader: null,
    snapshotRequests: [],
  }));

  function MapView(props: MapViewProps): ReactElement {
    const { ref, onReady, onCameraIdle } = props;
    useImperativeHandle(ref, () => ({
      setCamera(camera) {
        store.setState({ camera });
        onCameraIdle(camera);
      },
      queryFeatures: async (_point, _radius, layerIds) =>
        layerIds.flatMap((layerId) => store.getState().featuresByLayerId[layerId] ?? []),
    }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => store.setState({ props }), [props]);
    useEffect(() => void reportReady(), []);
    // A host element by name, because Vitest also loads this file and cannot import react-native.
    return createElement('View', { testID: 'map-view' });
  }

  return {
    store,
    MapView,
    setRequestHeader: (requestHeader) => store.setState({ requestHeader }),

    async createSnapshot(request) {
      const snapshotRequests = [...store.getState().snapshotRequests, request];
      store.setState({ snapshotRequests });
      return `file:///snapshots/${snapshotRequests.length}.png`;
    },
  };
}

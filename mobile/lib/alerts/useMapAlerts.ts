import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildAlertOverlay } from '@lodgepole/core/map/overlays/alertOverlays';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { compact, orderBy, partition, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useNowMs } from '../clock/useNowMs';
import { useServices } from '../services';
import { useTheme } from '../theme/theme';
import { FEED_IDS_BY_LAYER, useIsAlertLayerOn } from './alertLayers';
import { fetchSnapshot } from './fetchSnapshot';
import { getRequestBbox } from './requestBbox';
import {
  AGE_REFRESH_INTERVAL_MS,
  type CheckFailure,
  findCheckFailure,
  listActiveAlerts,
  type ReceivedAlert,
} from './snapshot';
import { useSavedSnapshots } from './snapshotStore';

export const FIRE_OVERLAY_ID = 'wildfires';

/** Covers the map under its sheets, and a short pan. */
const VIEWPORT_MARGIN_FRACTION = 0.5;

export interface MapAlerts {
  receivedAlerts: ReceivedAlert[];
  overlays: MapOverlay[];
  isLoading: boolean;
  isTruncated: boolean;
  failure: CheckFailure | null;
}

/** The alerts of the layers that are on. Without a response, the saved ones are drawn. */
export function useMapAlerts(viewportBbox: Bbox | null): MapAlerts {
  const services = useServices();
  const { scheme } = useTheme();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const savedSnapshots = useSavedSnapshots();
  const isFireOn = useIsAlertLayerOn('wildfires');
  const isWeatherOn = useIsAlertLayerOn('alerts');
  const feedIds = useMemo(
    () =>
      compact([
        isFireOn && FEED_IDS_BY_LAYER.wildfires,
        isWeatherOn && FEED_IDS_BY_LAYER.alerts,
      ]).flat(),
    [isFireOn, isWeatherOn],
  );

  const path = isWeatherOn ? '/alerts' : '/fire';
  const bbox = viewportBbox && getRequestBbox(viewportBbox, VIEWPORT_MARGIN_FRACTION);
  const isEnabled = bbox !== null && feedIds.length > 0;
  const {
    data: snapshot,
    isPending,
    isPlaceholderData,
  } = useQuery({
    queryKey: ['alerts', 'map', path, bbox],
    queryFn: isEnabled ? ({ signal }) => fetchSnapshot(services, path, bbox, signal) : skipToken,
    placeholderData: keepPreviousData,
  });

  const receivedAlerts = useMemo(() => {
    const snapshots = snapshot ? [snapshot] : orderBy(savedSnapshots, ['serverTime'], ['desc']);
    const activeAlerts = snapshots.flatMap((source) => listActiveAlerts(source, nowMs));
    return uniqBy(activeAlerts, ({ alert }) => alert.id).filter(({ alert }) =>
      feedIds.includes(alert.feed),
    );
  }, [snapshot, savedSnapshots, feedIds, nowMs]);

  const overlays = useMemo(() => {
    const alerts = receivedAlerts.map(({ alert }) => alert);
    if (alerts.length === 0) return [];
    const [fires, otherAlerts] = partition(alerts, ({ feed }) => feed === 'wfigs');
    return [
      buildAlertOverlay('alerts', otherAlerts, scheme),
      buildAlertOverlay(FIRE_OVERLAY_ID, fires, scheme),
    ];
  }, [receivedAlerts, scheme]);

  return {
    receivedAlerts,
    overlays,
    isLoading: isEnabled && (isPending || isPlaceholderData),
    isTruncated: isEnabled && snapshot?.isTruncated === true,
    failure: isEnabled ? findCheckFailure([snapshot], nowMs, feedIds) : null,
  };
}

import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { toPosition } from '@lodgepole/core/geo/coordinates';
import { CONTINENTAL_US_BBOX } from '@lodgepole/core/map/camera';
import { buildCourseOverlay } from '@lodgepole/core/map/overlays/lineOverlays';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { getLiveTrackOverlays } from '@lodgepole/core/track/liveDrawing';
import { listVertices } from '@lodgepole/core/track/vertexBlocks';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapInspector } from '../../lib/layers/useMapInspector';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useRecording } from '../../lib/recording/recordingStore';
import { useTheme } from '../../lib/theme/theme';
import { LayeredMap } from '../layers/LayeredMap';
import { MapLayersButton } from '../layers/MapLayersButton';
import type { TopoMapHandle } from '../map/TopoMap';
import { IconButton } from '../ui/IconButton';
import { TRACKING_ZOOM, useTrackingCamera } from './useTrackingCamera';

interface RecorderMapProps {
  inspector: MapInspector;
  padding: { top: number; bottom: number };
}

export function RecorderMap({ inspector, padding }: RecorderMapProps): ReactElement {
  const { scheme } = useTheme();
  const mapRef = useRef<TopoMapHandle>(null);
  const fix = useUserLocation();
  const blocks = useLiveTrack((track) => track.blocks);
  // The way back lies under the track, so it needs no line of its own.
  const course = useRecording((state) => (state.wayBack ? null : state.course));
  const [isTracking, setIsTracking] = useState(true);
  useTrackingCamera(mapRef, fix, isTracking && inspector.selection === null);

  const courseOverlay = useMemo(
    () => course && buildCourseOverlay(course.positions, scheme),
    [course, scheme],
  );
  const trackOverlays = useMemo(() => getLiveTrackOverlays(blocks, scheme), [blocks, scheme]);
  const userOverlay = useMemo(() => fix && buildUserOverlay(fix), [fix]);

  function showWholeHike(): void {
    const positions = compact([...listVertices(blocks), fix]).map(toPosition);
    setIsTracking(false);
    mapRef.current?.moveCamera(
      { bbox: getBbox([...positions, ...(course?.positions ?? [])]) },
      { padding: { right: MIN_TOUCH_TARGET } },
    );
  }

  const overviewBbox = useMemo(
    () => (course ? getBbox(course.positions) : CONTINENTAL_US_BBOX),
    [course],
  );
  return (
    <>
      <LayeredMap
        ref={mapRef}
        inspector={inspector}
        userLocation={fix}
        accessibilityLabel="Map of your hike"
        initialCamera={fix ? { center: fix, zoom: TRACKING_ZOOM } : { bbox: overviewBbox }}
        overlays={compact([courseOverlay, ...trackOverlays, userOverlay])}
        padding={padding}
        onGestureStart={() => setIsTracking(false)}
      />
      <View style={[styles.controls, { top: padding.top + SPACING.sm, bottom: padding.bottom }]}>
        <MapLayersButton />
        <IconButton
          icon={isTracking ? 'navigate' : 'navigate-outline'}
          variant={isTracking ? 'mapActive' : 'map'}
          accessibilityLabel="Center on my location"
          onPress={() => setIsTracking(true)}
        />
        {(course !== null || blocks.length > 0) && (
          <IconButton
            icon="scan-outline"
            variant="map"
            accessibilityLabel="Show the whole hike"
            onPress={showWholeHike}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On a small phone, the buttons that do not fit above the panel wrap into a second column.
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

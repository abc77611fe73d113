import { SPACING } from '@lodgepole/core/design/layout';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { CameraTarget, Viewport } from '@lodgepole/core/map/camera';
import { buildUserOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { buildRegionOutlineOverlay } from '@lodgepole/core/map/overlays/regionOverlays';
import { insetRect, type ScreenRect } from '@lodgepole/core/regions/selectionRect';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserLocation } from '../../lib/location/useUserLocation';
import { useSavedPacks } from '../../lib/regions/regionStore';
import { useTheme } from '../../lib/theme/theme';
import { TopoMap, type TopoMapHandle } from '../map/TopoMap';
import { CompactTextScale } from '../ui/textScale';
import { AreaPickerBar, PICKER_BAR_HEIGHT } from './AreaPickerBar';
import { SelectionRectangle } from './SelectionRectangle';

/** The rectangle opens above the map's scale bar and four lines of credits. */
const CREDITS_CLEARANCE = 84;

interface AreaPickerProps {
  initialCamera: CameraTarget;
  /** The height of the panel that covers the bottom of the map. */
  paddingBottom: number;
  isInvalid: boolean;
  onChange: (bbox: Bbox) => void;
}

/** A full-screen map with a selection rectangle. */
export function AreaPicker({
  initialCamera,
  paddingBottom,
  isInvalid,
  onChange,
}: AreaPickerProps): ReactElement {
  const { scheme } = useTheme();
  const frame = useSafeAreaFrame();
  const paddingTop = useSafeAreaInsets().top + PICKER_BAR_HEIGHT;
  const uncoveredRect = {
    left: 0,
    top: paddingTop,
    right: frame.width,
    bottom: frame.height - paddingBottom,
  };
  const limits = insetRect(uncoveredRect, SPACING.lg);
  const [rect, setRect] = useState(() => ({
    ...insetRect(limits, SPACING.xl),
    bottom: uncoveredRect.bottom - CREDITS_CLEARANCE,
  }));
  const mapRef = useRef<TopoMapHandle>(null);
  const viewportRef = useRef<Viewport>(null);

  const packs = useSavedPacks();
  const userLocation = useUserLocation();
  const savedOverlay = useMemo(
    () =>
      buildRegionOutlineOverlay(
        packs.map(({ bounds }) => bounds),
        scheme,
      ),
    [packs, scheme],
  );
  const userOverlay = useMemo(() => userLocation && buildUserOverlay(userLocation), [userLocation]);

  function reportSelection({ left, top, right, bottom }: ScreenRect): void {
    const northWest = mapRef.current?.unprojectPoint({ x: left, y: top });
    const southEast = mapRef.current?.unprojectPoint({ x: right, y: bottom });
    if (!northWest || !southEast) return;
    // A bbox cannot cross the antimeridian.
    const east = southEast.lon < northWest.lon ? 180 : southEast.lon;
    onChange([northWest.lon, southEast.lat, east, northWest.lat]);
  }

  function handleRectChange(nextRect: ScreenRect): void {
    setRect(nextRect);
    reportSelection(nextRect);
  }

  function handleViewportChange(viewport: Viewport): void {
    viewportRef.current = viewport;
    // The rectangle is a bbox only while north is up.
    if (Math.round(viewport.bearingDeg) % 360 === 0) reportSelection(rect);
    else mapRef.current?.moveCamera({ center: viewport.center, bearingDeg: 0 });
  }

  function changeZoom(zoomChange: number): void {
    if (!viewportRef.current) return;
    const { center, zoom } = viewportRef.current;
    mapRef.current?.moveCamera({ center, zoom: zoom + zoomChange });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <TopoMap
        ref={mapRef}
        initialCamera={initialCamera}
        overlays={compact([savedOverlay, userOverlay])}
        padding={{ top: paddingTop, bottom: paddingBottom }}
        hasOfflineBadge={false}
        accessibilityLabel="Map of the area to save"
        onViewportChange={handleViewportChange}
      />
      <SelectionRectangle
        rect={rect}
        limits={limits}
        isInvalid={isInvalid}
        onChange={handleRectChange}
      />
      <CompactTextScale>
        <AreaPickerBar onZoom={changeZoom} />
      </CompactTextScale>
    </View>
  );
}

import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, type MeasuredLine } from '@lodgepole/core/geo/measuredLine';
import type { MapOverlay } from '@lodgepole/core/map/overlay';
import { buildScrubOverlay } from '@lodgepole/core/map/overlays/markerOverlays';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopoMap } from '../map/TopoMap';
import { IconButton } from '../ui/IconButton';
import { ModalWindow } from '../ui/ModalWindow';
import { Skeleton } from '../ui/Skeleton';

/** Leaves room for the elevation profile, so that both are in view while it is scrubbed. */
const SCREEN_HEIGHT_FRACTION = 0.3;

/** Extra space south of the line, as a share of its extent, where the scale and credits sit. */
const CREDITS_MARGIN_FRACTION = 0.25;
/** With the camera's own margin, this keeps the line out from under the button. */
const EXPAND_BUTTON_PADDING = { right: SPACING.xxl };

function getFramedBbox({ positions }: MeasuredLine): Bbox {
  const [west, south, east, north] = getBbox(positions);
  return [west, south - CREDITS_MARGIN_FRACTION * (north - south), east, north];
}

function useMapHeight(): number {
  return Math.round(useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION);
}

export function SummaryMapSkeleton(): ReactElement {
  return <Skeleton height={useMapHeight()} borderRadius={RADIUS.card} />;
}

interface SummaryMapProps {
  line: MeasuredLine;
  lineOverlay: MapOverlay;
  /** Drawn below the line. */
  underlay?: MapOverlay;
  scrubDistanceM: number | null;
}

/** A still map of a line, with a button that opens it full screen. */
export function SummaryMap({
  line,
  lineOverlay,
  underlay,
  scrubDistanceM,
}: SummaryMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const height = useMapHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const camera = useMemo(() => ({ bbox: getFramedBbox(line) }), [line]);
  const overlays = useMemo(() => {
    const lineOverlays = compact([underlay, lineOverlay]);
    if (scrubDistanceM === null) return lineOverlays;
    return [...lineOverlays, buildScrubOverlay(getPositionAlong(line, scrubDistanceM))];
  }, [line, lineOverlay, underlay, scrubDistanceM]);

  return (
    <View style={{ height }}>
      <TopoMap
        initialCamera={camera}
        overlays={overlays}
        padding={EXPAND_BUTTON_PADDING}
        isInteractive={false}
        style={styles.map}
      />
      <View style={styles.expandButton}>
        <IconButton
          icon="expand-outline"
          variant="map"
          accessibilityLabel="Open full map"
          onPress={() => setIsExpanded(true)}
        />
      </View>
      {isExpanded && (
        <ModalWindow accessibilityLabel="Full map" onClose={() => setIsExpanded(false)}>
          <TopoMap initialCamera={camera} overlays={overlays} padding={insets} />
          <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
            <IconButton
              icon="close"
              variant="map"
              accessibilityLabel="Close full map"
              onPress={() => setIsExpanded(false)}
            />
          </View>
        </ModalWindow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADIUS.card },
  expandButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  closeButton: { position: 'absolute', right: SCREEN_MARGIN },
});

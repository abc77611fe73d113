import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { formatCreditLine } from '@lodgepole/core/map/credits';
import { getMetersPerPoint } from '@lodgepole/core/map/projection';
import { getViewport } from '@lodgepole/core/map/viewport';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useCatalogVersion } from '../../lib/catalog/catalogVersion';
import type { CameraController } from '../../lib/map/cameraController';
import { createStyleHook } from '../../lib/theme/theme';
import { NotDownloadedBadge } from '../regions/NotDownloadedBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Compass } from './Compass';
import { MapCreditsSheet } from './MapCreditsSheet';
import { ScaleBar } from './ScaleBar';

/** Leaves room for a button in the opposite corner of a 360-point screen. */
const MAX_CAPTION_WIDTH = 184;

/** On a shorter map the scale bar would cover the line shown, so the caption is one thin row. */
const MIN_SCALE_BAR_MAP_HEIGHT = 400;

/** Clears two columns of the map's buttons, which wrap on a small phone. */
const BADGE_RIGHT_MARGIN = SCREEN_MARGIN + 2 * MIN_TOUCH_TARGET + SPACING.sm + SPACING.xs;

interface MapControlsProps {
  controller: CameraController;
  /** Whether the map draws land ownership, whose sources are then credited. */
  hasLand: boolean;
  hasOfflineBadge: boolean;
  badges: ReactNode;
}

/** The compass, scale bar and credits. Only this part of a map renders while the camera moves. */
export function MapControls({
  controller,
  hasLand,
  hasOfflineBadge,
  badges,
}: MapControlsProps): ReactElement | null {
  const styles = useStyles();
  const { camera, size, padding } = useStore(controller.store);
  const credits =
    useCatalogVersion()?.credits.filter(({ kind }) => hasLand || kind !== 'land') ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!camera || !size) return null;

  const { center, zoom, bearingDeg } = getViewport(camera, { size, padding });
  const isRotated = Math.round(bearingDeg) % 360 !== 0;
  const hasScaleBar = size.height >= MIN_SCALE_BAR_MAP_HEIGHT;
  return (
    <View style={[styles.area, padding]}>
      <View style={styles.badges}>
        {hasOfflineBadge && <NotDownloadedBadge center={center} />}
        {badges}
        {isRotated && (
          <Compass
            bearingDeg={bearingDeg}
            onPress={() => controller.moveCamera({ center, bearingDeg: 0 })}
          />
        )}
      </View>
      <Touchable
        testID="map-credits"
        accessibilityHint="Shows the map credits"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.captionTarget, !hasScaleBar && styles.thinCaptionTarget]}
      >
        <View style={[styles.caption, !hasScaleBar && styles.thinCaption]}>
          {hasScaleBar && <ScaleBar metersPerPoint={getMetersPerPoint(center.lat, zoom)} />}
          {/* The sheet has the same credits at the hiker's text size. */}
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.credits}
          >
            {formatCreditLine(credits, zoom)}
          </Text>
        </View>
      </Touchable>
      {isSheetOpen && (
        <MapCreditsSheet catalogCredits={credits} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  badges: {
    position: 'absolute',
    top: SPACING.sm,
    left: SCREEN_MARGIN,
    right: BADGE_RIGHT_MARGIN,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  captionTarget: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: MAX_CAPTION_WIDTH,
    justifyContent: 'flex-end',
  },
  caption: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.mapCaption,
  },
  thinCaptionTarget: { bottom: SPACING.xs, maxWidth: '96%' },
  thinCaption: { paddingHorizontal: 6, paddingVertical: 1 },
  credits: { fontSize: 9, lineHeight: 11 },
}));

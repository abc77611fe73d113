import { DURATION_MS, RADIUS } from '@lodgepole/core/design/layout';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { NO_PADDING } from '@lodgepole/core/map/camera';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';
import { resolveCamera } from '@lodgepole/core/map/viewport';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapSnapshot } from '../../lib/map/useMapSnapshot';
import type { RegionStatus } from '../../lib/regions/region';
import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { TONE_COLORS } from '../ui/tone';
import { STATUS_APPEARANCES } from './statusAppearance';

const SIZE = { width: 60, height: 60 };

/** Shows the middle of a large region, since the hillshade fades out in more distant views. */
const MIN_ZOOM = 9;

export function RegionThumbnail({
  bbox,
  status,
}: {
  bbox: Bbox;
  status: RegionStatus;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const camera = resolveCamera({ bbox }, { size: SIZE, padding: NO_PADDING });
  // One level closer than a fit, the region fills the picture.
  const uri = useMapSnapshot({ ...camera, zoom: Math.max(camera.zoom + 1, MIN_ZOOM) }, SIZE);
  return (
    <View aria-hidden>
      <View style={styles.picture}>
        <Icon name="map-outline" size={24} color="successText" />
        {uri !== null && (
          <Image
            source={{ uri }}
            testID="map-snapshot"
            accessibilityLabel=""
            transition={DURATION_MS.normal}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={[styles.badge, { backgroundColor: colors[TONE_COLORS[tone].foreground] }]}>
        <Icon name={icon} size={13} color="surface" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ scheme, colors }) => ({
  picture: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: MAP_PALETTES[scheme].forest,
  },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));

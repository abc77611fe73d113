import { DURATION_MS } from '@lodgepole/core/design/layout';
import type { Position } from '@lodgepole/core/geo/coordinates';
import type { MapSize } from '@lodgepole/core/map/camera';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';
import { layOutThumbnail, type ThumbnailLayout } from '@lodgepole/core/map/thumbnailLayout';
import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useMapSnapshot } from '../../lib/map/useMapSnapshot';
import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Stroke widths of the bands around the line, which show until the map covers them. */
const BAND_WIDTHS = [140, 116, 94, 73, 53, 34, 17];

type MapThumbnailProps = {
  /** The color of the line. Defaults to the accent. */
  color?: string;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
} & ({ positions: Position[]; segments?: never } | { segments: Position[][]; positions?: never });

interface ThumbnailContentProps extends ThumbnailLayout {
  size: MapSize;
  color: string;
}

function ThumbnailContent({
  camera,
  path,
  start,
  size,
  color,
}: ThumbnailContentProps): ReactElement {
  const palette = MAP_PALETTES[useTheme().scheme];
  const snapshotUri = useMapSnapshot(camera, size);
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <G {...ROUND_STROKE} stroke={palette.highlight} strokeOpacity={0.11}>
          {BAND_WIDTHS.map((width) => (
            <Path key={width} d={path} strokeWidth={width} />
          ))}
        </G>
      </Svg>
      {snapshotUri !== null && (
        <Image
          source={{ uri: snapshotUri }}
          testID="map-snapshot"
          accessibilityLabel=""
          transition={DURATION_MS.normal}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path {...ROUND_STROKE} d={path} stroke={palette.trailCasing} strokeWidth={5} />
        <Path {...ROUND_STROKE} d={path} stroke={color} strokeWidth={2.5} />
        <Circle
          cx={start.x}
          cy={start.y}
          r={3.5}
          fill={palette.trailCasing}
          stroke={color}
          strokeWidth={2}
        />
      </Svg>
    </>
  );
}

/** A small, decorative topo picture of one line, or of the segments of a track. */
export function MapThumbnail({
  positions,
  segments,
  color,
  style,
}: MapThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, setSize] = useState<MapSize | null>(null);
  const layout = useMemo(
    () => size && layOutThumbnail(segments ?? [positions], size),
    [positions, segments, size],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width: Math.ceil(width), height: Math.ceil(height) });
  }

  return (
    <View
      aria-hidden
      testID="map-thumbnail"
      style={[styles.container, style]}
      onLayout={handleLayout}
    >
      {size && !layout && <Icon name="footsteps-outline" size={28} color="successText" />}
      {size && layout && (
        <ThumbnailContent {...layout} size={size} color={color ?? colors.accent} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ scheme }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: MAP_PALETTES[scheme].forest,
  },
}));

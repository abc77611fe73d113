import { getBbox } from '@lodgepole/core/geo/bbox';
import { type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { type MapSize, NO_PADDING } from '@lodgepole/core/map/camera';
import { MAP_PALETTES } from '@lodgepole/core/map/palette';
import { projectCoordinate } from '@lodgepole/core/map/projection';
import { resolveCamera } from '@lodgepole/core/map/viewport';
import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '../../lib/theme/theme';

interface MapThumbnailProps {
  positions: Position[];
  /** The color of the line. Defaults to the accent. */
  color?: string;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A small, decorative topo picture of a line. */
export function MapThumbnail({ positions, color, style }: MapThumbnailProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [size, setSize] = useState<MapSize | null>(null);
  const camera =
    size &&
    positions.length > 0 &&
    resolveCamera({ bbox: getBbox(positions) }, { size, padding: NO_PADDING });
  return (
    <View
      aria-hidden
      style={[{ overflow: 'hidden', backgroundColor: MAP_PALETTES[scheme].forest }, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {camera && (
        <Svg width={size.width} height={size.height} style={{ position: 'absolute' }}>
          <Polyline
            points={positions
              .map((position) => projectCoordinate(toLatLon(position), camera, size))
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color ?? colors.accent}
            strokeWidth={2.5}
          />
        </Svg>
      )}
    </View>
  );
}

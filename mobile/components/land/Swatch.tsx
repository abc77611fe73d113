import type { ColorScheme } from '@lodgepole/core/design/colors';
import { mixColors } from '@lodgepole/core/design/mixColors';
import {
  getNoRecordColor,
  getOutlineColor,
  getParcelColor,
  LAND_PALETTES,
  LAND_PATTERNS,
  type LandPatternName,
  NO_DATA_PATTERN,
  PATTERN_BY_ACCESS,
  PATTERN_SIZE,
} from '@lodgepole/core/land/appearance';
import type { Ownership } from '@lodgepole/core/land/cellSearch';
import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useLandStyle } from '../../lib/land/landLayerStore';
import { useTheme } from '../../lib/theme/theme';

export const SWATCH_SIZE = 18;

/** Slightly above the map's default, because a small area of a color looks paler. */
const FILL_OPACITY = 0.55;

export interface SwatchProps {
  /** Omitted for land that has no fill on the map. */
  color?: string;
  pattern?: LandPatternName | null;
  style?: StyleProp<ViewStyle>;
}

function getFillColor({ color, pattern }: SwatchProps, scheme: ColorScheme): string {
  if (pattern === NO_DATA_PATTERN) return LAND_PALETTES[scheme].unloadedGround;
  const groundColor = getNoRecordColor(scheme);
  return color ? mixColors(groundColor, color, FILL_OPACITY) : groundColor;
}

function PatternFill({ name }: { name: LandPatternName }): ReactElement {
  const { scheme } = useTheme();
  const patternId = useId();
  const { path, width, color, opacity } = LAND_PATTERNS[name];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d={path}
            fill="none"
            stroke={LAND_PALETTES[scheme][color]}
            strokeWidth={width}
            strokeOpacity={opacity}
            strokeLinecap="round"
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

/** A decorative sample of land as the map draws it. */
export function Swatch({ color, pattern, style }: SwatchProps): ReactElement {
  const { scheme, colors } = useTheme();
  const backgroundColor = getFillColor({ color, pattern }, scheme);
  const borderColor = color ? getOutlineColor(color, scheme) : colors.textMuted;
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor, borderColor }, style]}>
      {pattern && <PatternFill name={pattern} />}
    </View>
  );
}

interface OwnershipSwatchProps extends Pick<SwatchProps, 'style'> {
  ownership: Ownership;
}

export function OwnershipSwatch({ ownership, style }: OwnershipSwatchProps): ReactElement {
  const { status, parcel } = ownership;
  const colorBy = useLandStyle()?.colorBy ?? 'owner';
  if (!parcel)
    return <Swatch pattern={status === 'no_data' ? NO_DATA_PATTERN : null} style={style} />;
  return (
    <Swatch
      color={getParcelColor(parcel, colorBy)}
      pattern={PATTERN_BY_ACCESS[parcel.access]}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1,
  },
});

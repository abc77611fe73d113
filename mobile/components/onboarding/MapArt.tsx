import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import landDark from '../../assets/onboarding/land-dark.webp';
import landLight from '../../assets/onboarding/land-light.webp';
import nearbyDark from '../../assets/onboarding/nearby-dark.webp';
import nearbyLight from '../../assets/onboarding/nearby-light.webp';
import trackDark from '../../assets/onboarding/track-dark.webp';
import trackLight from '../../assets/onboarding/track-light.webp';
import trailDark from '../../assets/onboarding/trail-dark.webp';
import trailLight from '../../assets/onboarding/trail-light.webp';
import { useTheme } from '../../lib/theme/theme';

/** Pictures of a fictional area, from `npm run assets:onboarding`. */
const IMAGES = {
  trail: { light: trailLight, dark: trailDark },
  land: { light: landLight, dark: landDark },
  track: { light: trackLight, dark: trackDark },
  nearby: { light: nearbyLight, dark: nearbyDark },
};

export type MapArtName = keyof typeof IMAGES;

const FADE_HEIGHT = 110;

interface MapArtProps {
  name: MapArtName;
  /** Fades into the page at the bottom. */
  hasFade?: boolean;
}

/** Fills its parent. */
export function MapArt({ name, hasFade = true }: MapArtProps): ReactElement {
  const { scheme, colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={IMAGES[name][scheme]}
        contentFit="cover"
        contentPosition={{ top: '18%', left: '50%' }}
        alt=""
        style={styles.image}
      />
      {hasFade && (
        <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.25} stopColor={colors.background} stopOpacity={0.16} />
              <Stop offset={0.75} stopColor={colors.background} stopOpacity={0.86} />
              <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the image's last row behind the fade at fractional heights.
  image: { flex: 1, marginBottom: 1 },
  fade: { position: 'absolute', bottom: 0 },
});

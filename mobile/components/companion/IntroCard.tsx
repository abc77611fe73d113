import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

const ART_HEIGHT = 104;

/** From the farthest to the nearest, in a box of 400 by 104. */
const RIDGES = [
  { opacity: 0.25, path: 'M0 66L48 40L84 58L150 22L196 54L232 38L296 6L352 46L400 28V104H0Z' },
  { opacity: 0.5, path: 'M0 56L40 70L104 52L170 80L246 54L300 72L356 56L400 70V104H0Z' },
  { opacity: 1, path: 'M0 88Q80 76 170 92T400 86V104H0Z' },
];
const PINE_PATH = 'M0 -34L6 -22H3L9 -11H5L12 0H1.5V8H-1.5V0H-12L-5 -11H-9L-3 -22H-6Z';
const PINE_TRANSFORMS = [
  'translate(30 80)',
  'translate(54 80) scale(0.7)',
  'translate(362 90) scale(0.85)',
];

/** An illustrated card that says what an AI feature does. */
export function IntroCard({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={ART_HEIGHT}
        viewBox="0 0 400 104"
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={204} cy={22} r={12} fill={colors.accent} opacity={0.4} />
        {RIDGES.map(({ opacity, path }) => (
          <Path key={path} d={path} fill={colors.accent} opacity={opacity} />
        ))}
        {PINE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={PINE_PATH} transform={transform} fill={colors.accent} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.accentTint },
  text: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: 0 },
}));

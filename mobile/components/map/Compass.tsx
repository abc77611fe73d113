import { DIFFICULTY_COLORS } from '@lodgepole/core/design/colors';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Touchable } from '../ui/Touchable';

/** The button is dark in both schemes. */
const NORTH_COLOR = DIFFICULTY_COLORS.dark.hard;

interface CompassProps {
  bearingDeg: number;
  onPress: () => void;
}

export function Compass({ bearingDeg, onPress }: CompassProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Turn the map to face north" onPress={onPress} style={styles.button}>
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Svg width={28} height={28}>
          <Path d="M14 1 19 14H9Z" fill={NORTH_COLOR} />
          <Path d="M14 27 19 14H9Z" fill={colors.onAccent} />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
}));

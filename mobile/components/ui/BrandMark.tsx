import { getPineViewBox, PINE_PATH } from '@lodgepole/core/design/brandMark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../lib/theme/theme';

/** Decorative: the app's name goes beside it as text. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ width: size, borderRadius: size / 4, backgroundColor: colors.accent }}
    >
      <Svg width={size} height={size} viewBox={getPineViewBox(0.72)}>
        <Path d={PINE_PATH} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}

import { RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `square` leads a row, and `circle` heads an empty state. */
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'accent', shape = 'square' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={shape === 'circle' ? 26 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 40, height: 40, borderRadius: RADIUS.control },
  circle: { width: 56, height: 56, borderRadius: RADIUS.pill },
});

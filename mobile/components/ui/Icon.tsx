import Ionicons from '@expo/vector-icons/Ionicons';
import type { Colors } from '@lodgepole/core/design/colors';
import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

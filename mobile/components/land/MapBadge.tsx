import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { TONE_COLORS } from '../ui/tone';
import { Touchable } from '../ui/Touchable';

const PLAIN_COLORS = { foreground: 'text', fill: 'surface' } as const;

interface MapBadgeProps {
  symbol: ReactElement;
  title: string;
  detail?: string;
  tone?: 'warning' | 'error';
  onPress?: () => void;
}

/** A short status that floats over the map. */
export function MapBadge({ symbol, title, detail, tone, onPress }: MapBadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, fill } = tone ? TONE_COLORS[tone] : PLAIN_COLORS;
  const badge = (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {symbol}
      <View style={styles.text}>
        <CompactTextScale>
          <Text variant="caption" color={foreground} weight="semibold" aria-live="polite">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={foreground}>
              {detail}
            </Text>
          )}
        </CompactTextScale>
      </View>
    </View>
  );
  if (!onPress) return badge;
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      {badge}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));

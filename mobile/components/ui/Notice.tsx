import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { TEXT_STYLES } from '@lodgepole/core/design/typography';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Action, TextButton } from './TextButton';
import { useIsTextLarge, useTextScale } from './textScale';
import { type Tone, TONE_COLORS } from './tone';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message inside a screen, or a banner over the map. */
export function Notice({ tone, title, message, icon, action, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = TONE_COLORS[tone];
  const titleLineHeight = TEXT_STYLES.bodySmall.lineHeight * useTextScale();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <View
        style={[
          styles.body,
          message === undefined && styles.titleOnlyBody,
          isTextLarge && styles.fullWidthBody,
        ]}
      >
        <View style={[styles.icon, { height: titleLineHeight }]}>
          <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
        </View>
        <View style={styles.text}>
          <Text variant="bodySmall" weight="semibold" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="footnote" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  // Below this basis the action wraps onto its own line.
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  titleOnlyBody: { flexBasis: 150 },
  fullWidthBody: { flexBasis: '100%' },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});

import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  /** Truncates a title that the hiker typed. */
  maxTitleLineCount?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. Not interactive: use `control` for that. */
  accessory?: ReactNode;
  /** A toggle or button at the end of the row, outside the row's own touch target. */
  control?: ReactNode;
  onPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  icon,
  tone,
  accessory,
  control,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const contentStyle = [styles.content, isTextLarge && styles.wideContent];
  const hasChevron = onPress !== undefined && !accessory && !control;
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text weight="medium" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  wrappingRow: { flexWrap: 'wrap', paddingVertical: SPACING.md },
  // Below this width the control wraps onto its own line.
  wideContent: { minWidth: '70%', paddingVertical: 0 },
  text: { flex: 1 },
});

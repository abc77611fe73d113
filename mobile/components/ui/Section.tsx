import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import { TEXT_STYLES } from '@lodgepole/core/design/typography';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type Action, TextButton } from './TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A short status at the end of the heading, such as the age of the data. */
  caption?: string;
  action?: Action;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="sectionTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="footnote" color="textMuted">
            {caption}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target overhangs the heading, so that headings with and without one align.
  action: { marginVertical: (TEXT_STYLES.sectionTitle.lineHeight - MIN_TOUCH_TARGET) / 2 },
});

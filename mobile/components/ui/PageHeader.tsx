import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface PageHeaderProps {
  overline?: string;
  title: string;
  variant?: 'pageTitle' | 'sheetTitle';
  control?: ReactNode;
}

export function PageHeader({
  overline,
  title,
  variant = 'pageTitle',
  control,
}: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {overline !== undefined && (
          <Text variant="overline" color="accentText">
            {overline}
          </Text>
        )}
        <Text variant={variant} role="heading">
          {title}
        </Text>
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});

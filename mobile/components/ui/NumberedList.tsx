import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberBadge } from './NumberBadge';
import { Text } from './Text';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <NumberBadge value={index + 1} tone="accent" />
          <Text variant="bodySmall" color="textSecondary" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

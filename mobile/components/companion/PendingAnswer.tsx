import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function PendingAnswer({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={styles.label}>
        <Icon name="sparkles" size={16} color="accentText" />
        <Text variant="bodySmall" weight="medium" color="textSecondary">
          {label}…
        </Text>
      </View>
      <Skeleton height={14} />
      <Skeleton height={14} width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

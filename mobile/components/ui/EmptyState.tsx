import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Action } from './TextButton';
import type { Tone } from './tone';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & { variant?: 'primary' | 'secondary' };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <View style={styles.text}>
        <Text variant="cardTitle" align="center" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { maxWidth: 300, gap: SPACING.xs },
  button: { paddingHorizontal: SPACING.xl },
});

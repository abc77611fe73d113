import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePermissionPrompt } from '../../lib/onboarding/usePermissionPrompt';
import type { Permission } from '../../lib/platform/permission';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { type Action, TextButton } from '../ui/TextButton';

interface PermissionRowProps {
  permission: Permission;
  icon: IconName;
  title: string;
  subtitle: string;
  refusedSubtitle: string;
  settingsAction: Action;
}

export function PermissionRow({
  permission,
  refusedSubtitle,
  settingsAction,
  ...rowProps
}: PermissionRowProps): ReactElement {
  const { isGranted, isRefused, isPending, showPrompt } = usePermissionPrompt(permission);

  if (isRefused) {
    return (
      <ListRow {...rowProps} tone="neutral" subtitle={refusedSubtitle}>
        <View style={styles.inline}>
          <TextButton {...settingsAction} />
        </View>
      </ListRow>
    );
  }

  const control = isGranted ? (
    <View style={styles.inline}>
      <Icon name="checkmark-circle" color="successText" />
      <Text variant="bodySmall" weight="semibold" color="successText">
        On
      </Text>
    </View>
  ) : (
    <Button
      label="Set up"
      accessibilityLabel={`Set up ${rowProps.title}`}
      variant="tinted"
      size="compact"
      isDisabled={isPending}
      onPress={() => void showPrompt()}
    />
  );
  return <ListRow {...rowProps} control={control} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

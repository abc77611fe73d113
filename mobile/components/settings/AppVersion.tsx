import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../lib/services';
import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';

export function AppVersion(): ReactElement {
  const { system } = useServices();
  return (
    <View style={styles.footer}>
      <BrandMark size={44} />
      <Text variant="footnote" color="textMuted">
        Lodgepole {system.appVersion}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.lg },
});

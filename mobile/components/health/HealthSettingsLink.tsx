import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../lib/services';
import { TextButton } from '../ui/TextButton';

/** The last line of a `ListRow`. Its touch target overhangs the row's padding. */
export function HealthSettingsLink(): ReactElement {
  const { health } = useServices();
  return (
    <View style={styles.link}>
      <TextButton label={`Open ${health.storeName}`} onPress={() => void health.openSettings()} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-start', marginVertical: -SPACING.sm },
});

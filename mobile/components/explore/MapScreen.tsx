import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { MapSearchBar } from './MapSearchBar';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <View style={styles.topBar}>
        <MapSearchBar />
        <IconButton
          icon="settings-outline"
          variant="map"
          accessibilityLabel="Settings"
          onPress={() => router.push('/settings')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', gap: SPACING.sm, padding: SCREEN_MARGIN },
});

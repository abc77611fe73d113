import { FLOATING_SHADOW } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePermission } from '../../lib/permissions/usePermission';
import { useServices } from '../../lib/services';
import { Notice } from '../ui/Notice';

/** Renders nothing while the app may use the hiker's location. */
export function LocationBanner(): ReactElement | null {
  const { location, system } = useServices();
  const { state, request } = usePermission(location.foregroundPermission);
  if (state === null || state === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="location-outline"
      title="Location is off"
      action={
        state === 'denied'
          ? { label: 'Open settings', onPress: () => void system.openAppSettings() }
          : { label: 'Turn on', onPress: () => void request() }
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { boxShadow: FLOATING_SHADOW } });

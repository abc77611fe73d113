import type { PermissionResponse } from 'expo';
import { getBackgroundPermissionsAsync, requestBackgroundPermissionsAsync } from 'expo-location';
import { Alert, Platform } from 'react-native';

import { createPermission } from './permission';

/** Resolves to whether the hiker agreed to continue. */
function showDisclosure(): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      'Allow location all the time?',
      'Lodgepole collects your location to record your hike, run your safety check-in and update a live share, even when the app is closed or not in use.\n\nOn the next screen, choose “Allow all the time”.',
      [
        { text: 'Not now', style: 'cancel', onPress: () => resolve(false) },
        { text: 'Continue', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/**
 * iOS shows the app's usage string with the request. Android opens a settings page with no
 * explanation, and Google Play requires a disclosure before it.
 */
async function requestBackgroundPermission(): Promise<PermissionResponse> {
  const current = await getBackgroundPermissionsAsync();
  const needsDisclosure = Platform.OS === 'android' && !current.granted && current.canAskAgain;
  if (needsDisclosure && !(await showDisclosure())) return current;
  return requestBackgroundPermissionsAsync();
}

/** iOS offers "Always" once, at the first hike or share. expo-location forgets that on restart. */
async function getBackgroundPermission(): Promise<PermissionResponse> {
  const response = await getBackgroundPermissionsAsync();
  return Platform.OS === 'ios' ? { ...response, canAskAgain: false } : response;
}

export const backgroundLocationPermission = createPermission(
  getBackgroundPermission,
  requestBackgroundPermission,
);

import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PedometerService } from '../lib/platform/pedometer';
import { createPermission } from './permission';

export const nativePedometer: PedometerService = {
  permission: createPermission(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync),

  async getStepCount(startMs, endMs) {
    if (Platform.OS !== 'ios') return null;
    const { steps } = await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs));
    return steps;
  },

  watchSteps(listener) {
    // `steps` counts from the start of the subscription.
    let reportedStepCount = 0;
    const subscription = Pedometer.watchStepCount(({ steps }) => {
      listener(Math.max(0, steps - reportedStepCount));
      reportedStepCount = steps;
    });
    return () => subscription.remove();
  },
};

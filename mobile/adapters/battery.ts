import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { BatteryService } from '../lib/platform/battery';

export const nativeBattery: BatteryService = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    if (batteryLevel < 0) return null;
    return { level: batteryLevel, isCharging: batteryState === BatteryState.CHARGING };
  },
};

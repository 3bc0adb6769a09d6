import { getBatteryLevelAsync } from 'expo-battery';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';

import type { DeviceAdapter } from './types';

export function createDeviceAdapter(): DeviceAdapter {
  return {
    getModelName: () => modelName ?? 'Phone',
    getRegionCode: () => getLocales()[0].regionCode,
    async getBatteryPercent() {
      // The level is a fraction from 0 to 1, or -1 when the OS does not report one.
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}

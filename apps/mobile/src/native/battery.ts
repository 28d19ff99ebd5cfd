import type { BatteryState, BatteryStatus } from '@portside/core';
import { NativeEventEmitter, NativeModules } from 'react-native';
import { getPowerStateSync } from 'react-native-device-info';

const BATTERY_EVENT_NAMES = [
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

function readBatteryStatus(): BatteryStatus {
  const { batteryLevel, batteryState } = getPowerStateSync();
  // iOS reports -1 for an unknown level.
  const isLevelKnown = batteryLevel !== undefined && batteryLevel >= 0;
  return {
    levelPct: isLevelKnown ? Math.round(batteryLevel * 100) : null,
    isCharging: batteryState === 'charging' || batteryState === 'full',
  };
}

export function createBatteryState(): BatteryState {
  const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  return {
    getStatus: async () => readBatteryStatus(),
    subscribe(listener) {
      const subscriptions = BATTERY_EVENT_NAMES.map((eventName) =>
        emitter.addListener(eventName, () => listener(readBatteryStatus())),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

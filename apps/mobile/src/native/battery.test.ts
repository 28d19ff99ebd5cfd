import { DeviceEventEmitter } from 'react-native';
import { getPowerStateSync } from 'react-native-device-info';
import { createBatteryState } from './battery';

jest.mock('react-native-device-info', () => {
  require('react-native').NativeModules.RNDeviceInfo = { addListener() {}, removeListeners() {} };
  return { getPowerStateSync: jest.fn() };
});

test.each([
  [Math.fround(0.2), 'unplugged', { levelPct: 20, isCharging: false }],
  [0.5, 'charging', { levelPct: 50, isCharging: true }],
  [1, 'full', { levelPct: 100, isCharging: true }],
  [-1, 'unknown', { levelPct: null, isCharging: false }],
])('level %d in state %s is reported as %j', async (batteryLevel, batteryState, expected) => {
  getPowerStateSync.mockReturnValue({ batteryLevel, batteryState, lowPowerMode: false });
  expect(await createBatteryState().getStatus()).toEqual(expected);
});

test.each(['RNDeviceInfo_batteryLevelDidChange', 'RNDeviceInfo_powerStateDidChange'])(
  '%s reaches a listener until it unsubscribes',
  (eventName) => {
    getPowerStateSync.mockReturnValue({ batteryLevel: 0.15, batteryState: 'unplugged' });
    const listener = jest.fn();
    const unsubscribe = createBatteryState().subscribe(listener);
    DeviceEventEmitter.emit(eventName);
    unsubscribe();
    DeviceEventEmitter.emit(eventName);
    expect(listener.mock.calls).toEqual([[{ levelPct: 15, isCharging: false }]]);
  },
);

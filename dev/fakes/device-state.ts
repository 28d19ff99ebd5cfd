import type {
  AppLifecycle,
  BatteryState,
  BatteryStatus,
  LifecycleState,
  PhoneInfo,
  StorageCapacity,
} from '@portside/core';
import { createEmitter } from './emitter';

export function createFakeBattery(onChange: () => void) {
  const changes = createEmitter<BatteryStatus>();
  let status: BatteryStatus = { levelPct: 80, isCharging: false };
  const battery: BatteryState = { getStatus: async () => status, subscribe: changes.subscribe };
  const controls = {
    getStatus: () => status,
    setStatus(update: Partial<BatteryStatus>) {
      status = { ...status, ...update };
      changes.emit(status);
      onChange();
    },
  };
  return { battery, controls };
}

export function createFakeLifecycle(onChange: () => void) {
  const changes = createEmitter<LifecycleState>();
  let state: LifecycleState = 'active';
  let isScreenAwake = false;
  const lifecycle: AppLifecycle = {
    getState: () => state,
    subscribe: changes.subscribe,
    setScreenAwake(isAwake) {
      isScreenAwake = isAwake;
      onChange();
    },
  };
  const controls = {
    getState: lifecycle.getState,
    setState(nextState: LifecycleState) {
      state = nextState;
      changes.emit(state);
      onChange();
    },
    isScreenAwake: () => isScreenAwake,
  };
  return { lifecycle, controls };
}

/** Deleting assets frees no space, as on an iPhone until Recently Deleted is emptied. */
export function createFakePhoneInfo(
  name: string,
  initialCapacity: StorageCapacity,
  onChange: () => void,
) {
  let capacity = initialCapacity;
  const phone: PhoneInfo = { getName: async () => name, getCapacity: async () => capacity };
  const controls = {
    getCapacity: () => capacity,
    setCapacity(update: Partial<StorageCapacity>) {
      capacity = { ...capacity, ...update };
      onChange();
    },
  };
  return { phone, controls };
}

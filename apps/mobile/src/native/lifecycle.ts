import type { AppLifecycle, LifecycleState } from '@portside/core';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';

/** React Native can also report `unknown` during the launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    setScreenAwake: (isAwake) => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
  };
}

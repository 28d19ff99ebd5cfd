import type { Unsubscribe } from '../devices/io';
import type { BatteryStatus } from '../devices/phone';
import type { Engine } from '../engine/engine';

export const BATTERY_RESUME_MARGIN_PCT = 5;

/** Pauses at or below the threshold, and resumes on power or above the threshold plus the margin. */
export function isBatteryTooLow(
  status: BatteryStatus,
  thresholdPct: number,
  isPaused: boolean,
): boolean {
  if (status.isCharging || status.levelPct === null) return false;
  return status.levelPct <= thresholdPct + (isPaused ? BATTERY_RESUME_MARGIN_PCT : 0);
}

export function watchBattery({ services, settings, sessions }: Engine): Unsubscribe {
  let lastStatus: BatteryStatus | null = null;

  function updateCondition(
    status: BatteryStatus,
    isPaused = sessions.hasCondition('battery'),
  ): void {
    lastStatus = status;
    const { batteryPausePct } = settings.store.getState();
    sessions.setCondition('battery', isBatteryTooLow(status, batteryPausePct, isPaused));
  }
  const readStatus = () => services.battery.getStatus().then(updateCondition, services.logError);

  const subscriptions = [
    services.battery.subscribe((status) => updateCondition(status)),
    // No event arrives while the app is suspended.
    services.lifecycle.subscribe(() => void readStatus()),
    settings.store.subscribe((current, previous) => {
      if (lastStatus && current.batteryPausePct !== previous.batteryPausePct)
        updateCondition(lastStatus, false);
    }),
  ];
  void readStatus();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

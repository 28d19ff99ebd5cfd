import type { CameraListener, PhoneRotation, Unsubscribe } from '@portside/core';
import type {
  CameraOrientation,
  CameraOutput,
  CameraSession,
  OrientationManager,
} from 'react-native-vision-camera';
import { logError } from '../log-error';

const PHONE_ROTATIONS: Record<CameraOrientation, PhoneRotation> = {
  up: 0,
  right: 90,
  down: 180,
  left: 270,
};

/** Turns `output` with the phone. The preview output stays upright, as the layout does. */
export function followOrientation(
  manager: OrientationManager,
  output: CameraOutput,
  listener: CameraListener,
): Unsubscribe {
  manager.startOrientationUpdates((orientation) => {
    output.outputOrientation = orientation;
    listener.onRotationChange(PHONE_ROTATIONS[orientation]);
  });
  return () => manager.stopOrientationUpdates();
}

export function followInterruptions(session: CameraSession, listener: CameraListener): Unsubscribe {
  const subscriptions = [
    session.addOnInterruptionStartedListener((reason) => {
      // `AppLifecycle` reports that one, and it has its own message.
      if (reason !== 'video-device-not-available-in-background')
        listener.onInterruptionChange(true);
    }),
    session.addOnInterruptionEndedListener(() => listener.onInterruptionChange(false)),
    session.addOnErrorListener((error) => {
      logError(error);
      if (!session.isRunning) listener.onInterruptionChange(true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

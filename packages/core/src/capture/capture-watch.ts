import type { Unsubscribe } from '../devices/io';
import type { EngineParts } from '../engine/engine-parts';
import type { Capture } from './capture';

/**
 * Recovers recordings at each connection, and keeps the screen on while one is being made. Start
 * it after `watchBackground`, which lets the screen sleep when a recording pauses a session.
 */
export function watchCaptures(engine: EngineParts & { capture: Capture }): Unsubscribe {
  const { capture, drives, sessions, services } = engine;
  const isRecording = () => capture.store.getState().activity === 'recording';
  const subscriptions = [
    drives.store.subscribe(({ connection }, previous) => {
      if (connection !== previous.connection) void capture.files.storeAndIndex();
    }),
    sessions.store.subscribe(({ progress }) => {
      if (isRecording()) services.lifecycle.setScreenAwake(true);
      if (progress?.session.endedAt) void capture.files.storeAndIndex();
    }),
    capture.store.subscribe((_state, previous) => {
      const wasRecording = previous.activity === 'recording';
      if (isRecording() !== wasRecording) services.lifecycle.setScreenAwake(isRecording());
    }),
  ];
  void capture.files.storeAndIndex();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

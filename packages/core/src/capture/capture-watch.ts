import type { Unsubscribe } from '../devices/io';
import type { EngineParts } from '../engine/engine-parts';
import type { Capture } from './capture';

/** Stores waiting captures at each connection, which recovers recordings, and after each session. */
export function watchCaptures(engine: EngineParts & { capture: Capture }): Unsubscribe {
  const { capture, drives, sessions } = engine;
  const subscriptions = [
    drives.store.subscribe(({ connection }, previous) => {
      if (connection !== previous.connection) void capture.files.storeAndIndex();
    }),
    sessions.store.subscribe(({ progress }) => {
      if (progress?.session.endedAt) void capture.files.storeAndIndex();
    }),
  ];
  void capture.files.storeAndIndex();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

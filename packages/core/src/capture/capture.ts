import { createStore } from 'zustand/vanilla';
import type { LensType } from '../devices/camera-recorder';
import type { Unsubscribe } from '../devices/io';
import type { EngineParts } from '../engine/engine-parts';
import { getErrorCode } from '../model/errors';
import type { MediaType } from '../model/media';
import type { DriveConnection } from '../targets/drive-connection';
import { CameraControl, DEFAULT_LENS_TYPE } from './camera-control';
import type { StopReason } from './capture-file';
import { CaptureFiles } from './capture-files';
import { findBlocker, findDriveBlocker, type CaptureState, type SpeedProbe } from './capture-state';
import { recordClip } from './record-clip';
import { measureWriteSpeed } from './speed-probe';
import { takePhoto } from './take-photo';

const UNMEASURED: SpeedProbe = { status: 'unmeasured' };
const NO_PROGRESS = { durationSec: 0, byteCount: 0 };

/** Records photos and videos straight to the connected drive, one at a time. */
export class Capture {
  readonly store = createStore<CaptureState>(() => ({
    mode: 'video',
    lensType: DEFAULT_LENS_TYPE,
    probe: UNMEASURED,
    activity: 'idle',
    progress: NO_PROGRESS,
    blocker: 'cameraStarting',
  }));
  readonly camera: CameraControl;
  readonly files: CaptureFiles;

  private readonly parts: EngineParts;
  /** Null while the screen is not showing. */
  private screen: { hasAudio: boolean; subscriptions: Unsubscribe[] } | null = null;
  /** The connection that `probe` describes. */
  private probedConnection: DriveConnection | null = null;
  private exclusiveOperation: Promise<unknown> | null = null;
  private requestStop: ((reason: StopReason) => void) | null = null;

  constructor(parts: EngineParts, files: CaptureFiles) {
    this.parts = parts;
    this.files = files;
    this.camera = new CameraControl(parts.services);
  }

  /** Runs the camera whenever a drive is connected and the app is visible, until `deactivate`. */
  activate({ hasAudio }: { hasAudio: boolean }): void {
    const { drives, settings, services } = this.parts;
    const sources = [drives.store, drives.savedDrives, settings.store, this.camera.store];
    const subscriptions =
      this.screen?.subscriptions ??
      [...sources, services.lifecycle].map((it) => it.subscribe(() => this.synchronize()));
    this.screen = { hasAudio, subscriptions };
    this.synchronize();
    // A reading during the probe would count its file as used space.
    if (!this.exclusiveOperation) void drives.refreshCapacity();
    void this.files.storePending();
  }

  /** Stops any recording, then the camera. */
  deactivate(): void {
    this.screen?.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.screen = null;
    this.requestStop?.('leftScreen');
    this.synchronize();
    void this.files.storeAndIndex();
  }

  /** Resolves when nothing writes to the drive. What is not stored yet is recovered next time. */
  async close(): Promise<void> {
    this.files.suspend();
    this.deactivate();
    await Promise.allSettled([this.exclusiveOperation, this.files.storePending()]);
  }

  selectMode(mode: MediaType): void {
    if (this.store.getState().activity === 'idle') this.update({ mode });
  }

  selectLens(lensType: LensType): void {
    if (this.store.getState().activity === 'idle') this.update({ lensType });
  }

  repeatProbe(): void {
    this.update({ probe: UNMEASURED });
  }

  /**
   * Takes a photo, starts a recording or stops it; does nothing while a blocker holds. Resolves
   * when the capture that it started has been stored, and rejects when that could not start.
   */
  async pressShutter(): Promise<void> {
    const { activity, blocker, mode } = this.store.getState();
    const { connection } = this.parts.drives.store.getState();
    this.requestStop?.('user');
    if (activity !== 'idle' || blocker || !connection) return;
    this.update({ activity: mode === 'photo' ? 'takingPhoto' : 'starting' });
    try {
      if (mode === 'video') await this.recordVideo(connection);
      else await this.files.saveRecord(await takePhoto(this.parts.services.camera, connection));
    } finally {
      this.update({ activity: 'idle', progress: NO_PROGRESS });
      const defersIndex = mode === 'photo' && this.screen !== null;
      await (defersIndex ? this.files.storePending() : this.files.storeAndIndex());
    }
  }

  private update(changes: Partial<CaptureState>): void {
    this.store.setState(changes);
    this.synchronize();
  }

  /** Derives the blocker, the camera's configuration and the need for a probe from the state. */
  private synchronize(): void {
    const { parts, screen, store } = this;
    const { connection } = parts.drives.store.getState();
    if (connection !== this.probedConnection) {
      this.probedConnection = connection;
      store.setState({ probe: UNMEASURED });
    }
    const { activity, lensType, mode, probe } = store.getState();
    if (activity === 'idle') {
      const isVisible =
        screen && connection && parts.services.lifecycle.getState() !== 'background';
      const quality = parts.settings.store.getState().videoQuality;
      void this.camera.configure(
        isVisible ? { lensType, mode, quality, hasAudio: screen.hasAudio } : null,
      );
      const needsProbe = mode === 'video' && probe.status === 'unmeasured';
      if (isVisible && needsProbe && !this.exclusiveOperation && !findDriveBlocker(parts)) {
        void this.runProbe(connection);
      }
    }
    store.setState({ blocker: findBlocker(parts, store.getState(), this.camera.store.getState()) });
  }

  /** Gives `operation` the drive's whole speed: a transfer pauses, and so does storing captures. */
  private async runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { sessions } = this.parts;
    const result = Promise.resolve().then(operation);
    this.exclusiveOperation = result;
    this.files.suspend();
    sessions.setCondition('capture', true);
    try {
      return await result;
    } finally {
      this.exclusiveOperation = null;
      this.files.resume();
      sessions.setCondition('capture', false);
    }
  }

  private async runProbe(connection: DriveConnection): Promise<void> {
    const { drives, services } = this.parts;
    const probe = await this.runExclusively(async (): Promise<SpeedProbe> => {
      try {
        return { status: 'measured', bytesPerSecond: await measureWriteSpeed(connection.volume) };
      } catch (error) {
        services.logError(error);
        await drives.refresh();
        return { status: 'failed', errorCode: getErrorCode(error) };
      } finally {
        await drives.refreshCapacity();
      }
    });
    this.update(connection === this.probedConnection ? { probe } : {});
    await this.files.storeAndIndex();
  }

  private async recordVideo(connection: DriveConnection): Promise<void> {
    const { parts, camera, files, store } = this;
    const stopRequest = new Promise<StopReason>((resolve) => {
      this.requestStop = resolve;
    });
    // Lets the recorder finalise the clip after the app has left the foreground.
    const backgroundActivity = parts.services.background.beginActivity({
      isUserInitiated: false,
      onExpire: () => this.requestStop?.('leftApp'),
    });
    try {
      await this.runExclusively(() =>
        recordClip({
          parts,
          connection,
          camera,
          files,
          stopRequest,
          onProgress: (progress) => store.setState({ activity: 'recording', progress }),
          onStopping: () => store.setState({ activity: 'stopping' }),
        }),
      );
    } finally {
      this.requestStop = null;
      backgroundActivity.end(true);
    }
  }
}

export async function loadCapture(parts: EngineParts): Promise<Capture> {
  return new Capture(parts, await CaptureFiles.load(parts));
}

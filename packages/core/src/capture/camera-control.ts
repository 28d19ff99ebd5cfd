import { createStore } from 'zustand/vanilla';
import type { Services } from '../devices';
import type {
  CameraConfiguration,
  Lens,
  LensType,
  PhoneRotation,
} from '../devices/camera-recorder';
import { createBatcher } from '../support/batcher';

export interface CameraState {
  status: 'off' | 'starting' | 'running' | 'unavailable';
  /** A call, another app or the system has the camera. */
  isInterrupted: boolean;
  /** Empty until the camera first starts. */
  lenses: Lens[];
  rotation: PhoneRotation;
}

export const DEFAULT_LENS_TYPE: LensType = 'wide';

/** Brings the camera to the requested configuration, one call at a time. */
export class CameraControl {
  readonly store = createStore<CameraState>(() => ({
    status: 'off',
    isInterrupted: false,
    lenses: [],
    rotation: 0,
  }));

  private readonly services: Services;
  private readonly applyLatest = createBatcher<void, void>(() => this.applyConfiguration());
  private configuration: CameraConfiguration | null = null;

  constructor(services: Services) {
    this.services = services;
  }

  /** Null turns the camera off. An unchanged configuration does nothing. Never rejects. */
  async configure(configuration: CameraConfiguration | null): Promise<void> {
    if (JSON.stringify(configuration) === JSON.stringify(this.configuration)) return;
    this.configuration = configuration;
    await this.restart();
  }

  /** Applies the current configuration again, as after a failure. Never rejects. */
  restart(): Promise<void> {
    this.store.setState({ status: this.configuration ? 'starting' : 'off' });
    return this.applyLatest();
  }

  private async applyConfiguration(): Promise<void> {
    const { configuration, store } = this;
    const { camera, logError } = this.services;
    store.setState({ isInterrupted: false });
    if (!configuration) return camera.stop().catch(logError);
    try {
      store.setState({ lenses: await camera.listLenses() });
      await camera.start(configuration, {
        onRotationChange: (rotation) => store.setState({ rotation }),
        onInterruptionChange: (isInterrupted) => store.setState({ isInterrupted }),
      });
      if (configuration === this.configuration) store.setState({ status: 'running' });
    } catch (error) {
      logError(error);
      if (configuration === this.configuration) store.setState({ status: 'unavailable' });
    }
  }
}

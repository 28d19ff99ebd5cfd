import type { MediaType } from '../model/media';
import type { VideoQuality } from '../model/settings';

export type LensType = 'ultraWide' | 'wide' | 'telephoto';

/** One physical back camera. */
export interface Lens {
  type: LensType;
  /** Magnification relative to the wide lens, such as 0.5, 1 or 5. */
  zoomFactor: number;
}

export interface CameraConfiguration {
  lensType: LensType;
  mode: MediaType;
  quality: VideoQuality;
  hasAudio: boolean;
}

/** Clockwise rotation of the phone from upright portrait, in degrees. */
export type PhoneRotation = 0 | 90 | 180 | 270;

export interface CameraListener {
  onRotationChange(rotation: PhoneRotation): void;
  /** A call, another app or the system has taken the camera, or has given it back. */
  onInterruptionChange(isInterrupted: boolean): void;
}

export interface RecordingProgress {
  /** Seconds of video that the recorder has accepted. */
  durationSec: number;
  /** Bytes that the recorder has produced, whether or not they have reached the drive. */
  byteCount: number;
}

export interface Recording {
  getProgress(): Promise<RecordingProgress>;
  /** Asks the recorder to finalise the clip. Idempotent. */
  stop(): Promise<void>;
  /**
   * Resolves when the recorder has closed the file, for any reason; never rejects. A clip that
   * ended with `error` may still be playable.
   */
  readonly ended: Promise<'stopped' | 'sizeLimit' | 'error'>;
}

/** Writes only to the `fileUri` that it is given, never to the phone's storage. */
export interface CameraRecorder {
  /** Ordered by `zoomFactor`. */
  listLenses(): Promise<Lens[]>;
  /** Starts the camera, or reconfigures it. Rejects with `cameraUnavailable`. */
  start(configuration: CameraConfiguration, listener: CameraListener): Promise<void>;
  stop(): Promise<void>;
  /** `x` and `y` are in points from the viewfinder's top left corner. */
  focus(point: { x: number; y: number }): Promise<void>;
  /** Writes a JPEG. */
  takePhoto(fileUri: string): Promise<void>;
  /** Writes a fragmented QuickTime movie. */
  startRecording(fileUri: string, maxFileBytes: number): Promise<Recording>;
}

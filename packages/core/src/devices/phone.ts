import type { Unsubscribe } from './io';

/** Persistent key-value storage on the phone. Writes reject when the phone is full. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** The keychain. Its values outlive a reinstall, and never move to another phone. */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface StorageCapacity {
  totalBytes: number;
  freeBytes: number;
}

export interface PhoneInfo {
  getName(): Promise<string>;
  getCapacity(): Promise<StorageCapacity>;
}

export interface BatteryStatus {
  /** From 0 to 100, or null when the system does not know. */
  levelPct: number | null;
  /** True on external power, at full charge too. */
  isCharging: boolean;
}

export interface BatteryState {
  getStatus(): Promise<BatteryStatus>;
  subscribe(listener: (status: BatteryStatus) => void): Unsubscribe;
}

export type PermissionName = 'photos' | 'camera' | 'microphone' | 'contacts' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** With limited photo access, lets the user change the selection. */
  selectMorePhotos(): Promise<void>;
  openSettings(): Promise<void>;
}

/** `inactive`: visible but covered, as by a system prompt or the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  setScreenAwake(isAwake: boolean): void;
}

export interface BackgroundActivity {
  /** `fraction` is from 0 to 1. The system ends an activity that makes no progress. */
  reportProgress(fraction: number): void;
  /** Idempotent. */
  end(isSuccess: boolean): void;
}

export interface BackgroundActivityOptions {
  /** Work that the user started may continue for longer, under a system progress indicator. */
  isUserInitiated: boolean;
  /** Called when the system is about to suspend the app. The activity has then ended. */
  onExpire: () => void;
}

export interface BackgroundExecution {
  /** Asks the system to keep the app running after it leaves the foreground. */
  beginActivity(options: BackgroundActivityOptions): BackgroundActivity;
  /**
   * Registers the handler for the system's background launches. The launch lasts until the
   * handler resolves; `signal` aborts when its time is up.
   */
  setWakeHandler(handler: (signal: AbortSignal) => Promise<void>): Unsubscribe;
  /** Asks for one background launch, at a time that the system chooses. */
  scheduleWake(): Promise<void>;
}

export interface Notifications {
  /** Posts a local notification. Does nothing without the permission. */
  post(notification: { title: string; body: string }): Promise<void>;
}

export interface Haptics {
  trigger(kind: 'selection' | 'success' | 'warning' | 'error'): void;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, shared or not. */
  shareFiles(fileUris: readonly string[]): Promise<void>;
}

export interface Thumbnail {
  uri: string;
  /** Null for an image. */
  durationSec: number | null;
}

export interface ThumbnailRequest {
  fileUri: string;
  /** Equal for equal content, so that the thumbnail is found in the size-limited cache. */
  cacheKey: string;
  maxPixelSize: number;
  signal?: AbortSignal;
}

export interface MediaInspector {
  /** Downsamples an image or a video's first frame. Rejects with `sourceUnreadable`. */
  createThumbnail(request: ThumbnailRequest): Promise<Thumbnail>;
  /**
   * Resolves to the playable duration in seconds, or to null when the clip was read and is not
   * playable. Rejects when the check could not run.
   */
  getPlayableDuration(fileUri: string): Promise<number | null>;
}

import type {
  BatteryStatus,
  LifecycleState,
  PermissionName,
  PermissionStatus,
} from '@portside/core';
import type { DriveSettings, PromptAnswer } from '../../fakes';

/** A pending system prompt, in the words that iOS uses. */
export interface SystemPrompt {
  title: string;
  message: string;
  buttons: { label: string; answer: PromptAnswer; isDestructive?: boolean }[];
}

export interface PanelState {
  /** Changes when the phone is replaced, by a reset or a scenario. The app then restarts. */
  launchId: number;
  scenario:
    | { name: string; status: 'running' | 'finished' }
    | { name: string; status: 'failed'; message: string }
    | null;
  drive: DriveSettings & { directory: string; isAttached: boolean };
  libraryDirectory: string;
  battery: BatteryStatus;
  permissions: Record<PermissionName, PermissionStatus>;
  lifecycleState: LifecycleState;
  isOnline: boolean;
  prompt: SystemPrompt | null;
}

export interface PanelApi {
  /** Calls `listener` at once, and after each change. */
  subscribe(listener: (state: PanelState) => void): void;
  setDriveAttached(isAttached: boolean): void;
  configureDrive(settings: Partial<DriveSettings>): void;
  setBattery(status: BatteryStatus): void;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setLifecycleState(state: LifecycleState): void;
  setOnline(isOnline: boolean): void;
  answerPrompt(answer: PromptAnswer): void;
  listScenarioNames(): Promise<string[]>;
  /** Null returns to the phone that keeps its state between runs. */
  openScenario(name: string | null): Promise<void>;
  /** Erases the phone, the demo drive and the companion. Never a directory given as an option. */
  reset(): Promise<void>;
}

/** The close code of an app's socket when another tab has launched the app. */
export const APP_REPLACED_CLOSE_CODE = 4000;
/** The close code of an app's socket when a reset or a scenario is replacing the phone. */
export const APP_RESTARTING_CLOSE_CODE = 4001;

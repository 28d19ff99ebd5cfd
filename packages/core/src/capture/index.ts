export { loadCapture, type Capture } from './capture';
export type { CaptureFile, StopReason } from './capture-file';
export type { CaptureOutcome } from './capture-files';
export * from './capture-rules';
export type { CaptureBlocker, CaptureState, SpeedProbe } from './capture-state';
export { watchCaptures } from './capture-watch';

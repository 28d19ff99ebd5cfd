export type { FakeDrive } from './drive';
export type { DriveSettings } from './drive/settings';
export type { AssetAttributes } from './library/attributes';
export { listFilePaths } from './list-files';
export type { NetworkSettings } from './network/transport';
export type { PermissionStatuses } from './permissions';
export { createFakePhone, type FakeControls, type FakePhone, type FakePhoneOptions } from './phone';
export type { PromptAnswer, PromptMode, PromptModes, PromptRecord } from './prompts';
export type { SourceFault } from './sources';

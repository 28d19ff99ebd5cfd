export { beginBackgroundActivity } from './background-activity';
export { createDriveAccess } from './drive-access';
export { createMediaInspector } from './media-inspector';
export { createPhotoLibrary } from './photo-library';
export { createPinnedTransport } from './pinned-transport';
export { createSourceReader } from './source-reader';

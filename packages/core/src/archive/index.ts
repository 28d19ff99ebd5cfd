export { Archive } from './archive';
export * from './layout';
export type { Manifest, StemGroup } from './manifest';
export * from './manifest-entry';
export { checkByteCount, type IncomingFile } from './staged-file';
export type { IncomingAsset } from './store-asset';
export type { FileDestination, StoredFile } from './store-file';

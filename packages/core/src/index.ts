export type * from './devices';
export * from './model/errors';
export * from './model/media';
export * from './model/settings';

export * from './illustration';
export * from './metrics';
export * from './themes';
export * from './typography';

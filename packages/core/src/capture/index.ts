export * from './capture-rules';

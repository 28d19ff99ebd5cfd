export * from './history-figures';

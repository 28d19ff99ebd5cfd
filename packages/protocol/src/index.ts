export * from './address';
export { createComputerLink } from './client/computer-link';
export * from './constants';
export * from './errors';
export * from './schemas';

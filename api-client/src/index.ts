export * from './errors';
export * from './generated';
export { httpClient } from './httpClient';

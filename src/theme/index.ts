export * from './colors';
export * from './globalStyles';
export * from './layout';
export * from './typography';

export * from './account';
export * from './market';
export * from './verification';

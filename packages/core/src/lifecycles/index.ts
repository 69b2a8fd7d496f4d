export * from './quote';
export * from './request';
export * from './table';
export * from './verification';

export * from './accounts';
export * from './partners';
export * from './requests';
export * from './reviews';
export * from './system';

export * from './api';
export { useStoreDispatch, useStoreSelector } from './hooks';
export { deviceChanged, type DeviceState } from './slices/device';
export { attemptAdvanced, signedIn, signedOut } from './slices/session';
export { signOut } from './signOut';

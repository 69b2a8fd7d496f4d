export { expect } from '@playwright/test';
export type { Actor, Builders, Partner } from '../../apps/server/test/support/builders';
export * from '../../apps/server/test/support/samples';
export * from './accessibility';
export * from './bad-day';
export * from './controls';
export * from './fixtures';
export * from './photos';

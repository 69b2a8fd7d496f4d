import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

export default defineConfig({
  test: {
    // The default leaves one core idle, which on two is half the machine.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Timeouts only catch hangs; a busy machine must never fail a test.
    testTimeout: 2 * MINUTE,
    hookTimeout: 2 * MINUTE,
    expect: { poll: { timeout: MINUTE / 2 } },
    // Neither Korean time nor UTC, so that code which leans on the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/global-setup.ts',
        },
      },
      { extends: true, test: { name: 'tooling', include: ['test/**/*.test.ts'] } },
    ],
  },
});

import type { Session } from '@moving-quotes/core';
import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { builders, type Builders } from '../../apps/server/test/support/builders';
import {
  BUNDLED_CLI,
  startServer,
  type ServerProcess,
} from '../../apps/server/test/support/server-process';

/** Where the web app keeps its session. */
const SESSION_KEY = 'session';

interface WorkerFixtures {
  /** Settings for the server. A file that sets its own gets a server of its own. */
  serverEnv: Record<string, string>;
  /** A real in-memory demo server, shared by the tests of one worker. */
  server: ServerProcess;
  /** Arranges data through the API. */
  make: Builders;
}

interface TestFixtures {
  /** Opens `path` on a device of its own, signed in as `actor`, or signed out for null. */
  openAs(actor: Session | null, path?: string, device?: BrowserContextOptions): Promise<Page>;
  /** Uncaught errors from every page. Any left at the end fail the test. */
  pageErrors: string[];
}

/** The server as it was built, which starts without compiling its source. */
export const startBuiltServer = (env: Record<string, string>) =>
  startServer({ command: BUNDLED_CLI, env });

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
}

/** A blank page on a device of its own, signed in to the server at `origin` unless `actor` is null. */
export async function openDevice(
  browser: Browser,
  origin: string,
  actor: Session | null,
  device?: BrowserContextOptions,
) {
  const session = actor && JSON.stringify({ token: actor.token, user: actor.user });
  const localStorage = session ? [{ name: SESSION_KEY, value: session }] : [];
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({ baseURL: origin, storageState, ...device });
  return context.newPage();
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, use) => {
      const server = await startBuiltServer({ RATE_LIMIT: '1000000', ...serverEnv });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  make: [
    async ({ server, serverEnv: { DEMO_NOW } }, use) => {
      await use(
        builders(server.url, { now: () => (DEMO_NOW ? Date.parse(DEMO_NOW) : Date.now()) }),
      );
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectErrors(context, pageErrors);
    await use(context);
  },

  openAs: async ({ browser, server, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (actor, path = '/', device) => {
      const page = await openDevice(browser, server.url, actor, device);
      contexts.push(page.context());
      collectErrors(page.context(), pageErrors);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

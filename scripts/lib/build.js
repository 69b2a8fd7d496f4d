import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fingerprint } from './fingerprint.js';
import { installPackages } from './install.js';
import { precompress } from './precompress.js';
import { announce, ROOT, runStep } from './shell.js';

const DIST = path.join(ROOT, 'dist');
const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'packages/core'];

const WEB_BUILD_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The web app calls the server that serves it, whatever address is set for the phone app.
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: undefined,
};

/**
 * @typedef {object} Target
 * @property {string} title
 * @property {string[]} inputs
 * @property {string[]} outputs Folders under dist.
 * @property {() => void | Promise<void>} make
 */

/** @type {Record<string, Target>} */
const TARGETS = {
  server: {
    title: 'the server',
    inputs: ['apps/server'],
    outputs: ['server', 'migrations'],
    make: () =>
      runStep(['npx', 'tsdown', '--config', 'apps/server/tsdown.config.ts', '--log-level', 'warn']),
  },
  web: {
    title: 'the web app (a minute or two)',
    inputs: ['apps/mobile'],
    outputs: ['web'],
    async make() {
      runStep(['npm', 'run', 'build:web', '--workspace', 'apps/mobile'], { env: WEB_BUILD_ENV });
      await precompress(path.join(DIST, 'web'));
    },
  },
};

/**
 * Installs packages and builds whichever targets are missing or older than their sources.
 * @param {string[]} [names]
 * @returns {Promise<void>}
 */
export async function build(names = Object.keys(TARGETS)) {
  installPackages();
  for (const name of names) {
    const target = TARGETS[name];
    if (!target) throw new Error(`Build ${Object.keys(TARGETS).join(' or ')}, not "${name}".`);

    const stamp = path.join(DIST, `${name}.fingerprint`);
    const products = [stamp, ...target.outputs.map((output) => path.join(DIST, output))];
    const current = fingerprint(ROOT, [...SHARED_INPUTS, ...target.inputs]);
    if (products.every(existsSync) && readFileSync(stamp, 'utf8') === current) continue;

    announce(`Building ${target.title}`);
    for (const product of products) rmSync(product, { recursive: true, force: true });
    await target.make();
    writeFileSync(stamp, current);
  }
}

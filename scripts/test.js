import { build } from './lib/build.js';
import { installPrograms } from './lib/install.js';
import { announce, fail, succeeds } from './lib/shell.js';

const SUITES = {
  'Rules, server and package': ['npx', 'vitest', 'run'],
  'Phone app': ['npm', 'test', '--workspace', 'apps/mobile'],
  Browser: ['npx', 'playwright', 'test'],
};

installPrograms(['chromium', 'postgresql']);
await build();

const failed = [];
for (const [title, command] of Object.entries(SUITES)) {
  announce(`${title} tests`);
  if (!succeeds(command)) failed.push(title);
}
if (failed.length > 0) fail(`Failed: ${failed.join('; ')}.`);
announce('All tests passed');

import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from './build.js';
import { ROOT } from './shell.js';

const PARENT_CHECK_MS = 200;

/**
 * Shuts down when npm dies, which it can do without passing a signal on (kill -9).
 * @returns {void}
 */
function endWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

/**
 * Builds what is stale, then becomes the `moving-quotes` command, so signals reach it directly.
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runServer(args) {
  endWithParent();
  await build();
  const cli = path.join(ROOT, 'dist/server/cli.js');
  process.argv = [process.execPath, cli, ...args];
  await import(pathToFileURL(cli).href);
}

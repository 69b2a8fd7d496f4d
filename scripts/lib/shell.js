import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/**
 * Progress goes to stderr, so that stdout holds only what the command itself prints.
 * @param {string} message
 * @returns {void}
 */
export function announce(message) {
  console.error(`\n▸ ${message}`);
}

/**
 * @param {string} message
 * @returns {never}
 */
export function fail(message) {
  console.error(`\n✗ ${message}`);
  process.exit(1);
}

/**
 * Runs a program to its end, by default in the repository's root.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {boolean}
 */
export function succeeds([program = '', ...args], options) {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) console.error(error.message);
  return status === 0;
}

/**
 * Runs a preparatory step, and ends this process if it fails.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function runStep(command, options) {
  const done = succeeds(command, { stdio: ['inherit', process.stderr, 'inherit'], ...options });
  if (!done) fail(`"${command.join(' ')}" failed.`);
}

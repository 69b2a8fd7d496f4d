import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Tests and generated files, which never reach a build. */
const NOT_AN_INPUT = /^(node_modules|dist|test|__tests__|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$/;

/**
 * @param {string} location
 * @returns {string[]}
 */
function filesAt(location) {
  if (!statSync(location).isDirectory()) return [location];
  return readdirSync(location)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => filesAt(path.join(location, name)));
}

/**
 * A hash of the names and contents of files, since a checkout's timestamps say nothing.
 * @param {string} root
 * @param {string[]} inputs Files and folders under `root`.
 * @returns {string}
 */
export function fingerprint(root, inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesAt(path.join(root, input)))) {
    hash.update(`\0${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

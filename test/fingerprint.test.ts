import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { fingerprint } from '../scripts/lib/fingerprint.js';

let root: string;
let before: string;

const inApp = (file: string) => path.join(root, 'app', file);
const current = () => fingerprint(root, ['app']);

function write(file: string, text: string) {
  mkdirSync(path.dirname(inApp(file)), { recursive: true });
  writeFileSync(inApp(file), text);
}

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'moving-quotes-fingerprint-'));
  write('src/a.ts', 'one');
  before = current();
});
afterEach(() => rmSync(root, { recursive: true }));

test.each([
  ['an edit', () => write('src/a.ts', 'two')],
  ['a new file', () => write('src/b.ts', '')],
  ['a rename', () => renameSync(inApp('src/a.ts'), inApp('src/b.ts'))],
  ['a removal', () => rmSync(inApp('src/a.ts'))],
])('%s makes the build stale', (_, change) => {
  change();
  expect(current()).not.toBe(before);
});

test('tests, generated files and a rewrite with the same text leave it fresh', () => {
  for (const file of ['src/a.ts', 'src/a.test.tsx', 'test/b.ts', '.expo/c', 'node_modules/d']) {
    write(file, 'one');
  }
  expect(current()).toBe(before);
});

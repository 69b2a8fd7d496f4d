import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../scripts/lib/shell.js';

const eslint = new ESLint({ cwd: ROOT });

const core = 'packages/core/src';
const server = 'apps/server/src';
const app = 'apps/mobile/src';

async function rulesBroken(file: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath: path.join(ROOT, file) });
  return result!.messages.map(({ ruleId }) => ruleId);
}

/** An import, as a file in `folder` would write it, of some real module in `target`. */
function importOf(target: string, folder: string) {
  const name = readdirSync(path.join(ROOT, target), { recursive: true, encoding: 'utf8' }).find(
    (file) => /\.tsx?$/.test(file),
  );
  const file = path.join(target, name!.replace(/\.tsx?$/, ''));
  const isAliased = folder.startsWith(app) && target.startsWith(app);
  return `import '${isAliased ? file.replace(app, '@') : path.relative(folder, file)}';`;
}

// A rule whose import does not resolve stays silent, so each direction is tried on real files.
test.each([
  [core, server],
  [server, `${app}/store`],
  [app, server],
  [`${server}/services`, `${server}/routes`],
  [`${server}/db`, `${server}/services`],
  [`${server}/adapters`, `${server}/services`],
  [`${server}/geo`, `${server}/routes`],
  [`${app}/hooks`, 'apps/mobile/app'],
  [`${app}/store`, `${app}/hooks`],
  [`${app}/services`, `${app}/store`],
  [`${app}/components/business`, `${app}/store`],
  [`${app}/components/ui`, `${app}/components/layout`],
  [`${app}/design-system`, `${app}/components/ui`],
])('%s may not import %s', async (folder, target) => {
  const broken = await rulesBroken(`${folder}/probe.ts`, importOf(target, folder));
  expect(broken).toContain('import/no-restricted-paths');
});

test('a layer may import the one below it', async () => {
  const folder = `${server}/routes`;
  const code = importOf(`${server}/services`, folder);
  expect(await rulesBroken(`${folder}/probe.ts`, code)).toEqual([]);
});

test.each([
  ['import/no-cycle', `${core}/limits.ts`, "export { endpoints } from './endpoints';"],
  ['no-restricted-syntax', `${core}/probe.ts`, 'Date.now();'],
  ['no-restricted-syntax', `${core}/probe.ts`, 'new Date();'],
  ['no-restricted-properties', `${app}/probe.ts`, "Alert.alert('Sure?');"],
  ['no-restricted-properties', `${app}/probe.ts`, 'use(StyleSheet.absoluteFillObject);'],
])('%s fires in %s on %s', async (rule, file, code) => {
  expect(await rulesBroken(file, code)).toContain(rule);
});

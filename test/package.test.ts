import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { builders } from '../apps/server/test/support/builders';
import { startServer, type CliOptions } from '../apps/server/test/support/server-process';
import { ROOT } from '../scripts/lib/shell.js';
import { expectEveryAdapter } from './adapters';

// An install from git installs the whole toolchain and builds the web app.
const timeout = 15 * 60_000;

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

async function emptyProject() {
  const folder = await mkdtemp(path.join(tmpdir(), 'moving-quotes-install-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  await writeFile(path.join(folder, 'package.json'), '{}');
  return folder;
}

/** Gives the way to run the installed command. */
async function install(project: string, source: string): Promise<CliOptions> {
  await npm(project, 'install', '--prefer-offline', '--no-audit', source);
  return { command: [path.join(project, 'node_modules/.bin/moving-quotes')], cwd: project };
}

async function startDemo(installed: CliOptions) {
  const server = await startServer(installed);
  onTestFinished(server.kill);
  return server.url;
}

async function expectMainJob(url: string) {
  const make = builders(url);
  const customer = await make.customer();
  const request = await make.openRequest(customer, { photoUrls: [await make.upload(customer)] });
  const { id } = request;

  const applicant = await make.applicant();
  const early = await applicant.attempt('submitQuote', { id, body: { priceKrw: 250_000 } });
  expect(early.status).toBe(403);

  const winner = await make.approve(applicant);
  const loser = await make.approvedPartner();
  await make.quote(loser, request, { priceKrw: 300_000 });
  await make.quote(winner, request, { priceKrw: 250_000 });
  const { items } = await customer.call('listReceivedQuotes', { id });
  expect(items.map(({ partnerId }) => partnerId)).toEqual([winner.id, loser.id]);

  const body = { quoteId: items[0]!.id, revision: items[0]!.revision };
  expect(await customer.call('chooseQuote', { id, body })).toMatchObject({ status: 'matched' });
  expect((await winner.call('getRequest', { id })).customer?.phone).toBe(customer.user.phone);
  expect((await loser.call('getRequest', { id })).customer).toBeUndefined();
}

async function expectWebApp(url: string) {
  const download = async (file: string) => {
    const response = await fetch(new URL(file, url), { headers: { 'accept-encoding': 'br' } });
    expect(response.status, file).toBe(200);
    return { encoding: response.headers.get('content-encoding'), text: await response.text() };
  };

  const page = await fetch(url, { headers: { accept: 'text/html' } });
  const scripts = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)];
  const bundles = await Promise.all(scripts.map(([, file]) => download(file!)));
  expect(new Set(bundles.map(({ encoding }) => encoding))).toEqual(new Set(['br']));

  // npm leaves some folder names out of a package, and Expo names asset folders after their source.
  const assets = bundles.flatMap(
    ({ text }) => text.match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g) ?? [],
  );
  expect(assets).not.toEqual([]);
  await Promise.all(assets.map(download));
}

test(
  'the packed tarball installs, runs the main job and reaches every outside service',
  { timeout },
  async () => {
    const project = await emptyProject();
    const { stdout } = await npm(ROOT, 'pack', '--silent', '--pack-destination', project);
    const installed = await install(project, path.join(project, stdout.trim()));
    const url = await startDemo(installed);

    const carried = await readdir(path.join(project, 'node_modules/moving-quotes'));
    expect(carried.filter((name) => name !== 'README.md')).toEqual(['dist', 'package.json']);
    await expectMainJob(url);
    await expectWebApp(url);
    await expectEveryAdapter(installed);
  },
);

test('the last commit installs from a git URL and runs the main job', { timeout }, async () => {
  const { stdout } = await promisify(execFile)('git', ['rev-parse', 'HEAD'], { cwd: ROOT });
  const source = `git+${pathToFileURL(ROOT).href}#${stdout.trim()}`;
  const url = await startDemo(await install(await emptyProject(), source));

  await expectMainJob(url);
  await expectWebApp(url);
});

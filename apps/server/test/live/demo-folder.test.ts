import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { builders, via } from '../support/builders';
import { demoPhones } from '../support/samples';
import { launch, runCli, startServer, type ServerProcess } from '../support/server-process';

let env: { DATA_DIR: string };
let demo: ServerProcess | undefined;

beforeAll(async () => {
  env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'moving-quotes-demo-')) };
});

afterAll(async () => {
  await demo?.kill();
  await rm(env.DATA_DIR, { recursive: true });
});

it('starts after being killed while it was making its database', async () => {
  const { child, exited } = launch({ env });
  const files = () => readdir(env.DATA_DIR, { recursive: true }).catch(() => []);
  await expect
    .poll(async () => (await files()).length, { interval: 5, timeout: 100_000 })
    .toBeGreaterThan(100);
  child.kill('SIGKILL');
  await exited;

  demo = await startServer({ env });
  const customer = await builders(demo.url).signIn(demoPhones.customer);
  expect((await customer.call('listRequests')).items).toHaveLength(1);
}, 300_000);

it('refuses a second demo on the same folder', async () => {
  const { exitCode, output } = await runCli({ env });
  expect([exitCode, output]).toEqual([1, expect.stringContaining('in use by another demo')]);
});

it('comes back with its records after being killed', async () => {
  const make = builders(demo!.url);
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  await demo!.kill();

  demo = await startServer({ env });
  expect((await via(demo.url, customer).call('listRequests')).items).toMatchObject([{ id }]);
  expect(await demo.stop()).toBe(0);
});

import { once } from 'node:events';
import { mkdtemp, readdir, readlink, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';
import { builders, type Actor } from '../support/builders';
import { freshDatabase } from '../support/database';
import { sampleImage } from '../support/samples';
import { startOn, times } from './harness';

const TMPDIR = await mkdtemp(path.join(tmpdir(), 'moving-quotes-spool-'));
const server = await startOn(await freshDatabase(), { TMPDIR, TSX_DISABLE_CACHE: '1' });
const make = builders(server.url);

afterAll(async () => {
  await server.kill();
  await rm(TMPDIR, { recursive: true });
});

const MULTIPART = 'multipart/form-data; boundary=edge';
const partHead = (field: string) =>
  `--edge\r\nContent-Disposition: form-data; name="${field}"; filename="a.jpg"\r\n\r\n`;

function beginUpload(
  { token }: Actor,
  body = partHead('file') + 'x'.repeat(5000),
  type = MULTIPART,
) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const call = request(`${server.url}/uploads`, { method: 'POST', headers, agent: false });
  call.on('error', () => undefined).write(body);
  return call;
}

async function openTemporaryFiles() {
  const folder = `/proc/${server.pid}/fd`;
  const targets = (await readdir(folder)).map((fd) => readlink(`${folder}/${fd}`).catch(() => ''));
  return (await Promise.all(targets)).filter((target) => target.startsWith(TMPDIR)).length;
}

it("lets other accounts' files past one account's heavy ones", async () => {
  const heavy = await sharp({
    create: { width: 6000, height: 6000, channels: 4, background: 'teal' },
  })
    .png({ progressive: true })
    .toBuffer();
  const photo = await sampleImage();
  const [hog, ordinary, alsoHeavy] = await times(3, () => make.customer());

  const finished: string[] = [];
  const send = (name: string, owner: Actor, file: Buffer) =>
    make.upload(owner, file).then(() => finished.push(name));
  const backlog = Array.from({ length: 6 }, () => send('hog', hog!, heavy));
  await Promise.race(backlog);
  await Promise.all([
    send('ordinary', ordinary!, photo),
    send('heavy', alsoHeavy!, heavy),
    ...backlog,
  ]);

  expect(finished.indexOf('ordinary')).toBeLessThanOrEqual(2);
  expect(finished.indexOf('heavy')).toBeLessThanOrEqual(4);
});

it('refuses malformed uploads without logging an error', async () => {
  const customer = await make.customer();
  const whole = (field: string) => `${partHead(field)}x\r\n`;
  const cases: [body: string, type?: string][] = [
    [''],
    ['no parts at all'],
    [`${partHead('file')}cut off`],
    [`${whole('other')}--edge--`],
    [`${whole('file')}${whole('file')}--edge--`],
    [`${whole('__proto__')}--edge--`],
    [`${whole('file')}--edge--`, 'multipart/form-data'],
  ];
  for (const [body, type] of cases) {
    const [response] = await once(beginUpload(customer, body, type).end(), 'response');
    expect(response.resume().statusCode, body).toBe(400);
  }
  expect(server.logs()).not.toMatch(/"level":(50|60|"error"|"fatal")/);
});

// Only Linux lists a process's open files.
it.runIf(process.platform === 'linux')(
  'reads four uploads of an account at a time, and leaves no file behind',
  async () => {
    const [slow, other] = await times(2, () => make.customer());
    const stalled = Array.from({ length: 10 }, () => beginUpload(slow!));
    await expect.poll(openTemporaryFiles).toBe(4);
    await make.upload(other!);
    await expect.poll(openTemporaryFiles).toBe(4);

    // Those who leave, read or unread, give their places back.
    for (const call of stalled) call.destroy();
    await make.upload(slow!);
    await expect.poll(openTemporaryFiles).toBe(0);
    expect(server.logs()).not.toMatch(/"level":(50|60|"error"|"fatal")/);

    beginUpload(slow!);
    await expect.poll(openTemporaryFiles).toBe(1);
    await server.kill();
    expect((await readdir(TMPDIR)).filter((name) => !name.startsWith('tsx'))).toEqual([]);
  },
);

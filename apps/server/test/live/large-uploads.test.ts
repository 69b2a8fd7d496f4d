import { readFile } from 'node:fs/promises';
import { limits } from '@moving-quotes/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { uploadForm } from '../support/api';
import { builders, type Actor } from '../support/builders';
import { freshDatabase } from '../support/database';
import { buildPdf, drawRaw } from '../support/sample-pdf';
import { sampleImage } from '../support/samples';
import type { ServerProcess } from '../support/server-process';
import { startOn, times } from './harness';

const GIGABYTE = 1e9;
const width = 11_000;
const height = (limits.uploadMegapixels * 1e6) / width;

/** Decoders ignore what follows an image's end. */
const atSizeLimit = (image: Buffer) => Buffer.concat([image], limits.uploadMegabytes * 1024 ** 2);

async function peakMemory(pid: number) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)![1]) * 1024;
}

let server: ServerProcess;
let customer: Actor;

const upload = (image: Buffer) => customer.attempt('createUpload', { body: uploadForm(image) });

beforeAll(async () => {
  server = await startOn(await freshDatabase());
  customer = await builders(server.url).customer();
});

afterAll(() => server.kill());

// Only Linux reports a process's peak memory.
it.runIf(process.platform === 'linux')(
  'takes 20 of the largest uploads at once in under 1 GB',
  async () => {
    const baseline = await sampleImage({ width, height });
    // A progressive JPEG is held whole while it is decoded, so three at once would pass the limit.
    const progressive = await sharp(baseline).jpeg({ progressive: true }).toBuffer();

    const replies = await times(20, (i) => upload(atSizeLimit(i < 3 ? progressive : baseline)));
    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(await peakMemory(server.pid)).toBeLessThan(GIGABYTE);
  },
  300_000,
);

it.runIf(process.platform === 'linux')(
  'answers other calls, in under 1 GB, while it reads the heaviest PDFs',
  async () => {
    const scan = await sampleImage({ width: 4960, height: 7016 });
    const scanned = await buildPdf(1, async (page) =>
      page.drawImage(await page.doc.embedJpg(new Uint8Array(scan)), page.getSize()),
    );
    const swelling = await buildPdf(1, (page) => drawRaw(page, Buffer.alloc(300e6, ' ')));
    const endless = await buildPdf(1, (page) =>
      drawRaw(page, '0 0 m 595 9 l 9 842 l f '.repeat(200_000)),
    );

    let isReading = true;
    const replies = Promise.all([scanned, swelling, endless].map(upload)).finally(
      () => (isReading = false),
    );
    const other = await builders(server.url).customer();
    let photos = 0;
    for (; isReading && photos < 20; photos++) await builders(server.url).upload(other);

    expect(photos).toBe(20);
    expect((await replies).map(({ body }) => body.code)).toEqual([
      undefined,
      'pdf_too_complex',
      'pdf_too_complex',
    ]);
    expect(await peakMemory(server.pid)).toBeLessThan(GIGABYTE);
  },
);

it('refuses a strip too long to resize', async () => {
  const strip = sharp({ create: { width: 70_000, height: 2, channels: 3, background: 'white' } });
  expect((await upload(await strip.png().toBuffer())).body.code).toBe('upload_too_many_pixels');
});

it('refuses an encoding too heavy to decode, by its header', async () => {
  const image = await sharp(await sampleImage())
    .toColourspace('cmyk')
    .jpeg({ progressive: true })
    .toBuffer();
  const frameHeader = image.lastIndexOf(Buffer.from('ffc2001408', 'hex'));
  image.writeUInt16BE(height, frameHeader + 5);
  image.writeUInt16BE(width, frameHeader + 7);
  expect((await upload(image)).body.code).toBe('upload_too_many_pixels');
});

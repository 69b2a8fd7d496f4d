import { degrees, PDFDocument, PDFHexString } from 'pdf-lib';
import sharp, { type Region } from 'sharp';
import { expect, test } from 'vitest';
import { reencode } from '../../src/adapters/images';
import { svgText } from '../../src/adapters/svg-text';
import { uploadIdOf } from '../../src/services/uploads/storage';
import { uploadForm } from '../support/api';
import { buildPdf, samplePdf } from '../support/sample-pdf';
import { sampleImage } from '../support/samples';
import { serverForFile } from './setup';

const { make } = await serverForFile();
const owner = await make.customer();

async function stored(file: Buffer, size: 'full' | 'thumb' = 'full') {
  const id = uploadIdOf(await make.upload(owner, file));
  return (await owner.call('getUpload', { id, query: { size } })) as Buffer;
}

async function sizeOf(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

/** The mean of red, green and blue over a part of an image. */
async function colourOf(image: Buffer, region: Region) {
  const { channels } = await sharp(await sharp(image).extract(region).toBuffer()).stats();
  return channels.map(({ mean }) => mean) as [number, number, number];
}

const transparentPng = (width: number, height: number) => {
  const title = svgText('사업자등록증', { x: 20, y: 100, size: 90, bold: true });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${title}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};

test('a PDF becomes one image, its pages one below the other, in colour and with its Hangul', async () => {
  const sheet = await stored(await samplePdf({ pages: 5 }));
  expect(await sizeOf(sheet)).toEqual([1700, 12_125]);

  for (const top of [0, 4 * 2430]) {
    const [title] = await colourOf(sheet, { left: 200, top: top + 260, width: 600, height: 95 });
    const seal = await colourOf(sheet, { left: 1350, top: top + 2070, width: 40, height: 40 });
    const [margin] = await colourOf(sheet, { left: 0, top: top + 10, width: 100, height: 100 });
    expect(title).toBeLessThan(220);
    expect(seal.map((channel) => Math.round(channel / 50))).toEqual([4, 0, 0]);
    expect(margin).toBeGreaterThan(250);
  }
});

test('a page keeps its rotation, and the widest and tallest pages still fit a phone', async () => {
  const turned = await buildPdf(1, (page) => page.setRotation(degrees(90)));
  expect(await sizeOf(await stored(turned))).toEqual([1700, 1201]);
  const tall = await buildPdf(5, (page) => page.setSize(3, 14_400));
  expect(await sizeOf(await stored(tall))).toEqual([3, 65_500]);
  const wide = await buildPdf(1, (page) => page.setSize(14_400, 3));
  expect(await sizeOf(await stored(wide))).toEqual([1700, 1]);
});

test('one file always gives one image, and an ordinary photo the one that it always gave', async () => {
  const pdf = await samplePdf();
  expect((await stored(pdf)).equals(await stored(pdf))).toBe(true);

  const photo = await sharp(await transparentPng(3024, 4032))
    .flatten({ background: 'tan' })
    .jpeg()
    .toBuffer();
  const released = sharp(photo).resize(2400, 2400, { fit: 'inside' }).jpeg({ quality: 82 });
  expect((await reencode(photo)).full.equals(await released.toBuffer())).toBe(true);
});

/** Its password entries fit no password, the empty one included. */
async function lockedPdf() {
  const document = await PDFDocument.load(await samplePdf());
  const [O, U] = ['ab', 'cd'].map((byte) => PDFHexString.of(byte.repeat(32)));
  const { context } = document;
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O, U }),
  );
  return document.save({ useObjectStreams: false });
}

test.for([
  ['pdf_locked', 415, 'password', lockedPdf],
  ['pdf_damaged', 415, 'damaged', async () => (await samplePdf()).subarray(0, 200)],
  ['pdf_too_many_pages', 413, '5 pages', () => samplePdf({ pages: 6 })],
] as const)('a refused PDF is told why: %s', async ([code, status, cause, file]) => {
  expect(await owner.attempt('createUpload', { body: uploadForm(await file()) })).toMatchObject({
    status,
    body: { code, message: expect.stringContaining(cause) },
  });
});

test('a transparent PNG is dark text on white', async () => {
  const image = await stored(await transparentPng(600, 800));
  expect((await colourOf(image, { left: 20, top: 20, width: 460, height: 90 }))[0]).toBeLessThan(
    200,
  );
  expect((await colourOf(image, { left: 0, top: 400, width: 600, height: 400 }))[0]).toBe(255);
});

test('a long screenshot keeps its width, and its thumbnail shows its top', async () => {
  const screenshot = await transparentPng(1080, 12_000);
  expect(await sizeOf(await stored(screenshot))).toEqual([1080, 12_000]);
  const title = { left: 6, top: 6, width: 130, height: 26 };
  expect((await colourOf(await stored(screenshot, 'thumb'), title))[0]).toBeLessThan(200);

  const larger = await sampleImage({ width: 1440, height: 16_000 });
  expect(await sizeOf(await stored(larger))).toEqual([1080, 12_000]);
});

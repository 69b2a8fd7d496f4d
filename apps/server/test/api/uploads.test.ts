import { DAY, koreanDay, startOfDay } from '@moving-quotes/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadForm, type Api } from '../support/api';
import { sampleImage } from '../support/samples';
import { expectVerdict, serverForFile } from './setup';

const { make, clock } = await serverForFile();
const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const send = (owner: Api, bytes: Uint8Array, name?: string) =>
  owner.attempt('createUpload', { body: uploadForm(bytes, name) });

test('a photo with GPS tags opens upright, with no tags', async () => {
  const customer = await make.customer();
  const tagged = await canvas(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();

  const { url } = (await send(customer, tagged, '냉장고.jpg')).body;
  const stored = await sharp(
    (await customer.call('getUpload', { id: url.split('/').at(-1)! })) as Buffer,
  ).metadata();

  expect([stored.width, stored.height, stored.exif]).toEqual([40, 80, undefined]);
});

test('a file is judged by its content, and a refusal names the limit', async () => {
  const customer = await make.customer();
  const heic = Buffer.concat([
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    Buffer.alloc(200),
  ]);
  await expectVerdict(send(customer, heic, 'a.jpg'), '415 upload_format');
  await expectVerdict(
    send(customer, Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')),
    '415 upload_format',
  );
  await expectVerdict(send(customer, await canvas(9, 9).webp().toBuffer(), 'a.txt'), 'ok');

  expect(await send(customer, Buffer.alloc(15 * 1024 ** 2 + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('15 MB') },
  });
  const vast = await canvas(11_000, 10_001).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await send(customer, vast)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('110 megapixels') },
  });
});

test("nobody attaches another person's upload, and only operators read a partner's documents", async () => {
  const [owner, other, applicant] = [
    await make.customer(),
    await make.customer(),
    await make.applicant(),
  ];
  const body = make.requestBody({ photoUrls: [await make.upload(owner)] });
  expect((await other.attempt('createRequest', { body })).body.fields).toEqual({
    'photoUrls.0': 'upload_missing',
  });

  const id = applicant.profile.submission.documents[0]!.url.split('/').at(-1);
  await expectVerdict((await make.approvedPartner()).attempt('getUpload', { id }), '404 not_found');
  await expectVerdict((await make.operator()).attempt('getUpload', { id }), 'ok');
});

test('an account uploads 100 photos a day', async () => {
  clock.set(startOfDay(koreanDay(clock.now() + DAY)));
  const customer = await make.customer();
  const image = await sampleImage({ width: 8, height: 8 });
  await Promise.all(Array.from({ length: 100 }, () => make.upload(customer, image)));
  clock.advance(DAY - 1);
  await expectVerdict(send(customer, image), '429 too_many_uploads');
  clock.advance(1);
  await expectVerdict(send(customer, image), 'ok');
});

test('refused uploads count towards the day', async () => {
  const customer = await make.customer();
  await Promise.all(Array.from({ length: 100 }, () => send(customer, Buffer.from('no photo'))));
  await expectVerdict(send(customer, await sampleImage()), '429 too_many_uploads');
});

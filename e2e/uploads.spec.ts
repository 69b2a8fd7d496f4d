import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { samplePdf } from '../apps/server/test/support/sample-pdf';
import { button } from './flows/quote';
import {
  CERTIFICATE,
  DESKTOP,
  fillInBusiness,
  fillInService,
  next,
  PERMIT,
} from './flows/verification';
import { expect, test } from './support';

async function pickFile(control: Locator, mimeType: string, buffer: Buffer) {
  const [picker] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await picker.setFiles({ name: '서류', mimeType, buffer });
}

async function reachDocuments(page: Page) {
  await button(page, 'Apply for verification').click();
  await fillInBusiness(page, '새길이사');
  await next(page);
  await fillInService(page);
  await next(page);
}

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test('a refused PDF says why, and a long transparent screenshot stays readable', async ({
  openAs,
  make,
}) => {
  const mover = await make.newPartner();
  const page = await openAs(mover);
  await reachDocuments(page);

  await pickFile(
    button(page, `Upload: ${PERMIT}`),
    'application/pdf',
    await samplePdf({ pages: 6 }),
  );
  await expect(page.getByTestId('slot-transport_permit')).toContainText('at most 5 pages');
  await expect(button(page, `Retry ${PERMIT}`)).toBeHidden();

  const clear = sharp({
    create: { width: 1080, height: 12_000, channels: 4, background: '#0000' },
  });
  const reply = page.waitForResponse((response) => response.url().endsWith('/uploads'));
  await pickFile(button(page, `Upload: ${CERTIFICATE}`), 'image/png', await clear.png().toBuffer());
  const { url } = await (await reply).json();
  const stored = sharp((await mover.call('getUpload', { id: url.split('/').at(-1) })) as Buffer);
  expect(await stored.metadata()).toMatchObject({ width: 1080, height: 12_000 });
  expect((await stored.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('the viewer retries, scrolls a long PDF, zooms under the pointer and rotates', async ({
  openAs,
  make,
}) => {
  const page = await openAs(await make.newPartner(), '/', { ...DESKTOP, serviceWorkers: 'block' });
  await reachDocuments(page);
  await page.route('**/uploads/*', (route) => route.abort());
  await pickFile(
    button(page, `Upload: ${PERMIT}`),
    'application/pdf',
    await samplePdf({ pages: 5 }),
  );

  await test.step('the tile and the viewer load again after a failure', async () => {
    const reload = button(page, `Load ${PERMIT} again`);
    await reload.waitFor();
    await page.route('**/uploads/*?size=thumb', (route) => route.continue());
    await reload.click();
    await button(page, PERMIT).click();
    await button(page, 'Retry').waitFor();
    await page.unrouteAll();
    await button(page, 'Retry').click();
    await button(page, 'Rotate').waitFor();
  });

  const image = page.getByRole('dialog').getByRole('img', { name: PERMIT });
  await test.step('it opens at reading width, and scrolls to the next page', async () => {
    await expect.poll(async () => (await boxOf(image)).width).toBe(900);
    await page.mouse.move(400, 300);
    const top = (await boxOf(image)).y;
    await page.mouse.wheel(0, 1200);
    await expect.poll(async () => (await boxOf(image)).y).toBeCloseTo(top - 1200, 0);
  });

  await test.step('what lies under the pointer stays there, zooming in and out', async () => {
    async function underPointer() {
      const { x, y, width } = await boxOf(image);
      return [(400 - x) / width, (300 - y) / width].map((share) => expect.closeTo(share, 2));
    }
    const before = await underPointer();
    for (const width of [2250, 900]) {
      await page.mouse.click(400, 300);
      await expect.poll(async () => (await boxOf(image)).width).toBe(width);
      const { x, y } = await boxOf(image);
      expect([(400 - x) / width, (300 - y) / width]).toEqual(before);
    }
  });

  await button(page, 'Rotate').click();
  await expect.poll(async () => (await boxOf(image)).width).toBeGreaterThan(4000);
});

import { addDays, koreanDay } from '@moving-quotes/core';
import type { Page } from '@playwright/test';
import { seoul } from '../apps/server/test/geo/sample-entrances';
import { builders } from '../apps/server/test/support/builders';
import { entranceFolder } from '../apps/server/test/support/entrance-file';
import { BUNDLED_CLI, runCli } from '../apps/server/test/support/server-process';
import { button } from './flows/quote';
import { enterAddress, next, pickDay, searchAddress, startSmallMove } from './flows/request';
import {
  addresses,
  expect,
  expectAccessible,
  expectUnavailable,
  noWorker,
  openDevice,
  startBuiltServer,
  test,
} from './support';

const position = ({ lat, lon }: { lat: number; lon: number }) => ({
  latitude: lat,
  longitude: lon,
});
const results = (page: Page) => page.getByTestId('place');
const searchField = (page: Page) => page.getByRole('textbox', { name: 'Address' });
const field = (page: Page, end: string, name: string) =>
  page.getByTestId(end).getByRole('textbox', { name });

test.describe('without an import', () => {
  test('the step says how little is known, and the review gives a range', async ({
    make,
    openAs,
  }) => {
    const page = await openAs(await make.customer(), '/', noWorker);
    const origin = page.getByTestId('origin');
    await startSmallMove(page);

    await searchAddress(page, 'origin', '테헤란로 152');
    await expect(page.getByText('Which 시/군/구 is it in?')).toBeVisible();

    await page.context().setOffline(true);
    await searchField(page).fill('중구');
    await expect(page.getByText('Searching needs a connection')).toBeVisible();
    await page.context().setOffline(false);
    await expect(results(page).filter({ hasText: /서울|부산|대구/ })).toHaveCount(3);
    await searchField(page).fill('경기도 성남시 판교역로 235');
    await expect(page.getByText('Which district (구) is it in?')).toBeVisible();
    await expect(results(page)).toHaveText([/Use as typed/, /Use as typed/, /Use as typed/]);
    await expectAccessible(page);

    await test.step('a district alone is typed on from', async () => {
      await searchField(page).fill('강나');
      await results(page).filter({ hasText: '강남구' }).click();
      await expect(searchField(page)).toBeFocused();
      await page.keyboard.insertText('강남대로 396');
      await results(page).filter({ hasText: '서울특별시 강남구 강남대로 396' }).click();
      await expect(origin).toContainText('Placed by district only');
    });

    await test.step('a swipe on the outline changes nothing', async () => {
      await origin
        .getByRole('img', { name: /^Map of Gangnam-gu/ })
        .dragTo(button(page, 'Use my location'));
      await expect(origin).toContainText('강남대로 396');
    });

    await field(page, 'origin', 'Floor').fill('옥탑');
    await origin.getByRole('radio', { name: 'No', exact: true }).click();
    await expect(origin).toContainText('Which floor is the rooftop room on?');
    await field(page, 'origin', 'Floor').fill('지하 1층');
    await origin.getByRole('radio', { name: 'Can’t park' }).click();

    await enterAddress(page, 'destination', '서울시 강남구 강남대로396');
    await field(page, 'destination', 'Floor').fill('B1');
    await expect(page.getByRole('alert')).toContainText('must be different addresses');
    await expectUnavailable(button(page, 'Next'));

    await test.step('another address is asked about afresh', async () => {
      const destination = page.getByTestId('destination');
      await field(page, 'destination', 'Details').fill('1203호');
      await destination.getByRole('button', { name: /Tap to change/ }).click();
      await searchField(page).fill('서초구 강남대로 399');
      await results(page).filter({ hasText: '서초구' }).click();
      await expect(field(page, 'destination', 'Floor')).toHaveValue('');
      await expect(field(page, 'destination', 'Details')).toHaveValue('');
      await expect(destination.getByRole('radio', { checked: true })).toHaveCount(0);
      await field(page, 'destination', 'Floor').fill('0');
      await destination.getByRole('radio', { name: 'Yes' }).click();
      await expect(destination).toContainText('Enter a floor from B5 to 123, not 0.');
      await field(page, 'destination', 'Floor').fill('2');
    });
    await expectAccessible(page);

    await next(page);
    await pickDay(page, addDays(koreanDay(Date.now()), 7));
    await next(page);
    await button(page, 'Add Box').click();
    await next(page);
    await expect(page.getByText(/^0–18\skm/)).toBeVisible();
    await expect(page.getByText(/^B1 · .*park/)).toBeVisible();
  });

  test('"Use my location" follows the device, needs a street and never erases one', async ({
    make,
    openAs,
  }) => {
    const geolocation = position(addresses.haeundae);
    const page = await openAs(await make.customer(), '/', { permissions: [], geolocation });
    const origin = page.getByTestId('origin');
    await startSmallMove(page);

    await button(page, 'Use my location').click();
    await expect(origin).toContainText('Location access is off.');
    await page.context().grantPermissions(['geolocation']);
    await button(page, 'Use my location').click();
    await expect(origin).toContainText('부산광역시 해운대구');

    await page.context().setGeolocation(position(addresses.mapo));
    await button(page, 'Use my location').click();
    await expect(origin).toContainText('서울특별시 마포구');

    await field(page, 'origin', 'Floor').fill('3');
    await origin.getByRole('radio', { name: 'Yes' }).click();
    await enterAddress(page, 'destination', '강남구 테헤란로 152');
    await next(page);
    await expect(origin.getByRole('alert')).toHaveText('Add the street and building number.');

    await origin.getByRole('button', { name: /Add the street/ }).click();
    await expect(searchField(page)).toBeFocused();
    await page.keyboard.insertText('월드컵로 212');
    await results(page).filter({ hasText: '서울특별시 마포구 월드컵로 212' }).click();
    await expect(origin.getByRole('img', { name: /^Map with a pin/ })).toBeVisible();
    await expect(field(page, 'origin', 'Floor')).toHaveValue('3');

    await page.context().setGeolocation(geolocation);
    await button(page, 'Use my location').click();
    await expect(origin).toContainText('Your location is 부산광역시 해운대구.');
    await expect(origin).toContainText('월드컵로 212');
  });
});

test('with an import, the location and a building’s name each give a confirmed address', async ({
  browser,
}) => {
  const { folder, write, remove } = await entranceFolder();
  const env = { DATA_DIR: `${folder}/data` };
  await write('entrc_seoul.txt', seoul);
  expect(
    await runCli({ command: BUNDLED_CLI, args: ['addresses', 'import', folder], env }),
  ).toMatchObject({
    exitCode: 0,
  });
  const server = await startBuiltServer(env);
  const page = await openDevice(browser, server.url, await builders(server.url).customer(), {
    permissions: ['geolocation'],
    geolocation: position({ lat: 37.5863, lon: 126.9982 }),
  });
  await page.goto('/');
  await startSmallMove(page);

  await button(page, 'Use my location').click();
  await expect(page.getByTestId('origin')).toContainText('서울특별시 종로구 명륜4길 20-3');
  await enterAddress(page, 'destination', '강남예시타워 1203호');
  await expect(page.getByTestId('destination')).toContainText('테헤란로 152');
  await expect(field(page, 'destination', 'Details')).toHaveValue('1203호');
  await expect(page.getByText('Confirmed address')).toHaveCount(2);

  await page.context().close();
  await server.stop();
  await remove();
});

import type { Page, Route } from '@playwright/test';
import { button } from './flows/quote';
import {
  addPhoto,
  enterAddress,
  enterAddresses,
  next,
  pickDay,
  postedId,
  postMove,
  reachBelongings,
  reachReview,
  searchAddress,
  startSmallMove,
} from './flows/request';
import { addresses, expect, expectAccessible, test } from './support';

// 18:30 on 10 March in Korea, whatever the device's clock says.
test.use({ serverEnv: { DEMO_NOW: '2027-03-10T09:30:00Z' } });
const move = { day: '2027-03-17' };

/** Earlier screens stay in the page, hidden. */
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

/** Takes over the next submit. Open the page with `noWorker`: a service worker hides its calls. */
async function interceptSubmit(page: Page, handle: (route: Route) => unknown) {
  let isSpent = false;
  await page.route('/requests', (route) => {
    if (isSpent || route.request().method() !== 'POST') return route.fallback();
    isSpent = true;
    return handle(route);
  });
}
const noWorker = { serviceWorkers: 'block' } as const;

test('1. Empty start', async ({ make, openAs }) => {
  const page = await openAs(await make.customer());

  await expect(page.getByText('No moves yet')).toBeVisible();
  await expect(button(page, 'Start a move')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Start a move').click();
  await expect(heading(page, 'Move type')).toBeVisible();
  await expectAccessible(page);
});

test('2. Creating a request, in at most 18 taps', async ({ make, openAs }) => {
  const customer = await make.customer();
  const page = await openAs(customer);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  const id = await postMove(page, { ...move, photo: false });

  await expect(shown(page, /^Open$/)).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('48 h');
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(18);
  expect(await customer.call('getRequest', { id })).toMatchObject({
    moveType: 'small',
    origin: {
      region: '11680',
      label: '서울특별시 강남구 테헤란로 152',
      floor: 3,
      hasElevator: true,
    },
    destination: { region: '11440' },
    moveDate: move.day,
    timeSlot: 'am',
    items: [{ catalogId: 'bed' }, { catalogId: 'fridge' }, { catalogId: 'box' }],
  });

  await page.goBack();
  await expect(page.getByTestId('request-card')).toContainText('Open');
  await expect(page.getByText('Unfinished request')).toBeHidden();
});

test('3. Past date rejected', async ({ make, openAs }) => {
  const page = await openAs(await make.customer());
  await startSmallMove(page);
  await enterAddresses(page);

  for (const [day, reason] of [
    ['2027-03-09', 'must be tomorrow or later'],
    ['2027-03-11', 'Quotes for tomorrow closed at 18:00'],
  ] as const) {
    await pickDay(page, day);
    await expect(page.getByRole('alert')).toContainText(reason);
    await expect(button(page, 'Next')).toBeDisabled();
  }
  await expectAccessible(page);

  await pickDay(page, '2027-03-12');
  await expect(button(page, 'Next')).toBeEnabled();
  await page.goBack();
  await expect(heading(page, 'Addresses')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: /^Small/ })).toBeChecked();
});

test('4. Small-move limit', async ({ make, openAs }) => {
  const page = await openAs(await make.customer());
  await reachBelongings(page, move);

  await button(page, 'Add Box').click({ clickCount: 20 });
  await expect(button(page, 'Add one: Box')).toBeDisabled();
  await button(page, 'Add Chair').click({ clickCount: 5 });
  await expect(shown(page, /^25 items$/)).toBeVisible();
  await expect(button(page, 'Next')).toBeEnabled();
  await button(page, 'Note: Chair').click();
  await page.getByRole('textbox', { name: 'Note: Chair' }).fill('접이식 <b>의자</b>');
  await button(page, 'Add one: Chair').click();

  await expect(page.getByRole('alert')).toContainText('at most 25 items. Switch to Home.');
  await expect(button(page, 'Next')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Switch to Home').click();
  await next(page);
  await expect(heading(page, 'Review')).toBeVisible();
  for (const kept of [/^Home$/, '26 items', '접이식 <b>의자</b>', /approx\. [\d.]+\skm/])
    await expect(shown(page, kept)).toBeVisible();
  await expectAccessible(page);
});

test('a search asks for the district, offers every candidate, and refuses one address twice', async ({
  make,
  openAs,
}) => {
  const page = await openAs(await make.customer());
  await startSmallMove(page);

  await searchAddress(page, 'origin', '테헤란로 152');
  const field = page.getByRole('textbox', { name: 'Address' });
  await expect(page.getByText('Which 시/군/구 is it in?')).toBeVisible();
  await expect(field).toHaveValue('테헤란로 152');
  await field.fill('중구');
  await expect(page.getByTestId('place').filter({ hasText: /서울|부산|대구/ })).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Close').click();

  await enterAddress(page, 'origin', '강남구 테헤란로 152');
  await enterAddress(page, 'destination', '서울시 강남구 테헤란로152');
  await expect(page.getByRole('alert')).toContainText('must be different addresses');
  await expect(button(page, 'Next')).toBeDisabled();

  const floor = page.getByTestId('destination').getByRole('textbox', { name: 'Floor' });
  await floor.fill('0');
  await next(page);
  await expect(page.getByText('Enter a floor from B5 to 123, not 0.')).toBeVisible();
  await floor.fill('지하 1층');
  await next(page);
  await pickDay(page, move.day);
  await next(page);
  await button(page, 'Add Box').click();
  await next(page);
  await expect(shown(page, 'B1 · Elevator')).toBeVisible();
  await expect(shown(page, 'Same district')).toBeVisible();
});

test('a pin moved into another district takes the address along, and can be put back', async ({
  make,
  openAs,
}) => {
  const page = await openAs(await make.customer());
  await startSmallMove(page);
  await enterAddress(page, 'origin', '강남구 테헤란로 152');
  const mapAt = (address: RegExp) => page.getByRole('img', { name: address });

  await mapAt(/강남구 테헤란로 152$/).tap({ position: { x: 80, y: 140 } });
  await expect(mapAt(/서초구$/)).toBeVisible();

  await page.getByRole('button', { name: /^Back to / }).click();
  await expect(mapAt(/강남구 테헤란로 152$/)).toBeVisible();
});

test('"Use my location" explains a refusal, and fills the origin once allowed', async ({
  make,
  openAs,
}) => {
  const { lat: latitude, lon: longitude } = addresses.haeundae;
  const page = await openAs(await make.customer(), '/', {
    permissions: [],
    geolocation: { latitude, longitude },
  });
  await startSmallMove(page);

  await button(page, 'Use my location').click();
  await expect(page.getByText('Location access is off.')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Use my location').click();
  await expect(page.getByTestId('origin')).toContainText('부산광역시 해운대구');
});

test('a draft keeps its photo over a reload, and names one that the server has lost', async ({
  make,
  openAs,
}) => {
  const page = await openAs(await make.customer(), '/', noWorker);
  await reachBelongings(page, move);
  await button(page, 'Add Bed').click();
  await addPhoto(page);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('/uploads/');

  await page.reload();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await page.goto('/');
  await button(page, 'Continue').click();

  await page.context().setOffline(true);
  await expect(button(page, 'Request quotes')).toBeDisabled();
  await page.context().setOffline(false);

  await interceptSubmit(page, (route) => {
    const photoUrls = [`/uploads/${crypto.randomUUID()}`];
    return route.continue({ postData: { ...route.request().postDataJSON(), photoUrls } });
  });
  await button(page, 'Request quotes').click();
  await expect(heading(page, 'Belongings')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Photo 1 is no longer stored');
  await expect(button(page, 'Photo 1')).toBeHidden();
});

test('a submit that hangs offers a retry at 15 s, which makes no duplicate', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const page = await openAs(customer, '/', noWorker);
  await reachReview(page, move);

  // The server takes the request, but its answer never arrives.
  await interceptSubmit(page, (route) => route.fetch());
  await button(page, 'Request quotes').click();
  await expect(page.getByText('taking too long')).toBeVisible({ timeout: 30_000 });
  const { items: taken } = await customer.call('listRequests');
  await button(page, 'Retry').click();

  const id = await postedId(page);
  expect(taken).toMatchObject([{ id }]);
  expect((await customer.call('listRequests')).items).toHaveLength(1);
});

test('Home explains the cap, and a cancelled request can be posted again', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const earlier = await make.openRequest(customer, { wants: ['ladder_truck'] });
  await make.openRequest(customer);
  await make.openRequest(customer);
  const page = await openAs(customer);
  await expect(page.getByText('You can have at most 3 open requests.')).toBeVisible();
  await expect(button(page, 'Start a move')).toBeDisabled();

  await customer.call('cancelRequest', { id: earlier.id });
  await startSmallMove(page);
  await expect(heading(page, 'Addresses')).toBeVisible();
  await page.goto(`/customer/new?from=${earlier.id}`);
  await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
  await expect(page).toHaveURL('/customer/new');
  // The same link again carries on with that draft, and asks nothing.
  await page.goto(`/customer/new?from=${earlier.id}`);
  await expect(page).toHaveURL('/customer/new');
  for (const step of ['Move type', 'Addresses', 'Date', 'Belongings']) {
    await expect(heading(page, step)).toBeVisible();
    await next(page);
  }
  await button(page, 'Request quotes').click();

  const { origin, destination, moveDate, items, wants } = earlier;
  expect(await customer.call('getRequest', { id: await postedId(page) })).toMatchObject({
    status: 'open',
    origin,
    destination,
    moveDate,
    items,
    wants,
  });
});

import type { Page, Route } from '@playwright/test';
import { expectStored } from './flows/drafts';
import { button } from './flows/quote';
import {
  addPhoto,
  enterAddresses,
  next,
  pickDay,
  postedId,
  postMove,
  reachBelongings,
  startSmallMove,
} from './flows/request';
import {
  doubleTap,
  expect,
  expectAccessible,
  expectUnavailable,
  failNextWrite,
  loseNextReply,
  noWorker,
  onNextWrite,
  pickPhoto,
  test,
  type Builders,
} from './support';

// 18:30 on 10 March in Korea, whatever the device's clock says.
test.use({ serverEnv: { DEMO_NOW: '2027-03-10T09:30:00Z' } });
const move = { day: '2027-03-17' };

/** Earlier screens stay in the page, hidden. */
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

const interceptSubmit = (page: Page, handle: (route: Route) => Promise<unknown>) =>
  onNextWrite(page, '/requests', handle);

/** A customer whose one request was cancelled, and the link that opens it at Review to post again. */
async function readyToRepost(make: Builders) {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  await customer.call('cancelRequest', { id });
  return { customer, cancelled: { id }, link: `/customer/new?from=${id}` };
}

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
    await expectUnavailable(button(page, 'Next'));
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
  await expectUnavailable(button(page, 'Next'));

  await button(page, 'Switch to Home').click();
  await next(page);
  await expect(heading(page, 'Review')).toBeVisible();
  for (const kept of [/^Home$/, '26 items', '접이식 <b>의자</b>', /[\d.]+–[\d.]+\skm/])
    await expect(shown(page, kept)).toBeVisible();
  await expectAccessible(page);
});

test('a draft keeps its photo over a reload, and names one that the server has lost', async ({
  make,
  openAs,
}) => {
  const { customer, link } = await readyToRepost(make);
  const page = await openAs(customer, link, noWorker);
  await button(page, 'Edit: Belongings').click();
  await addPhoto(page);
  await expectStored(page, '/uploads/');

  await page.reload();
  await button(page, 'Photo 1').scrollIntoViewIfNeeded();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await page.goto('/');
  await button(page, 'Continue').click();

  await page.context().setOffline(true);
  await expectUnavailable(button(page, 'Request quotes'));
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
  const { customer, cancelled, link } = await readyToRepost(make);
  const page = await openAs(customer, link, noWorker);
  await expect(heading(page, 'Review')).toBeVisible();

  // The server takes the request, but its answer never arrives, nor any list that would tell.
  await page.route('/requests', (route) => route.abort());
  await interceptSubmit(page, (route) => route.fetch());
  await button(page, 'Request quotes').click();
  await expect(page.getByText('taking too long')).toBeVisible({ timeout: 30_000 });
  const { items: taken } = await customer.call('listRequests');
  await interceptSubmit(page, (route) => route.continue());
  await page.getByTestId('toast').getByRole('button', { name: 'Retry' }).click();

  const id = await postedId(page);
  expect(taken).toMatchObject([{ id }, cancelled]);
  expect((await customer.call('listRequests')).items).toMatchObject([{ id }, cancelled]);
});

test('a post whose reply was lost opens its request, and later changes become an edit of it', async ({
  make,
  openAs,
}) => {
  const { customer, cancelled, link } = await readyToRepost(make);
  const page = await openAs(customer, link, noWorker);
  await loseNextReply(page, '**/requests');
  await button(page, 'Request quotes').click();
  const first = await postedId(page);

  await customer.call('cancelRequest', { id: first });
  await page.goto(`/customer/new?from=${first}`);
  await expect(heading(page, 'Review')).toBeVisible();
  await page.route('/requests', (route) => route.abort());
  await loseNextReply(page, '**/requests');
  await button(page, 'Request quotes').click();
  await expect(page.getByTestId('toast')).toContainText('Could not reach the server');
  await button(page, 'Edit: Belongings').click();
  await button(page, 'Add Sofa').click();
  await next(page);
  await expect(button(page, 'Request quotes')).toBeEnabled();
  await page.route('/requests', (route) => route.continue());
  await button(page, 'Request quotes').click();

  await expect(page.getByTestId('toast')).toContainText('had already been posted');
  await button(page, 'Save changes').click();
  await postedId(page);
  expect((await customer.call('listRequests')).items).toMatchObject([
    { status: 'open', items: [{}, {}, {}, { catalogId: 'sofa' }] },
    { id: first },
    cancelled,
  ]);
});

test('the optional answers reach the request, and the note says what bidders will not see', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const page = await openAs(customer);
  await button(page, 'Start a move').click();
  await page.getByRole('radio', { name: /^Home/ }).click();
  await enterAddresses(page);
  await expect(page.getByRole('radio', { name: /Lucky day/ })).toHaveText(['16', '17', '26', '27']);
  await pickDay(page, move.day);
  await next(page);

  await expect(page.getByText('small things need not be counted')).toBeVisible();
  await page.getByRole('textbox', { name: /^Home size/ }).fill('24');
  await button(page, 'Add Bed').click();
  await page.getByRole('radio', { name: 'Queen' }).click();
  await page.getByRole('radio', { name: /반포장/ }).click();
  const note = '장롱 1155 2015, 테헤란로 152 1203호, 현관 #4821';
  await page.getByRole('textbox', { name: /^Anything else/ }).fill(note);
  await expect(page.getByTestId('hidden-details')).toContainText(
    '“테헤란로 152”, “1203호”, “#4821”',
  );
  await expect(page.getByTestId('hidden-details')).not.toContainText('1155');
  await expectAccessible(page);

  await doubleTap(button(page, 'Next'));
  await expect(button(page, 'Request quotes')).toBeEnabled();
  expect((await customer.call('listRequests')).items).toEqual([]);

  await button(page, 'Request quotes').click();
  expect(await customer.call('getRequest', { id: await postedId(page) })).toMatchObject({
    note,
    homeSizePyeong: 24,
    items: [{ catalogId: 'bed', size: 'queen' }],
    wants: ['packing', 'loading'],
  });
});

test('a photo that is uploading, or has failed, is still there after leaving the step', async ({
  make,
  openAs,
}) => {
  const { customer, link } = await readyToRepost(make);
  const page = await openAs(customer, link, noWorker);
  await button(page, 'Edit: Belongings').click();
  async function leaveAndReturn() {
    await button(page, 'Back').click();
    await expect(heading(page, 'Date')).toBeVisible();
    await next(page);
  }

  await failNextWrite(page, '**/uploads');
  await pickPhoto(button(page, 'Add a photo'));
  await expect(button(page, 'Retry Photo 1')).toBeVisible();
  await leaveAndReturn();
  const held = new Promise<Route>((hold) => void page.route('**/uploads', hold, { times: 1 }));
  await button(page, 'Retry Photo 1').click();
  await leaveAndReturn();
  await expect(page.getByRole('progressbar', { name: 'Uploading Photo 1' })).toBeVisible();
  await (await held).continue();

  await next(page);
  await expect(heading(page, 'Review')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d/ })).toHaveCount(1);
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
  await expectUnavailable(button(page, 'Start a move'));

  await customer.call('cancelRequest', { id: earlier.id });
  await startSmallMove(page);
  await expect(heading(page, 'Addresses')).toBeVisible();
  await expectStored(page, 'flexible');
  await page.goto(`/customer/new?from=${earlier.id}`);
  await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
  await expect(page).toHaveURL('/customer/new/review');
  await expectStored(page, 'repostOf');
  // The same link again carries on with that draft, and asks nothing.
  await page.goto(`/customer/new?from=${earlier.id}`);
  await expect(page).toHaveURL('/customer/new/review');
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

import { addDays, koreanDay } from '@moving-quotes/core';
import type { Page } from '@playwright/test';
import { expectStored } from './flows/drafts';
import { button, fillInQuote, included, noExtras, priceField, sendQuote } from './flows/quote';
import { pickDay } from './flows/request';
import {
  addresses,
  beforeNextWrite,
  expect,
  expectAccessible,
  failNextWrite,
  loseNextReply,
  noWorker,
  test,
} from './support';

const ownQuote = (page: Page) => page.getByTestId('own-quote');
const inDays = (days: number) => addDays(koreanDay(Date.now()), days);

test('5. Unverified partner blocked', async ({ make, openAs }) => {
  await make.openRequest(await make.customer());
  const page = await openAs(await make.applicant(), '/partner');
  await expect(page.getByTestId('request-card').first()).toBeVisible();

  await page.getByTestId('request-card').first().click();

  await expect(page.getByRole('heading', { name: 'Belongings' })).toBeVisible();
  await expect(page.getByText('Verification pending').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Write a quote')).toHaveCount(0);
  await expectAccessible(page);
});

test('7. Invalid price', async ({ make, openAs }) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer, { wants: ['ladder_truck'] });
  const page = await openAs(await make.approvedPartner(), `/partner/requests/${id}`);

  await fillInQuote(page, '250,050');

  await expect(page.getByText('Enter the price in whole hundreds.')).toBeVisible();
  await expect(included(page, 'Ladder truck')).toBeChecked();
  expect((await customer.call('listReceivedQuotes', { id })).items).toEqual([]);

  await priceField(page).fill('25');
  await button(page, 'Price (KRW): times ten thousand').click();
  await expect(priceField(page)).toHaveValue('25만');
  await expect(page.getByText('₩250,000 (25만 원)')).toBeVisible();
});

test('a partner edits a quote, withdraws it and finds it in My jobs', async ({ make, openAs }) => {
  const { id } = await make.openRequest(await make.customer());
  const page = await openAs(await make.approvedPartner());
  await sendQuote(page, id, '300000');
  await expect(page.getByText(addresses.gangnam.label)).toHaveCount(0);

  await button(page, 'Edit quote').click();
  await priceField(page).fill('28만');
  await button(page, 'Save changes').click();
  await expect(ownQuote(page)).toContainText('₩280,000');

  await button(page, 'Edit quote').click();
  await button(page, 'Withdraw quote').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw quote' }).click();
  await expect(ownQuote(page)).toContainText('Withdrawn');

  await page.goto('/partner/jobs');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByTestId(`job-${id}`)).toContainText('Withdrawn');
});

test('a quote on a request cancelled meanwhile is refused with the reason', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  const page = await openAs(
    await make.approvedPartner(),
    `/partner/requests/${id}/quote`,
    noWorker,
  );
  await noExtras(page).check();
  await priceField(page).fill('250000');

  await beforeNextWrite(page, '**/requests/*/quotes', () => customer.call('cancelRequest', { id }));
  await button(page, 'Submit quote').click();

  await expect(priceField(page)).toHaveCount(0);
  await expect(page.getByText('This request was cancelled.')).toBeVisible();
});

test('the feed says when an area is empty, and why a partner sees none', async ({
  make,
  openAs,
}) => {
  const islander = await make.approvedPartner({ regions: ['50'] });
  const page = await openAs(islander, '/partner');
  await expect(page.getByText('No requests in your area')).toBeVisible();

  const { profile } = await make.suspend(islander);
  await expect(page.getByText(profile.suspendReason!)).toBeVisible();

  const newcomer = await openAs(await make.newPartner(), '/partner');
  await expect(button(newcomer, 'Apply for verification')).toBeVisible();
  await expectAccessible(newcomer);
});

test('the form asks for crew, trucks and extra charges, and the next quote is a price and one tap', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const open = () => make.openRequest(customer);
  const [first, second, aside] = await Promise.all([open(), open(), open()]);
  const partner = await make.approvedPartner();
  const page = await openAs(partner, `/partner/requests/${first.id}/quote`);

  await priceField(page).fill('150000');
  await button(page, 'Submit quote').click();
  await expect(page.getByRole('alert')).toHaveText('Say whether extra charges may apply.');
  await page.getByRole('checkbox', { name: 'Stairs' }).click();
  await button(page, 'Add one: Crew').click();
  await page.getByRole('radio', { name: '2.5 t' }).click();
  await button(page, 'Submit quote').click();
  const stairs = page.getByRole('textbox', { name: 'Stairs (KRW)' });
  await expect(stairs).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await stairs.fill('2만');
  await expectStored(page, '2만');
  // Typing in another request's form takes nothing from this one.
  await page.goto(`/partner/requests/${aside.id}/quote`);
  await priceField(page).fill('77만');
  await expectStored(page, '77만');
  await page.goto(`/partner/requests/${first.id}/quote`);
  await button(page, 'Submit quote').click();
  await expect(ownQuote(page)).toContainText('₩20,000');

  await page.goto(`/partner/requests/${second.id}/quote`);
  await expect(priceField(page)).toBeFocused();
  await page.keyboard.insertText('180000');
  await button(page, 'Submit quote').click();
  await expect(ownQuote(page)).toContainText('₩180,000');

  const usual = {
    crew: 2,
    trucks: { type: '2.5t', count: 1 },
    extraCharges: [{ kind: 'stairs', priceKrw: 20_000 }],
  };
  expect((await partner.call('listJobs')).items).toMatchObject([
    { priceKrw: 180_000, ...usual },
    { priceKrw: 150_000, ...usual },
  ]);
});

test('a quote is what the form holds: after a failure, another device, an edit and a lost reply', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  const partner = await make.approvedPartner();
  const stored = async () => (await partner.call('getRequest', { id })).myQuote!;
  const page = await openAs(partner, `/partner/requests/${id}`, noWorker);

  await test.step('Retry sends the corrected price', async () => {
    await failNextWrite(page, '**/requests/*/quotes');
    await fillInQuote(page, '35,000');
    await expect(button(page, 'Retry')).toBeVisible();
    await priceField(page).fill('350,000');
    await button(page, 'Retry').click();
    await expect(ownQuote(page)).toContainText('₩350,000');
  });

  await test.step('a failed save is not taken for done because the saved copy looks the same', async () => {
    await button(page, 'Edit quote').click();
    await failNextWrite(page, '**/quotes/*');
    await button(page, 'Save changes').click();
    await button(page, 'Retry').click();
    await expect(page).toHaveURL(`/partner/requests/${id}`);
  });

  await test.step('a price from another device is told, and not undone', async () => {
    await button(page, 'Edit quote').click();
    await page.getByRole('textbox', { name: 'Note to the customer' }).fill('오전에 가요');
    await beforeNextWrite(page, '**/quotes/*', async () =>
      partner.call('updateQuote', { id: (await stored()).id, body: { priceKrw: 380_000 } }),
    );
    await button(page, 'Save changes').click();
    await expect(page.getByText('The customer now sees ₩380,000')).toBeInViewport();
    await expect(priceField(page)).toHaveValue('380,000');
    await button(page, 'Save changes').click();
    await expect(ownQuote(page)).toContainText('오전에 가요');
    expect(await stored()).toMatchObject({ priceKrw: 380_000 });
  });

  await test.step('a move that changes under the form must be looked at', async () => {
    await button(page, 'Edit quote').click();
    await priceField(page).fill('400000');
    await beforeNextWrite(page, '**/quotes/*', () =>
      customer.call('editRequest', { id, body: make.requestBody({ timeSlot: 'pm' }) }),
    );
    await button(page, 'Save changes').click();
    await button(page, 'See the changed move').click();
    await expect(page.getByRole('dialog').getByTestId('move-changes')).toContainText('Afternoon');
    expect(await stored()).toMatchObject({ priceKrw: 380_000, outdated: true });
    await button(page, 'Back to your quote').click();
  });

  await test.step('a lost reply ends as saved', async () => {
    await loseNextReply(page, '**/quotes/*');
    await button(page, 'Save changes').click();
    await expect(page.getByTestId('toast')).toContainText('Your quote was updated');
    await expect(ownQuote(page)).toContainText('₩400,000');
  });
});

test('a first quote and a withdrawal whose replies were lost are shown as done', async ({
  make,
  openAs,
}) => {
  const { id } = await make.openRequest(await make.customer());
  const page = await openAs(await make.approvedPartner(), `/partner/requests/${id}`, noWorker);

  await loseNextReply(page, '**/requests/*/quotes');
  await fillInQuote(page, '250000');
  await expect(page.getByTestId('toast')).toContainText('Your quote was sent');

  await button(page, 'Edit quote').click();
  await button(page, 'Withdraw quote').click();
  await loseNextReply(page, '**/quotes/*');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw quote' }).click();
  await expect(page).toHaveURL(new RegExp(`${id}$`));
  await expect(ownQuote(page)).toContainText('Withdrawn');
});

test('the feed shows floors, parking and a booked day, and filters', async ({ make, openAs }) => {
  // No other test moves anything here.
  const origin = {
    ...addresses.gangnam,
    label: '대전 서구 둔산로 100',
    lat: 36.3504,
    lon: 127.3845,
  };
  const partner = await make.approvedPartner({ regions: ['30'] });
  const customer = await make.customer();
  await make.matchedJob({ partner, request: { origin, moveDate: inDays(5) } });
  await make.openRequest(customer, {
    origin: { ...origin, floor: 4, hasElevator: false, truckAccess: 'no' },
    moveDate: inDays(5),
  });
  await make.quote(
    partner,
    await make.openRequest(customer, { origin, moveType: 'home', moveDate: inDays(20) }),
  );
  const page = await openAs(partner, '/partner');
  const cards = page.getByTestId('request-card');
  const filter = (name: string) => page.getByRole('checkbox', { name, exact: true }).click();
  await expect(cards).toHaveCount(2);
  await expectAccessible(page);

  await filter('Home');
  await expect(cards).toHaveText([/Home.*₩250,000/]);
  await expect(cards).not.toContainText('Booked that day');
  await filter('Unquoted');
  await expect(page.getByText('No requests match')).toBeVisible();
  await filter('Home');
  await expect(cards).toHaveText([/Small/]);
  await filter('Unquoted');
  await button(page, 'Date').click();
  await pickDay(page, inDays(20));
  await expect(cards).toHaveText([/Home/]);
  await page.getByRole('group', { name: 'Filters' }).getByRole('button').click();
  await page.getByRole('radio', { name: 'Next 7 days' }).click();
  await expect(cards).toHaveText([/Booked that day.*Floor 4 · No elevator · No truck parking/]);

  await cards.click();
  await button(page, 'Write a quote').click();
  await expect(priceField(page)).toBeVisible();
  await expect(page.getByText('You already have a job on').filter({ visible: true })).toBeVisible();
});

test('My jobs goes by day; completing early warns, and backing out takes a reason', async ({
  make,
  openAs,
}) => {
  const partner = await make.approvedPartner();
  const book = (days: number) => make.matchedJob({ partner, request: { moveDate: inDays(days) } });
  const [later, next, cancelled] = [await book(10), await book(4), await book(3)];
  await cancelled.customer.call('cancelRequest', { id: cancelled.request.id });
  const page = await openAs(partner, '/partner/jobs', noWorker);
  const card = ({ request }: typeof next) => page.getByTestId(`job-${request.id}`);
  const dialog = page.getByRole('dialog');

  await expect(card(cancelled)).toContainText('The customer cancelled this move.');
  const order = await page
    .getByTestId(/^job-/)
    .evaluateAll((cards) => cards.map((one) => one.getAttribute('data-testid')));
  expect(order).toEqual([next, later, cancelled].map(({ request }) => `job-${request.id}`));
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(3);
  await expectAccessible(page);

  await card(later).getByRole('button', { name: 'Mark completed' }).click();
  await expect(dialog).toContainText(
    /Gangnam-gu, Seoul → Mapo-gu, Seoul[^]*This move is not until/,
  );
  await loseNextReply(page, '**/complete');
  await dialog.getByRole('button', { name: 'Mark completed' }).click();
  await expect(card(later).getByText('Completed', { exact: true })).toBeVisible();
  await expect(dialog).toHaveCount(0);

  await card(next)
    .getByRole('button', { name: /^Matched/ })
    .click();
  await button(page, 'Back out').click();
  await dialog.getByRole('button', { name: 'Back out' }).click();
  await expect(dialog.getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
  await dialog.getByRole('textbox').fill('트럭이 고장 났어요.');
  await loseNextReply(page, '**/back-out');
  await dialog.getByRole('button', { name: 'Back out' }).click();
  await expect(ownQuote(page)).toContainText(/The mover backed out.*트럭이 고장 났어요/);
  await expect(dialog).toHaveCount(0);

  await button(page, 'Report a problem').click();
  await expect(page).toHaveURL(`/settings/inquiries?requestId=${next.request.id}`);
});

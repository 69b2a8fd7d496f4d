import { formatPhone, formatRegistrationNumber } from '@moving-quotes/core';
import {
  chooseQuote,
  compareQuotes,
  openProfile,
  quoteCard,
  quoteCards,
  requestStatus,
  startChoosing,
} from './flows/comparison';
import { button, sendQuote } from './flows/quote';
import {
  addresses,
  expect,
  expectAccessible,
  expectUnavailable,
  test,
  type Builders,
} from './support';

const CHEAP = '알뜰이사';
const THOROUGH = '꼼꼼익스프레스';

/** A request for a ladder truck, with a cheap quote that omits it and a dearer one that has it. */
async function twoQuotes(make: Builders) {
  const customer = await make.customer();
  const request = await make.openRequest(customer, { wants: ['ladder_truck'] });
  const [cheap, thorough] = await Promise.all([
    make.approvedPartner({ businessName: CHEAP, businessPhone: '02-123-4567' }),
    make.approvedPartner({ businessName: THOROUGH }),
  ]);
  const cheapQuote = await make.quote(cheap, request, { priceKrw: 250_000, note: '<b>hi</b>' });
  await make.quote(thorough, request, {
    priceKrw: 320_000,
    includes: ['ladder_truck'],
    extraCharges: [],
  });
  const path = `/customer/requests/${request.id}`;
  return { customer, request, cheap, thorough, cheapQuote, path };
}

test('6. Quote arrives', async ({ make, openAs }) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  const partnerPage = await openAs(await make.approvedPartner({ businessName: CHEAP }));
  const page = await openAs(customer, `/customer/requests/${id}`);
  await expect(requestStatus(page)).toContainText('Waiting for quotes');
  await expectAccessible(page);

  await sendQuote(partnerPage, id, 250_000);

  await expect(page.getByText('A new quote has arrived.')).toBeVisible();
  await expect(quoteCard(page, CHEAP)).toContainText('₩250,000');
  await expect(quoteCard(page, CHEAP)).toContainText('New');
  await expect(quoteCard(page, CHEAP)).toContainText('Verified');
});

test('8. Choosing a quote', async ({ make, openAs }) => {
  const { customer, request, cheap, thorough, path } = await twoQuotes(make);
  const phone = formatPhone(customer.user.phone!);
  const winner = await openAs(thorough, `/partner/requests/${request.id}`);
  await expect(winner.getByTestId('own-quote')).toContainText('Submitted');
  await expect(winner.getByText(phone)).toHaveCount(0);
  const page = await openAs(customer, path);

  const dialog = await startChoosing(page, THOROUGH);
  await expect(dialog).toContainText(formatRegistrationNumber(thorough.profile.bizRegNo));
  await expect(dialog).toContainText('₩320,000');
  await expect(dialog).toContainText('will now see your addresses and phone number');
  await expect(dialog).toContainText('Your contract is with the partner');
  await expectAccessible(page);
  await button(page, 'Choose').click();

  await expect(requestStatus(page)).toContainText('Matched');
  await expect(quoteCard(page, THOROUGH).getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(quoteCard(page, CHEAP)).toContainText('LostAnother quote was chosen.');
  await expectAccessible(page);
  await expect(winner.getByText(phone)).toBeVisible();
  expect((await cheap.call('getRequest', { id: request.id })).customer).toBeUndefined();
});

test('9. Calling a partner', async ({ make, openAs }) => {
  const { customer, path } = await twoQuotes(make);
  const page = await openAs(customer, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openProfile(page, CHEAP);
  await expect(page.getByText('Transport permit matches')).toBeVisible();
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Copy').click();
  await expect(page.getByText('The number was copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('02-123-4567');

  // The browser hands a `tel:` address to the system's dialer, which only its own protocol shows.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled = new Promise((resolve) =>
    browser.once('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
  );
  await button(page, 'Call').click();
  expect(await dialled).toBe('tel:021234567');
});

test('11. Offline behaviour', async ({ make, openAs }) => {
  const { customer, path } = await twoQuotes(make);
  const page = await openAs(customer, path);
  await expect(button(page, `Choose ${CHEAP}`)).toBeEnabled();
  await expect(button(page, 'Cancel request')).toBeEnabled();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(
    (name) => Object.values(localStorage).some((stored) => stored.includes(name)),
    CHEAP,
  );

  async function expectReadOnly() {
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expect(quoteCards(page)).toContainText(['₩250,000', '₩320,000']);
    await expectUnavailable(button(page, `Choose ${CHEAP}`));
    await expectUnavailable(button(page, 'Cancel request'));
  }

  await page.context().setOffline(true);
  await expectReadOnly();
  await page.reload();
  await expectReadOnly();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(button(page, `Choose ${CHEAP}`)).toBeEnabled();
});

test('quotes sort by price or rating, and a cheap one that omits a service is no best deal', async ({
  make,
  openAs,
}) => {
  const { customer, thorough, path } = await twoQuotes(make);
  const past = await make.completedJob({ partner: thorough });
  const body = { requestId: past.request.id, stars: 5, text: '정말 꼼꼼하게 옮겨 주셨어요.' };
  await past.customer.call('createReview', { body });
  const page = await openAs(customer, path);

  await expect(quoteCards(page)).toContainText([CHEAP, THOROUGH]);
  await expect(quoteCard(page, CHEAP)).toContainText('Not included: Ladder truck');
  await expect(quoteCard(page, CHEAP)).toContainText('Cheapest, but incomplete');
  await expect(quoteCard(page, CHEAP)).toContainText('Extra charges: Not stated');
  await expect(quoteCard(page, CHEAP)).toContainText('<b>hi</b>');
  await expect(quoteCard(page, THOROUGH)).toContainText('₩70,000 above the lowest');
  await expect(quoteCard(page, THOROUGH)).toContainText('Lowest all-in price');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'By rating' }).click();
  await expect(quoteCards(page)).toContainText(['5.0(1 review)', 'New']);

  const table = await compareQuotes(page);
  await expect(table.getByRole('columnheader')).toHaveText(['Partner', THOROUGH, CHEAP]);
});

test('the table keeps its names, prices, labels and Choose in view while it scrolls, and a quote is chosen from it', async ({
  make,
  openAs,
}) => {
  const { customer, request, path } = await twoQuotes(make);
  const last = '큰손이사';
  await make.quote(await make.approvedPartner(), request, { priceKrw: 400_000 });
  await make.quote(await make.approvedPartner({ businessName: last }), request, {
    priceKrw: 900_000,
  });
  const page = await openAs(customer, path, { viewport: { width: 360, height: 640 } });
  const table = await compareQuotes(page);
  const ladder = table.getByRole('row', { name: /^Ladder truck/ });
  await expect(ladder.getByRole('cell').nth(0)).toHaveAccessibleName('Not included');
  await expect(ladder.getByRole('cell').nth(1)).toHaveAccessibleName('Included');
  await expectAccessible(page);

  const disposal = table.getByRole('row', { name: /^Disposal/ });
  await expect(disposal).toHaveCount(0);
  await button(page, '7 services that no quote includes').click();
  await disposal.scrollIntoViewIfNeeded();
  await expect(table.getByRole('columnheader', { name: CHEAP })).toBeInViewport();
  await expect(table.getByText('₩400,000')).toBeInViewport({ ratio: 1 });
  await expect(button(page, `Choose ${CHEAP}`)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('1 more')).toBeVisible();
  await ladder.scrollIntoViewIfNeeded();

  const lastHeader = table.getByRole('columnheader', { name: last });
  await expect(lastHeader).not.toBeInViewport({ ratio: 0.9 });
  await lastHeader.scrollIntoViewIfNeeded();
  await expect(lastHeader).toBeInViewport({ ratio: 0.9 });
  await expect(ladder.getByRole('rowheader')).toBeInViewport({ ratio: 0.9 });

  await chooseQuote(page, last);
  await expect(quoteCards(page).first()).toContainText('₩900,000');
});

test('a price raised while the dialog is open is refused, and the new one shown', async ({
  make,
  openAs,
}) => {
  const { customer, request, cheap, cheapQuote, path } = await twoQuotes(make);
  const page = await openAs(customer, path);
  const dialog = await startChoosing(page, CHEAP);

  await cheap.call('updateQuote', { id: cheapQuote.id, body: { priceKrw: 290_000 } });
  await expect(quoteCards(page).first()).toContainText('₩290,000');
  await expect(dialog).not.toContainText('₩290,000');
  await button(page, 'Choose').click();

  await expect(dialog).toContainText('The price was ₩250,000.');
  await expect(dialog).toContainText('₩290,000');
  expect((await customer.call('getRequest', { id: request.id })).status).toBe('open');

  await button(page, 'Accept new terms').click();
  await expect(requestStatus(page)).toContainText('Matched');
  expect((await customer.call('getRequest', { id: request.id })).priceKrw).toBe(290_000);
});

test('a quote withdrawn while the dialog is open is refused with the reason', async ({
  make,
  openAs,
}) => {
  const { customer, cheap, cheapQuote, path } = await twoQuotes(make);
  const page = await openAs(customer, path);
  const dialog = await startChoosing(page, CHEAP);

  await cheap.call('updateQuote', { id: cheapQuote.id, body: { status: 'withdrawn' } });
  await expect(quoteCards(page)).toHaveCount(1);
  await button(page, 'Choose').click();

  await expect(page.getByText('This quote was withdrawn.')).toBeVisible();
  await expect(dialog).toHaveCount(0);
});

test('cancelling asks first, closes the quotes and offers to post again', async ({
  make,
  openAs,
}) => {
  const { customer, request, path } = await twoQuotes(make);
  const page = await openAs(customer, path);

  await button(page, 'Cancel request').click();
  await button(page, 'Keep it').click();
  expect((await customer.call('getRequest', { id: request.id })).status).toBe('open');

  await button(page, 'Cancel request').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();

  await expect(requestStatus(page)).toContainText('Cancelled');
  await expect(requestStatus(page)).toBeInViewport();
  await expect(quoteCard(page, CHEAP)).toContainText('The request was cancelled.');
  await expectAccessible(page);
  await button(page, 'Post again').click();
  await expect(button(page, 'Request quotes')).toBeEnabled();
});

test('the customer is told when no partner serves the move', async ({ make, openAs }) => {
  const customer = await make.customer();
  // Far from the regions of every other test's partners.
  const origin = {
    ...addresses.haeundae,
    label: '강원 춘천시 시청길 11',
    lat: 37.8813,
    lon: 127.73,
  };
  const { id } = await make.openRequest(customer, {
    origin,
    destination: { ...origin, floor: 30 },
  });
  const page = await openAs(customer, `/customer/requests/${id}`);

  await expect(requestStatus(page)).toContainText('No partner serves this move yet');
});

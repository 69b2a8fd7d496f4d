import {
  chooseQuote,
  compareQuotes,
  quoteCard,
  requestStatus,
  startChoosing,
} from './flows/comparison';
import { button } from './flows/quote';
import {
  doubleTap,
  expect,
  expectAccessible,
  failNextWrite,
  loseNextReply,
  noWorker,
  test,
  type Builders,
} from './support';

type Terms = Parameters<Builders['quote']>[2];

const NAMES = ['가람이사', '나래이사', '다온이사'] as const;
const [A, B, C] = NAMES;

/** A request for loading, with a quote on each of these terms, from A, B and C in turn. */
async function quoted(make: Builders, ...terms: Terms[]) {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer, { wants: ['loading'] });
  const bids = [];
  for (const [index, each] of terms.entries()) {
    const partner = await make.approvedPartner({ businessName: NAMES[index] });
    const quote = await make.quote(
      partner,
      { id },
      { includes: ['loading'], extraCharges: [], ...each },
    );
    bids.push((body: object) => partner.call('updateQuote', { id: quote.id, body }));
  }
  const current = () => customer.call('getRequest', { id });
  return { customer, id, bids, current, path: `/customer/requests/${id}` };
}

test('the card, the table and the confirmation each show why the cheap quote is not the best', async ({
  make,
  openAs,
}) => {
  const note = 'One driver, you must help, 20,000 a floor extra';
  const trucks = { type: '1t', count: 1 } as const;
  const { customer, path } = await quoted(
    make,
    {
      priceKrw: 150_000,
      crew: 1,
      trucks,
      note,
      extraCharges: [{ kind: 'stairs', priceKrw: 20_000 }],
    },
    { priceKrw: 260_000, crew: 2, trucks, note: 'Blankets and floor guards are included.' },
    { priceKrw: 280_000, extraCharges: undefined },
  );
  const page = await openAs(customer, path);

  await expect(quoteCard(page, A)).toContainText('Cheapest, but may cost more');
  await expect(quoteCard(page, A)).toContainText(/Extra charges: Stairs.*₩20,000/);
  await expect(quoteCard(page, A)).toContainText(note);
  await expect(quoteCard(page, B)).toContainText('No extra charges');
  await expect(quoteCard(page, B)).toContainText('Lowest all-in price');
  await expect(quoteCard(page, C)).toContainText('Extra charges: Not stated');
  await expect(page.getByText('Lowest all-in price')).toHaveCount(1);
  for (const price of ['₩150,000', '₩260,000', '₩280,000'])
    await expect(page.getByText(price, { exact: true })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  const table = await compareQuotes(page);
  const cells = (name: RegExp) => table.getByRole('row', { name }).getByRole('cell');
  await expect(cells(/^Price/)).toContainText(['may cost more', 'Lowest all-in price', 'above']);
  await expect(cells(/^Extra charges/)).toContainText([
    '₩20,000',
    'No extra charges',
    'Not stated',
  ]);
  await expect(cells(/^Crew/)).toHaveText(['1 person', '2 people', 'Not stated']);
  await expect(cells(/^Trucks/)).toContainText(['1 t truck', '1 t truck', 'Not stated']);
  await expect(cells(/^Partner’s note/).first()).toHaveText(note);

  const dialog = await startChoosing(page, A);
  await expect(dialog.getByText('You may pay more on moving day')).toBeInViewport();
  await expect(dialog).toContainText(`${B} covers everything for ₩260,000`);
  await expect(dialog).toContainText(note);
  await expectAccessible(page);

  await button(page, 'Choose').click();
  await expect(requestStatus(page)).toContainText('Matched');
  await expect(quoteCard(page, A)).toContainText(/Stairs.*₩20,000.*1 person.*1 t truck/);
  await expect(quoteCard(page, A)).toContainText(note);
});

test('after an edit one mover confirms, one reprices, and the third cannot be chosen', async ({
  make,
  openAs,
}) => {
  const { customer, id, bids, current, path } = await quoted(
    make,
    { priceKrw: 200_000 },
    { priceKrw: 220_000 },
    { priceKrw: 180_000 },
  );
  const page = await openAs(customer, path);
  await expect(button(page, 'Edit request')).toBeEnabled();

  const items = [{ catalogId: 'bed', qty: 1, size: 'queen' } as const];
  const body = make.requestBody({ wants: ['loading'], items, note: '현관이 좁아요.' });
  const { revision: requestRevision } = await customer.call('editRequest', { id, body });
  await expect(requestStatus(page)).toContainText('Partners are checking your changes');
  await expect(page.getByRole('button', { name: /^Choose/ })).toHaveCount(0);
  await expect(page.getByText('Bed · Queen')).toBeVisible();
  await expect(page.getByText('현관이 좁아요.')).toBeVisible();

  await bids[0]!({ requestRevision });
  await bids[1]!({ requestRevision, priceKrw: 240_000 });
  await expect(quoteCard(page, A)).toContainText('Lowest all-in price');
  await expect(quoteCard(page, B)).toContainText('₩240,000');
  await expect(quoteCard(page, C)).toContainText(/₩180,000.*Sent before your edit/);
  await expect(button(page, `Choose ${C}`)).toHaveCount(0);
  await expectAccessible(page);

  const table = await compareQuotes(page);
  await expect(table.getByRole('row', { name: /^Your choice/ }).getByRole('cell')).toHaveText([
    'Waiting for the partner',
    'Choose',
    'Choose',
  ]);
  await chooseQuote(page, B);
  expect((await current()).priceKrw).toBe(240_000);
});

test('a double tap books no price that was raised meanwhile, and the change is in view', async ({
  make,
  openAs,
}) => {
  const note = Array.from({ length: 10 }, (_, line) => `안내 ${line + 1}`).join('\n');
  const { customer, bids, current, path } = await quoted(make, {
    priceKrw: 250_000,
    note,
    includes: ['loading', 'packing'],
  });
  const page = await openAs(customer, path, { viewport: { width: 360, height: 640 } });
  const dialog = await startChoosing(page, A);
  await dialog.getByText('Your contract is with').scrollIntoViewIfNeeded();

  await bids[0]!({ priceKrw: 450_000, includes: ['loading'] });
  await expect(quoteCard(page, A)).toContainText('₩450,000');
  await doubleTap(button(page, 'Choose'));

  await expect(button(page, 'Accept new terms')).toBeEnabled();
  expect((await current()).status).toBe('open');
  const warning = dialog.getByRole('alert');
  await expect(warning).toContainText('The price was ₩250,000.');
  await expect(warning).toContainText('Packing, Loading → Loading');
  await expect(warning).toBeInViewport({ ratio: 1 });
  await expect(dialog.getByText('₩450,000')).toBeInViewport({ ratio: 1 });
});

test('on a small phone, many changes leave the terms and the buttons in reach, until another device books', async ({
  make,
  openAs,
}) => {
  const { customer, id, bids, path } = await quoted(make, { priceKrw: 250_000, crew: 3 });
  const page = await openAs(customer, path, { viewport: { width: 320, height: 568 } });
  const dialog = await startChoosing(page, A);

  const { id: quoteId, revision } = await bids[0]!({
    priceKrw: 450_000,
    crew: 1,
    trucks: { type: '1t', count: 2 },
    includes: ['packing', 'unpacking', 'furniture_assembly'],
    extraCharges: [{ kind: 'stairs', priceKrw: 20_000 }, { kind: 'waiting' }],
  });
  await button(page, 'Choose').click();

  await expect(dialog.getByText('₩450,000')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Accept new terms')).toBeInViewport({ ratio: 1 });
  const lastLine = dialog.getByText('Your contract is with');
  await lastLine.scrollIntoViewIfNeeded();
  await expect(lastLine).toBeInViewport({ ratio: 0.9 });

  await customer.call('chooseQuote', { id, body: { quoteId, revision } });
  await expect(requestStatus(page)).toContainText('Matched');
  await expect(dialog).toHaveCount(0);
});

test('a failed choice leaves no Retry behind, and a lost reply still ends booked', async ({
  make,
  openAs,
}) => {
  const { customer, current, path } = await quoted(
    make,
    { priceKrw: 200_000 },
    { priceKrw: 220_000 },
  );
  const page = await openAs(customer, path, noWorker);

  const dialog = await startChoosing(page, A);
  await failNextWrite(page, '**/choose');
  await button(page, 'Choose').click();
  await expect(dialog.getByRole('button', { name: 'Retry' })).toBeVisible();
  await button(page, 'Cancel').click();
  await startChoosing(page, B);
  expect(await button(page, 'Retry').count()).toBe(0);

  await failNextWrite(page, '**/choose');
  await button(page, 'Choose').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await loseNextReply(page, '**/choose');
  await button(page, 'Retry').click();

  await expect(requestStatus(page)).toContainText('Matched');
  await expect(dialog).toHaveCount(0);
  expect((await current()).priceKrw).toBe(220_000);
});

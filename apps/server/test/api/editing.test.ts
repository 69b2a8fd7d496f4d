import { addDays, HOUR, koreanDay, limits } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import type { Actor, RequestBody } from '../support/builders';
import { addresses } from '../support/samples';
import { expectVerdict, serverForFile } from './setup';

const { make, clock } = await serverForFile();
const partner = await make.approvedPartner();
const kindsIn = async (actor: Actor, id: string) =>
  (await actor.call('listNotices')).items.flatMap(({ kind, requestId }) =>
    requestId === id ? kind : [],
  );

async function quotedRequest(changes?: Partial<RequestBody>) {
  const customer = await make.customer();
  const request = await make.openRequest(customer, changes);
  const { id } = request;
  const quote = await make.quote(partner, request);
  const edit = (edits?: Partial<RequestBody> & { revision?: number }) =>
    customer.attempt('editRequest', { id, body: make.requestBody({ ...changes, ...edits }) });
  const change = (body: object) => partner.attempt('updateQuote', { id: quote.id, body });
  return { customer, request, id, quote, edit, change };
}

test('the new facts of a request and a quote come back as given, or as null', async () => {
  const stated = {
    note: '오전에 와 주세요',
    homeSizePyeong: 24,
    items: [{ catalogId: 'bed' as const, qty: 1, size: 'queen' as const }],
  };
  const { customer, id } = await quotedRequest({
    ...stated,
    origin: { ...addresses.gangnam, truckAccess: 'no' },
  });
  expect(await partner.call('getRequest', { id })).toMatchObject({
    ...stated,
    origin: { truckAccess: 'no' },
    destination: { truckAccess: null },
    myQuote: { crew: null, trucks: null, extraCharges: null, outdated: false },
  });

  const terms = { crew: 2, trucks: { type: '1t' as const, count: 1 }, extraCharges: [] };
  await make.quote(await make.approvedPartner(), { id }, { ...terms, priceKrw: 100_000 });
  expect((await customer.call('listReceivedQuotes', { id })).items[0]).toMatchObject(terms);
  const items = [{ catalogId: 'desk' as const, qty: 1, size: 'queen' as const }];
  await expectVerdict(
    customer.attempt('createRequest', { body: make.requestBody({ items }) }),
    '400 size_unknown',
  );
});

test('an edit outdates a quote until its partner, told what changed, confirms it', async () => {
  const { customer, request, id, quote, edit, change } = await quotedRequest();
  const choose = (revision: number) =>
    customer.attempt('chooseQuote', { id, body: { quoteId: quote.id, revision } });
  await edit({ timeSlot: 'pm' });
  expect(
    (await edit({ timeSlot: 'pm', items: [{ catalogId: 'piano', qty: 1 }] })).body,
  ).toMatchObject({ revision: 3, quoteCount: 1, priceKrw: null });
  await expectVerdict(choose(1), '409 quote_outdated');
  expect(await kindsIn(partner, id)).toEqual(['requestEdited', 'requestEdited', 'newRequest']);
  expect(await partner.call('getRequest', { id })).toMatchObject({
    actions: ['editQuote', 'confirmQuote', 'withdrawQuote'],
    changesSinceQuote: {
      fields: ['timeSlot', 'items'],
      items: request.items.map(({ catalogId, qty }) => ({ catalogId, qty })),
    },
  });

  expect((await change({ note: '메모만 바꿔요' })).body.outdated).toBe(true);
  await expectVerdict(change({ requestRevision: 2 }), '409 request_changed');
  const { body: confirmed } = await change({ requestRevision: 3 });
  expect(confirmed).toMatchObject({ outdated: false, priceKrw: quote.priceKrw });
  expect((await kindsIn(customer, id))[0]).toBe('quoteConfirmed');
  await expectVerdict(choose(confirmed.revision), 'ok');
  await expectVerdict(edit({ timeSlot: 'am' }), '409 request_matched');
});

test('a new price brings a quote up to date, and a quote on a stale revision is refused', async () => {
  const { id, edit, change } = await quotedRequest();
  await edit({ timeSlot: 'pm' });
  expect((await change({ priceKrw: 300_000 })).body.outdated).toBe(false);
  const body = { priceKrw: 200_000, requestRevision: 1 };
  await expectVerdict(
    (await make.approvedPartner()).attempt('submitQuote', { id, body }),
    '409 request_changed',
  );
  await expectVerdict(edit({ timeSlot: 'flexible', revision: 1 }), '409 request_changed');
});

test('a partner cannot confirm a move that has left their regions', async () => {
  const { id, edit, change } = await quotedRequest();
  await edit({ origin: addresses.haeundae, destination: addresses.bundang });
  expect((await partner.call('getRequest', { id })).actions).toEqual(['withdrawQuote']);
  await expectVerdict(change({ requestRevision: 2 }), '409 move_not_served');
});

test('an edit that changes nothing raises no revision and tells nobody', async () => {
  const { customer, id, edit, change } = await quotedRequest({ wants: ['packing', 'loading'] });
  expect((await edit({ wants: ['loading', 'packing'], note: ' ' })).body.revision).toBe(1);
  expect((await change({ priceKrw: 250_000, note: '', requestRevision: 1 })).body.revision).toBe(1);
  expect([await kindsIn(partner, id), await kindsIn(customer, id)]).toEqual([
    ['newRequest'],
    ['newQuote'],
  ]);
});

test('a quote that another device has saved is not overwritten', async () => {
  const { change } = await quotedRequest();
  await change({ priceKrw: 380_000, revision: 1 });
  await expectVerdict(
    change({ priceKrw: 250_000, note: '메모', revision: 1 }),
    '409 quote_edited_elsewhere',
  );
});

test('an edit never extends the 48 hours, and a sooner date shortens them', async () => {
  const { request, edit } = await quotedRequest();
  clock.advance(HOUR);
  const today = koreanDay(clock.now());
  expect((await edit({ moveDate: addDays(today, 1) })).body.quoteDeadline).toBe(
    `${today}T09:00:00.000Z`,
  );
  expect((await edit({ moveDate: addDays(today, 30) })).body.quoteDeadline).toBe(
    request.quoteDeadline,
  );
  await expectVerdict(edit({ moveDate: today }), '400 date_too_soon');
});

test('requests and edits have daily limits, which a withdrawal is free of', async () => {
  const customer = await make.customer();
  for (let count = 0; count < limits.requestsPerDay; count++)
    await customer.call(
      'cancelRequest',
      await make.openRequest(customer).then(({ id }) => ({ id })),
    );
  const post = () => customer.attempt('createRequest', { body: make.requestBody() });
  await expectVerdict(post(), '429 too_many_requests');
  clock.advance(24 * HOUR);
  const { body: request } = await post();

  const editor = await make.approvedPartner();
  const { id } = await make.quote(editor, request);
  for (let count = 0; count < limits.editsPerDay; count++)
    await editor.call('updateQuote', { id, body: { note: `${count}` } });
  await expectVerdict(
    editor.attempt('updateQuote', { id, body: { note: '' } }),
    '429 too_many_edits',
  );
  await expectVerdict(editor.attempt('updateQuote', { id, body: { status: 'withdrawn' } }), 'ok');
});

import {
  addDays,
  koreanDay,
  limits,
  moveRequestSchema,
  type CallOf,
  type endpoints,
} from '@moving-quotes/core';
import { expect, test } from 'vitest';
import type { Actor, RequestBody } from '../support/builders';
import { addresses } from '../support/samples';
import { serverForFile } from './setup';

const { make, clock } = await serverForFile();
const day = (ahead: number) => addDays(koreanDay(clock.now()), ahead);
const inBusan = {
  origin: addresses.haeundae,
  destination: { ...addresses.haeundae, detail: '1호' },
};
const post = async (changes: Partial<RequestBody>) =>
  make.openRequest(await make.customer(), changes);
const feedOf = async (partner: Actor, query?: CallOf<typeof endpoints.listRequests>['query']) =>
  (await partner.call('listRequests', { query })).items;

test('filters narrow the feed by date, by type and to requests not yet quoted', async () => {
  const partner = await make.approvedPartner({ regions: ['26'] });
  const soon = await post({ ...inBusan, moveDate: day(5) });
  const later = await post({ ...inBusan, moveDate: day(9), moveType: 'home' });
  const idsFor = async (query: Parameters<typeof feedOf>[1]) =>
    (await feedOf(partner, query)).map(({ id }) => id);
  const quote = await make.quote(partner, soon);

  expect(await idsFor({ dateTo: day(5) })).toEqual([soon.id]);
  expect(await idsFor({ dateFrom: day(9), dateTo: day(9) })).toEqual([later.id]);
  expect(await idsFor({ moveType: 'home' })).toEqual([later.id]);
  expect(await idsFor({ hideQuoted: 'true' })).toEqual([later.id]);
  await partner.call('updateQuote', { id: quote.id, body: { status: 'withdrawn' } });
  expect(await idsFor({ hideQuoted: 'true' })).toEqual([soon.id, later.id]);
});

test('a reused listing follows edits, counts and the access of each reader', async () => {
  const customer = await make.customer();
  const [approved, pending] = [await make.approvedPartner(), await make.applicant()];
  const { id } = await make.openRequest(customer, { note: '010-1234-5678로 연락 주세요' });
  async function expectFeedsToMatchDetail(note: unknown) {
    for (const [partner, expected] of [
      [approved, note],
      [pending, null],
    ] as const) {
      const listed = (await feedOf(partner)).find((request) => request.id === id);
      const { changesSinceQuote, ...detail } = await partner.call('getRequest', { id });
      expect(listed).toEqual(moveRequestSchema.parse(detail));
      expect(listed?.note).toEqual(expected);
    }
  }
  await expectFeedsToMatchDetail(expect.not.stringContaining('1234'));
  await make.quote(approved, { id });
  await expectFeedsToMatchDetail(expect.stringContaining('연락 주세요'));
  await customer.call('editRequest', { id, body: make.requestBody({ note: '"바뀐" 메모\\' }) });
  await expectFeedsToMatchDetail('"바뀐" 메모\\');
});

test('every request on a page reads as its own detail does', async () => {
  const [partner, rival] = [await make.approvedPartner(), await make.approvedPartner()];
  await make.matchedJob({ partner, request: { moveDate: day(12) } });
  await make.quote(partner, await post({}));
  await make.quote(rival, await post({}));
  await Promise.all([post({}), post({ moveDate: day(12) }), post({ origin: addresses.haeundae })]);
  const feed = await feedOf(partner);
  expect(feed.length).toBeGreaterThan(4);
  expect(feed).toEqual(await Promise.all(feed.map(({ id }) => partner.call('getRequest', { id }))));
});

test('the feed is in the order of its matchScore', async () => {
  await post({ origin: addresses.haeundae });
  await post({});
  const scores = (await feedOf(await make.approvedPartner())).map(({ matchScore }) => matchScore!);
  expect(new Set(scores).size).toBe(2);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
});

test('a partner is warned of a booking on the same day, and lists jobs by the next one first', async () => {
  const partner = await make.approvedPartner();
  const days = Array.from({ length: limits.pageSize + 2 }, (_, index) => day(40 - index));
  for (const moveDate of days) await make.matchedJob({ partner, request: { moveDate } });
  const [busy, free] = [await post({ moveDate: day(40) }), await post({ moveDate: day(41) })];
  expect(await feedOf(partner, { dateFrom: day(40) })).toMatchObject([
    { id: busy.id, bookedThatDay: true },
    { id: free.id, bookedThatDay: false },
  ]);

  const query = { group: 'matched', sort: 'soonest' } as const;
  const first = await partner.call('listJobs', { query });
  const second = await partner.call('listJobs', { query: { ...query, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ request }) => request.moveDate)).toEqual(
    days.toReversed(),
  );
  expect(first.items[0]?.request.bookedThatDay).toBe(false);

  for (const { request } of first.items.slice(0, 2))
    await partner.call('completeRequest', { id: request.id });
  const { nextCursor } = await partner.call('listJobs', { query: { sort: 'soonest' } });
  const ended = await partner.call('listJobs', { query: { sort: 'soonest', cursor: nextCursor! } });
  expect(ended.items.map(({ request }) => request.moveDate)).toEqual(days.slice(-2));
});

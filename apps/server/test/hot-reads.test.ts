import { limits, MINUTE, regionFit, type MoveRequest } from '@moving-quotes/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findCaller } from '../src/services/accounts/sessions';
import { listReceivedQuotes } from '../src/services/quotes/received';
import type { Actor } from './support/builders';
import { startClockedServer, type ClockedServer } from './support/clocked-server';
import { addresses } from './support/samples';

describe.each([
  ['PostgreSQL', {}],
  ['the embedded database', { DATABASE_URL: '' }],
])('on %s', (_, env) => {
  let server: ClockedServer;
  const posted: MoveRequest[] = [];

  beforeAll(async () => {
    server = await startClockedServer(env);
    const { make, clock } = server;
    const places = Object.values(addresses);
    // Every pair of districts three times over; the three share one deadline.
    for (const origin of places) {
      for (const place of places) {
        const owner = await make.customer();
        const destination = { ...place, detail: '101호' };
        for (let copy = 0; copy < limits.openRequests; copy++)
          posted.push(await make.openRequest(owner, { origin, destination }));
        clock.advance(MINUTE + 1);
      }
    }
  });
  afterAll(() => server.close());

  async function wholeFeed(partner: Actor, cursor?: string): Promise<MoveRequest[]> {
    const { items, nextCursor } = await partner.call('listRequests', { query: { cursor } });
    return nextCursor ? [...items, ...(await wholeFeed(partner, nextCursor))] : items;
  }

  test.each([
    [['11680']],
    [['11']],
    [['11680', '11440', '26350']],
    [['11', '41135']],
    [['11', '11680', '26', '41']],
  ])('the feed for %j holds each match once, by fit and then deadline', async (regions) => {
    const partner = await server.make.approvedPartner({ regions });
    const fit = ({ origin, destination }: MoveRequest) =>
      regionFit(regions, { originRegion: origin.region, destinationRegion: destination.region });
    const expected = posted.filter(fit).sort((a, b) => fit(b) - fit(a));
    const brief = ({ id, quoteDeadline }: MoveRequest) => ({ id, quoteDeadline });

    const feed = await wholeFeed(partner);
    const ours = feed.filter(({ id }) => posted.some((request) => request.id === id));
    expect(ours.map(brief)).toEqual(expected.map(brief));
  });

  test('the partner search finds any part of a name, but not its letters in another order', async () => {
    const { id } = await server.make.applicant({ businessName: '꿈틀 ＭＯＶＥ 이사' });
    const operator = await server.make.operator();
    const search = async (q: string) =>
      (await operator.call('listPartners', { query: { q } })).items.map(({ userId }) => userId);

    for (const q of ['꿈', '꿈틀'.normalize('NFD'), '틀 Move'])
      expect(await search(q)).toEqual([id]);
    expect(await search('틀꿈')).toEqual([]);
  });

  test('lookups that share a statement each get their own rows', async () => {
    const { make, context } = server;
    const [owner, stranger] = [await make.customer(), await make.customer()];
    const [quoted, unquoted] = [await make.openRequest(owner), await make.openRequest(stranger)];
    const quote = await make.quote(await make.approvedPartner(), quoted);

    const callers = await Promise.all(
      [owner.token, 'unknown', stranger.token].map((token) => findCaller(context, token)),
    );
    expect(callers.map((caller) => caller?.id)).toEqual([owner.id, undefined, stranger.id]);

    const lists = await Promise.allSettled([
      listReceivedQuotes(context, owner.id, quoted.id, 'price'),
      listReceivedQuotes(context, stranger.id, quoted.id, 'price'),
      listReceivedQuotes(context, stranger.id, unquoted.id, 'price'),
    ]);
    expect(lists).toMatchObject([
      { value: [quote] },
      { reason: { code: 'not_found' } },
      { value: [] },
    ]);
  });
});

import { expect, test } from 'vitest';
import { appraise, type ExtraCharge, type Service } from '../src';

const offer = (priceKrw: number, ...includes: Service[]) => ({
  priceKrw,
  includes,
  extraCharges: [] as ExtraCharge[] | null,
  outdated: false,
});

function bestDeals(quotes: ReturnType<typeof offer>[], wants: Service[]) {
  return quotes.map((quote) => appraise(quote, quotes, wants).isBestDeal);
}

test('the best deal is the cheapest quote that covers every wanted service', () => {
  const quotes = [offer(250_000), offer(290_000, 'ladder_truck'), offer(320_000, 'ladder_truck')];
  expect(quotes.map((quote) => appraise(quote, quotes, ['ladder_truck']))).toEqual([
    { gap: 0, missing: ['ladder_truck'], isBestDeal: false },
    { gap: 40_000, missing: [], isBestDeal: true },
    { gap: 70_000, missing: [], isBestDeal: false },
  ]);
});

test('equal prices are both the best deal', () => {
  expect(bestDeals([offer(250_000), offer(250_000)], [])).toEqual([true, true]);
});

test('there is no best deal among incomplete quotes, nor in a lone one', () => {
  expect(bestDeals([offer(250_000), offer(290_000)], ['packing'])).toEqual([false, false]);
  expect(bestDeals([offer(250_000)], [])).toEqual([false]);
});

test.each([
  ['may add a charge', { extraCharges: [{ kind: 'stairs' as const }] }],
  ['does not say', { extraCharges: null }],
  ['is outdated', { outdated: true }],
])('a cheaper quote that %s is not the best deal', (_, flaw) => {
  expect(bestDeals([{ ...offer(150_000), ...flaw }, offer(260_000)], [])).toEqual([false, true]);
});

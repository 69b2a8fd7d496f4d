import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  catalogIds,
  DAY,
  gapToLowest,
  HOUR,
  isServiceOpen,
  koreanDay,
  loadProblem,
  matchScore,
  missingServices,
  moveDateProblem,
  nextState,
  quoteDeadline,
  quoteLifecycle,
  regionFit,
  requestLifecycle,
  requestStatuses,
  sortQuotes,
  statesBefore,
  wholeYearsBetween,
  type CatalogId,
  type MoveType,
} from '../src';

const korea = (time: string) => Date.parse(`${time}+09:00`);
const seeded = { seed: 1 };

describe('comparing', () => {
  const quote = (
    id: string,
    priceKrw: number,
    ratingAvg: number,
    ratingCount: number,
    hour: number,
  ) => ({
    id,
    priceKrw,
    createdAt: new Date(hour * HOUR).toISOString(),
    partner: { ratingAvg, ratingCount },
  });
  const quotes = [
    quote('new', 100, 0, 0, 0),
    quote('late', 200, 4, 9, 2),
    quote('early', 200, 4, 2, 1),
    quote('best', 200, 5, 1, 3),
    quote('dear', 300, 4, 9, 0),
  ];

  test.each([
    ['price', ['new', 'best', 'early', 'late', 'dear']],
    ['rating', ['best', 'late', 'dear', 'early', 'new']],
  ] as const)('ties by %s break the same way from any order', (sort, order) => {
    fc.assert(
      fc.property(fc.shuffledSubarray(quotes, { minLength: quotes.length }), (shuffled) => {
        expect(sortQuotes(shuffled, sort).map(({ id }) => id)).toEqual(order);
      }),
      seeded,
    );
  });

  test('a card knows its gap to the lowest price and what it leaves out', () => {
    expect(gapToLowest(300, quotes)).toBe(200);
    expect(missingServices(['packing', 'ladder_truck'], ['packing', 'disposal'])).toEqual([
      'ladder_truck',
    ]);
  });
});

describe('lifecycles', () => {
  test('a cancelled or expired request never changes', () => {
    const live = requestStatuses.filter((status) =>
      requestLifecycle.some(([from]) => from === status),
    );
    expect(live).toEqual(['open', 'matched', 'completed']);
    expect(statesBefore(requestLifecycle, 'choose')).toEqual(['open']);
    expect(nextState(requestLifecycle, 'open', 'complete', 'partner')).toBeUndefined();
  });

  test('only a live quote wins, and only a withdrawn one comes back', () => {
    expect(statesBefore(quoteLifecycle, 'win')).toEqual(['submitted']);
    expect(statesBefore(quoteLifecycle, 'submit')).toEqual(['withdrawn']);
  });
});

describe('the calendar', () => {
  test.each([
    ['2027-03-02T00:30', '2027-03-02', 'date_too_soon'],
    ['2027-03-01T17:59:59.999', '2027-03-02', undefined],
    ['2027-03-01T18:00', '2027-03-02', 'deadline_passed'],
    ['2027-03-01T23:59', '2027-05-30', undefined],
    ['2027-03-01T23:59', '2027-05-31', 'date_too_far'],
  ])('at %s, a move on %s gives %s', (now, day, problem) => {
    expect(moveDateProblem(day, korea(now))).toBe(problem);
  });

  test('an accepted date leaves up to 48 hours to quote, ending before the move', () => {
    const instants = fc.integer({ min: korea('2027-01-01T00:00'), max: korea('2029-01-01T00:00') });
    fc.assert(
      fc.property(instants, fc.integer({ min: -1, max: 4 }), (now, days) => {
        const day = addDays(koreanDay(now), days);
        fc.pre(!moveDateProblem(day, now));
        const deadline = quoteDeadline(day, now);
        return deadline > now && deadline <= now + 2 * DAY && koreanDay(deadline) < day;
      }),
      seeded,
    );
  });

  test.each([
    ['01T08:59', false],
    ['01T09:00', true],
    ['05T17:59', true],
    ['05T18:00', false],
    ['06T12:00', false],
  ])('customer service at 2027-03-%s is open: %s', (time, isOpen) => {
    expect(isServiceOpen(korea(`2027-03-${time}`))).toBe(isOpen);
  });

  test('a year in business counts from its anniversary', () => {
    expect(['2027-03-04', '2027-03-05'].map((day) => wholeYearsBetween('2019-03-05', day))).toEqual(
      [7, 8],
    );
  });
});

describe('belongings', () => {
  test.each<[MoveType, Partial<Record<CatalogId, number>>, string?]>([
    ['small', {}, 'no_items'],
    ['small', { box: 20, chair: 3, fridge: 2 }, undefined],
    ['small', { box: 20, chair: 6 }, 'small_move_items'],
    ['small', { kimchi_fridge: 1, dryer: 1, standing_aircon: 1 }, 'small_move_appliances'],
    ['home', { box: 20, chair: 20, washer: 20 }, undefined],
    ['home', { box: 20, chair: 20, washer: 20, bed: 1 }, 'too_many_items'],
  ])('a %s move of %j gives %s', (moveType, load, problem) => {
    const lines = Object.entries(load).map(([id, qty]) => ({ catalogId: id as CatalogId, qty }));
    expect(loadProblem(moveType, lines)).toBe(problem);
  });

  test('splitting lines never changes the verdict', () => {
    const line = fc.record({
      catalogId: fc.constantFrom(...catalogIds),
      qty: fc.integer({ min: 1, max: 25 }),
    });
    fc.assert(
      fc.property(
        fc.constantFrom('small', 'home'),
        fc.array(line, { maxLength: 5 }),
        (type, lines) => {
          const singles = lines.flatMap(({ catalogId, qty }) =>
            Array.from({ length: qty }, () => ({ catalogId, qty: 1 })),
          );
          return loadProblem(type, singles) === loadProblem(type, lines);
        },
      ),
      seeded,
    );
  });
});

test('the match score weighs rating, capped experience and the ends served', () => {
  const move = { originRegion: '11680', destinationRegion: '41135' };
  expect([['11', '41135'], ['11680'], ['11440']].map((served) => regionFit(served, move))).toEqual([
    1, 0.5, 0,
  ]);
  expect(matchScore({ ratingAvg: 4, jobsCompleted: 250 }, 0.5)).toBeCloseTo(0.65);
  expect(matchScore({ ratingAvg: 5, jobsCompleted: 900 }, 1)).toBeCloseTo(1);
});

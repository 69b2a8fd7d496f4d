import { expect, test } from 'vitest';
import { addDays } from '../src';
import { isLuckyDay } from '../src/lucky-days';

const luckyDaysFrom = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index)).filter(isLuckyDay);

test('the lunar month after 설날 2025 has six lucky days', () => {
  expect(luckyDaysFrom('2025-01-29', 30)).toEqual(
    ['06', '07', '16', '17', '26', '27'].map((date) => `2025-02-${date}`),
  );
});

test('the month follows Korea’s calendar, where 설날 2027 is a day later than in China', () => {
  expect(luckyDaysFrom('2027-02-07', 11)).toEqual(['2027-02-15', '2027-02-16']);
});

test('a day past the calendar’s tables is not marked', () => {
  expect(luckyDaysFrom('2051-01-01', 30)).toEqual([]);
});

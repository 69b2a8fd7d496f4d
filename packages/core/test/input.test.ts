import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import {
  businessPhoneField,
  mobileNumberField,
  noteText,
  priceInWords,
  registrationNumberField,
  reviewText,
  typedDayField,
  typedFloorField,
  typedPriceField,
} from '../src';

/** The value that a field reads, or the first problem that it reports. */
function read(field: z.ZodType, typed: string) {
  const result = field.safeParse(typed);
  return result.success ? result.data : result.error.issues[0]?.message;
}

const fullWidth = (text: string) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
const pasted = (text: string) => `\u202a${fullWidth(text).replaceAll('-', '\u2013')}\u200b `;

const cases: [name: string, field: z.ZodType, result: unknown, typed: string[]][] = [
  [
    'sign-in phone',
    mobileNumberField,
    '+821001234567',
    ['010-0123-4567', '01001234567', '010.0123.4567', '+82 10-0123-4567', '+82 010-0123-4567'],
  ],
  [
    'sign-in phone',
    mobileNumberField,
    'mobile_number',
    ['010-234-567', '02-123-4567', '+44 7400 123456'],
  ],
  ['business phone', businessPhoneField, '+8221234567', ['02-123-4567']],
  ['business phone', businessPhoneField, '+8215880000', ['1588-0000']],
  ['business phone', businessPhoneField, '+827012345678', ['070-1234-5678']],
  [
    'registration',
    registrationNumberField,
    '1248100998',
    ['124-81-00998', '1248100998', '124 81 00998'],
  ],
  ['registration', registrationNumberField, 'registration_check_digit', ['124-81-00999']],
  ['registration', registrationNumberField, 'registration_structure', ['0000000000']],
  ['registration', registrationNumberField, 'registration_length', ['124810099']],
  ['price', typedPriceField, 250_000, ['250000', '250,000', '₩250,000', '250,000원', '25만']],
  ['price', typedPriceField, 255_000, ['25.5만', '25만 5천 원']],
  ['price', typedPriceField, 'price_step', ['250,050']],
  ['price', typedPriceField, 'price_range', ['29,900', '20,000,100']],
  ['price', typedPriceField, 'price_format', ['25,00', '-250000', '1e6', '만만']],
  ['date', typedDayField, '2019-03-05', ['2019-03-05', '2019.3.5', '20190305', '2019년 3월 5일']],
  ['date', typedDayField, 'date_format', ['2019-02-29', '19-3-5']],
  ['floor', typedFloorField, -1, ['B1', '-1', '지하 1층', '반지하']],
  ['floor', typedFloorField, 'floor_range', ['0', 'B6', '124']],
];

describe.each(cases)('%s', (_name, field, result, forms) => {
  test.each(forms)(`%s gives ${result}, typed or pasted`, (typed) => {
    expect([read(field, typed), read(field, pasted(typed))]).toEqual([result, result]);
  });
});

test('every allowed price reads back from its words', () => {
  expect(priceInWords(250_000)).toBe('25만 원');
  const prices = fc.integer({ min: 300, max: 200_000 }).map((hundreds) => hundreds * 100);
  fc.assert(
    fc.property(prices, (price) => read(typedPriceField, priceInWords(price)) === price),
    { seed: 1 },
  );
});

test.each(['<b>hi</b>', "'; --", '🚚👨‍👩‍👧'])('the text %s is kept as typed', (text) => {
  expect(read(noteText, ` ${text}\n`)).toBe(text);
});

test.each(['a\0b', 'a\ud800'])('the text %j is refused', (text) => {
  expect(read(noteText, text)).toBe('forbidden_character');
});

test.each(['가', '한'.normalize('NFD'), '👨‍👩‍👧‍👦'])('%s counts as one character', (character) => {
  const accepts = (length: number) => reviewText.safeParse(` ${character.repeat(length)} `).success;
  expect([9, 10, 500, 501].map(accepts)).toEqual([false, true, true, false]);
});

test('marks piled on one letter do not get past a length limit', () => {
  expect(read(noteText, `a${'\u0301'.repeat(40_000)}`)).toBe('note_too_long');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskPhoneNumbers } from '../src';

const MASK = '•••-••••-••••';

test.each([
  '010-1234-5678',
  '01012345678',
  '010 1234 5678',
  '(010) 1234.5678',
  '0 1 0 1 2 3 4 5 6 7 8',
  '+82 10-1234-5678',
  '+82 (0)10 1234 5678',
  '０１０－１２３４－５６７８',
  '공일공 일이삼사 오육칠팔',
  'O1O-2012-3456',
  '011-123-4567',
  '02-123-4567',
  '031)123-4567',
  '070-1234-5678',
  '0507-1234-5678',
  '1234-5678',
  '1588-0000',
])('%s is masked, and the words around it stay', (phone) => {
  expect(maskPhoneNumbers(`연락은 ${phone} 이에요`)).toBe(`연락은 ${MASK} 이에요`);
});

test.each([
  '1200x2000',
  '1200 2000',
  '1500-2000mm',
  '1505-2015 mm',
  '820*1800*2000',
  '600/1200/2000',
  '2027-03-05 09:00',
  '2027.01.05~2027.01.07',
  '02/05~02/07 10시',
  '20270305',
  '2019-2021년 구입',
  '1,050,000원',
  '8,200,000-8,500,000원',
  '101동 1203호',
  '삼성 RF85B9121AP',
  '영일이 사오는 오이 오십 개',
])('%s is left alone', (note) => {
  expect(maskPhoneNumbers(note)).toBe(note);
});

test('any mobile number is masked, however its digits are spaced', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', ' - ', '\u200b'), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(fc.stringMatching(/^010\d{8}$/), gaps, (phone, between) => {
      const typed = [...phone].map((digit, index) => digit + (between[index] ?? '')).join('');
      expect(maskPhoneNumbers(`박스 3개 ${typed}`)).toBe(`박스 3개 ${MASK}`);
    }),
    { seed: 1 },
  );
});

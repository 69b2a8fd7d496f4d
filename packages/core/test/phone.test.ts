import { expect, test } from 'vitest';
import { businessPhoneField, formatPhone, mobileNumberField } from '../src';

test.each(['010-234-5678', '012-3456-7890', '1588-0000', '010-1234-5678~9'])(
  'no code can be sent to %s',
  (typed) => {
    expect(mobileNumberField.safeParse(typed).error?.issues[0]?.message).toBe('mobile_number');
  },
);

test.each([
  ['1811-0000', '1811-0000'],
  ['0507-1234-5678', '0507-1234-5678'],
  ['05051234567', '0505-123-4567'],
  ['02-2123-4567~8', '02-2123-4567'],
  ['０２-2123-4567 ～ 9', '02-2123-4567'],
  ['(031) 123-4567', '031-123-4567'],
])('the business phone %s is shown as %s', (typed, shown) => {
  const stored = businessPhoneField.parse(typed);
  expect(formatPhone(stored)).toBe(shown);
  expect(businessPhoneField.parse(stored)).toBe(stored);
});

test.each(['010-234-5678', '1234-5678', '2123-4567~8'])('%s is no business phone', (typed) => {
  expect(businessPhoneField.safeParse(typed).success).toBe(false);
});

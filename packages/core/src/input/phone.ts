import {
  parsePhoneNumberFromString,
  type MetadataJson,
  type PhoneNumber,
  type PhoneNumberType,
} from 'libphonenumber-js/core';
import { limits } from '../limits';
import numberingPlan from './korean-numbering-plan.json' with { type: 'json' };
import { typedField, ungrouped } from './typing';

// Korea's part of the library's metadata; the whole world's would add 150 KB to the app.
const metadata = numberingPlan as unknown as MetadataJson;

// The library also takes 010 numbers that are a digit short, and the 012 of machines.
const MOBILE = /^(10\d{8}|1[16-9]\d{7,8})$/;
// It knows only some of the nationwide blocks: 1588 but not 1811.
const NATIONWIDE = /^1[568]\d{6}$/;
const LINE_TYPES: (PhoneNumberType | undefined)[] = [
  'FIXED_LINE',
  'VOIP',
  'UAN',
  'TOLL_FREE',
  'PERSONAL_NUMBER',
];
// With no area code, 2123-4567 would be read as 02-123-4567, which is someone else's.
const LOCAL = /^[2-7]/;
// A business card writes consecutive lines as 02-2123-4567~8.
const FURTHER_LINES = /[~〜∼]\d{1,4}$/;
// It groups these forwarding numbers as 050-71234-5678.
const FORWARDED = /^\+82(50\d)(\d{3,4})(\d{4})$/;

function readKoreanNumber(
  digits: string,
  accepts: (phone: PhoneNumber) => boolean,
): string | undefined {
  if (LOCAL.test(digits)) return undefined;
  const options = { defaultCountry: 'KR', extract: false } as const;
  const phone = parsePhoneNumberFromString(digits, options, metadata);
  return phone?.country === 'KR' && !phone.ext && accepts(phone) ? phone.number : undefined;
}

function isMobile({ nationalNumber }: PhoneNumber): boolean {
  return MOBILE.test(nationalNumber);
}

function takesCalls(phone: PhoneNumber): boolean {
  return (
    isMobile(phone) || NATIONWIDE.test(phone.nationalNumber) || LINE_TYPES.includes(phone.getType())
  );
}

/** A Korean mobile number however it was typed, in international format. */
export const mobileNumberField = typedField(
  (typed) => readKoreanNumber(ungrouped(typed), isMobile),
  'mobile_number',
);

export const businessPhoneField = typedField(
  (typed) => readKoreanNumber(ungrouped(typed).replace(FURTHER_LINES, ''), takesCalls),
  'business_phone',
);

const CODE = new RegExp(`^\\d{${limits.codeDigits}}$`);

export const signInCodeField = typedField(
  (typed) => CODE.exec(ungrouped(typed))?.[0],
  'code_format',
);

/** A stored number as it is written and dialled inside Korea: `010-1234-5678`, `1588-0000`. */
export function formatPhone(international: string): string {
  if (FORWARDED.test(international)) return international.replace(FORWARDED, '0$1-$2-$3');
  return parsePhoneNumberFromString(international, metadata)?.formatNational() ?? international;
}

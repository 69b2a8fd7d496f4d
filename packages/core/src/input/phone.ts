import { parsePhoneNumberFromString, type PhoneNumberType } from 'libphonenumber-js/max';
import { limits } from '../limits';
import { typedField, ungrouped } from './typing';

function readKoreanNumber(typed: string, types: readonly PhoneNumberType[]): string | undefined {
  const phone = parsePhoneNumberFromString(ungrouped(typed), {
    defaultCountry: 'KR',
    extract: false,
  });
  const type = phone?.country === 'KR' && !phone.ext ? phone.getType() : undefined;
  return type && types.includes(type) ? phone?.number : undefined;
}

/** A Korean mobile number however it was typed, in international format. */
export const mobileNumberField = typedField(
  (typed) => readKoreanNumber(typed, ['MOBILE']),
  'mobile_number',
);

export const businessPhoneField = typedField(
  (typed) =>
    readKoreanNumber(typed, [
      'MOBILE',
      'FIXED_LINE',
      'VOIP',
      'UAN',
      'TOLL_FREE',
      'PERSONAL_NUMBER',
    ]),
  'business_phone',
);

const CODE = new RegExp(`^\\d{${limits.codeDigits}}$`);

export const signInCodeField = typedField(
  (typed) => CODE.exec(ungrouped(typed))?.[0],
  'code_format',
);

/** A stored number as it is written and dialled inside Korea: `010-1234-5678`, `1588-0000`. */
export function formatPhone(international: string): string {
  return parsePhoneNumberFromString(international)?.formatNational() ?? international;
}

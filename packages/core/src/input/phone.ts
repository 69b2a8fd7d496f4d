import {
  parsePhoneNumberFromString,
  type MetadataJson,
  type PhoneNumberType,
} from 'libphonenumber-js/core';
import { limits } from '../limits';
import numberingPlan from './korean-numbering-plan.json' with { type: 'json' };
import { typedField, ungrouped } from './typing';

// Korea's part of the library's metadata; the whole world's would add 150 KB to the app.
const metadata = numberingPlan as unknown as MetadataJson;

function readKoreanNumber(typed: string, types: readonly PhoneNumberType[]): string | undefined {
  const phone = parsePhoneNumberFromString(
    ungrouped(typed),
    {
      defaultCountry: 'KR',
      extract: false,
    },
    metadata,
  );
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
  return parsePhoneNumberFromString(international, metadata)?.formatNational() ?? international;
}

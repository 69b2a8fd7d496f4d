import { problem } from '../problems';
import { nameText } from './text';
import { plainTyping } from './typing';

// Printed as 제2019-12호. The 제 of 제주 and 제천 belongs to the number.
const FRAME = /^제(?![주천])|호$/g;

/** A permit number without what people write differently: punctuation, case, 제 and 호. */
export function permitKey(typed: string): string {
  return plainTyping(typed)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(FRAME, '');
}

/** Each office numbers its permits in its own way, so the number is kept as typed. */
export const permitNumberField = nameText.refine(
  (typed) => /\d/.test(permitKey(typed)),
  problem('permit_number'),
);

import { DAY, type Instant } from '../calendar';
import { limits } from '../limits';
import type { RequestStatus } from '../vocabulary';

/** Whether the chosen partner may still see the customer's address and phone number. */
export function isContactOpen(
  request: { status: RequestStatus; completedAt: Instant | null },
  now: Instant,
): boolean {
  if (request.status === 'matched') return true;
  const { completedAt } = request;
  return completedAt !== null && now < completedAt + limits.contactDaysAfterCompletion * DAY;
}

const ZERO = '[0０⓪oO공영]';
const DIGIT = '[0-9０-９⓪①-⑨oO공영일이삼사오육륙칠팔구]';
const GAP = String.raw`[\s\-._/,·~*()\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060\u2212\u3161\ufeff－．]{0,3}`;
const digits = (count: string): string => `(?:${GAP}${DIGIT}){${count}}`;

// Any run that could be dialled: with the country code, with a leading zero, or as 1234-5678.
const PHONE_NUMBER = new RegExp(
  [
    `[+＋]?[8８][2２]${digits('8,11')}`,
    `(?<![0-9])\\(?${ZERO}${GAP}[1-7１-７①-⑦일이삼사오육칠]${digits('7,10')}`,
    String.raw`(?<!\d)\d{4}[-\s.]\d{4}(?!\d)`,
  ].join('|'),
  'g',
);

/** Hides phone numbers in a customer's note, also when spaced out or spelled in Hangul. */
export function maskPhoneNumbers(note: string): string {
  return note.replace(PHONE_NUMBER, '•••-••••-••••');
}

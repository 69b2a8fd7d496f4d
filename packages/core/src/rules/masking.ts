const ZERO = '[0０⓪oO공영]';
const ONE = '[1１①일]';
const DIGIT = '[0-9０-９⓪①-⑨oO공영일이삼사오육륙칠팔구]';
const GAP = String.raw`[\s\-._/,·~*()\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060\u2212\u3161\ufeff－．]{0,3}`;

const TRUNK = String.raw`(?<!\d)(?:[+＋]?[8８][2２](?:${GAP}${ZERO})?|\(?${ZERO})${GAP}`;
// People space a mobile number out to get it through; other numbers count only in their groups.
const MOBILE = `${ONE}${GAP}${ZERO}(?:${GAP}${DIGIT}){8}`;
const GROUPED = String.raw`(?:[2２이]|50\d|[1-7１-７일삼사오육칠]${DIGIT})${GAP}${DIGIT}{3,4}${GAP}${DIGIT}{4}(?!\d)`;
// `1234-5678`, unless it is round or has a unit, as a size or a range does.
const LOCAL = String.raw`(?<!\d)(?!\d{3}0.\d{3}0)\d{4}[-\s.]\d{4}(?!\d|\s?(?:[cm]m|kg|원|년|미리|밀리))`;
const DATE = String.raw`(?<!\d)20\d\d[-./]\d\d?[-./]\d\d?(?!\d)`;

// A date is matched first and kept, so that no number can start inside it.
const DATE_OR_PHONE = new RegExp(`(${DATE})|${TRUNK}(?:${MOBILE}|${GROUPED})|${LOCAL}`, 'g');

/** Hides phone numbers in a customer's note, also when spaced out or spelled in Hangul. */
export function maskPhoneNumbers(note: string): string {
  return note.replace(DATE_OR_PHONE, (_match, date?: string) => date ?? '•••-••••-••••');
}

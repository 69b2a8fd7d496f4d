import { fold, type Span } from './fold';
import { messengers, online } from './online';
import { CLAIMED, type Pattern, type PrivateKind } from './pattern';
import { shortPhones, wholePhones } from './phones';
import { doorCodes, places } from './places';

export type { PrivateKind };

/** `text.slice(start, end)` is the detail as it was typed. */
export type PrivateDetail = Span & { kind: PrivateKind };

/** The surest come first, since a character belongs to the first pattern that claims it. */
const PHONES = [...wholePhones, ...shortPhones];
const EVERYTHING = [
  ...online,
  ...wholePhones,
  ...messengers,
  ...doorCodes,
  ...places,
  ...shortPhones,
];

function find(typed: string, patterns: Pattern[]): PrivateDetail[] {
  const { text, sources } = fold(typed);
  const found: PrivateDetail[] = [];
  let unclaimed = text;
  for (const { kind, regex } of patterns) {
    unclaimed = unclaimed.replace(
      regex(),
      (match, ...rest: [string, number] | [number, string]) => {
        const [cue, at] = typeof rest[0] === 'string' ? [rest[0], Number(rest[1])] : ['', rest[0]];
        const first = sources[at + cue.length];
        const last = sources[at + match.length - 1];
        if (kind !== 'harmless' && first && last)
          found.push({ kind, start: first.start, end: last.end });
        return cue.padEnd(match.length, CLAIMED);
      },
    );
  }
  return found.sort((a, b) => a.start - b.start);
}

function mask(text: string, details: PrivateDetail[]): string {
  let masked = '';
  let from = 0;
  for (const { kind, start, end } of details) {
    masked += text.slice(from, start) + (kind === 'phone' ? '•••-••••-••••' : '••••');
    from = end;
  }
  return masked + text.slice(from);
}

/** What in a note would lead a bidder to the customer or their door, in the order of the text. */
export function findPrivateDetails(text: string): PrivateDetail[] {
  return find(text, EVERYTHING);
}

/** A note as bidders read it. Sizes, floors, times, dates and prices stay. */
export function maskPrivateDetails(text: string): string {
  return mask(text, findPrivateDetails(text));
}

/** Hides only phone numbers, also when spaced out or spelled in Hangul. */
export function maskPhoneNumbers(text: string): string {
  return mask(text, find(text, PHONES));
}

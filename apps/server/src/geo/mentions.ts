import type { Letters } from './address-text';
import type { District } from './districts';
import { completeName, findName, LONGEST_NAME, type Name } from './gazetteer';

/** A place name in an address. */
export interface Mention {
  name: Name;
  start: number;
  end: number;
  /** The districts that fit this name and those just before it. */
  candidates: District[];
  /** Only the first keystrokes of a name. */
  unfinished: boolean;
}

/** Joined to a name, these make it a road, station or institution: 남구로역, 성남시장, 서울시청. */
const LONGER_NAME = /^(?:(?:대?로|길)역?|역|장)$|^청(?:$|[역로길])|^(?:립|민(?!락))/;
/** These do so to a bare stem even after a space: 강남 대로, Gangnam Station. */
const LONGER_NAME_APART = /^(?:대로|daero|ro|gil|dong|station)$/;
/** Long enough to be a road or neighbourhood by itself: 역삼동, 명동, but not 대로. */
const STREET_NAME = /^.{3}|^.동/;

/** The letters from a position to the end of its word. */
function wordFrom({ value, breaks }: Letters, start: number): string {
  const end = breaks.find((at) => at > start);
  return value.slice(start, end);
}

function startsLongerName(letters: Letters, { formal }: Name, end: number): boolean {
  const next = wordFrom(letters, end);
  return letters.breaks.includes(end)
    ? !formal && LONGER_NAME_APART.test(next)
    : LONGER_NAME.test(next);
}

/** The names that start at a position, longest first. */
function namesAt(
  letters: Letters,
  start: number,
  known: District[] | undefined,
): Omit<Mention, 'candidates'>[] {
  const { value, breaks } = letters;
  const found = [];
  for (let end = Math.min(value.length, start + LONGEST_NAME); end > start; end--) {
    const typed = value.slice(start, end);
    const name = findName(typed);
    if (name && !startsLongerName(letters, name, end)) {
      found.push({ name, start, end, unfinished: false });
    }
    if (end === value.length && start >= (breaks.at(-2) ?? 0)) {
      const completed = completeName(typed, known);
      if (completed) found.push({ name: completed, start, end, unfinished: true });
    }
  }
  return found;
}

/**
 * A name that adds nothing is part of the street (서울 종로구 종로 1), unless it is formal or the
 * address runs from small to large (Gangnam-gu, Seoul).
 */
function belongsAfter(mention: Mention, before: Mention[]): boolean {
  const previous = before.at(-1);
  if (mention.candidates.length === 0) return false;
  if (!previous || mention.candidates.length < previous.candidates.length) return true;
  if (mention.unfinished) return false;
  const { formal, staysInLabel, districts } = mention.name;
  const widest = Math.max(...before.map(({ name }) => name.districts.length));
  return formal || staysInLabel || districts.length > widest;
}

/** A Korean name may run straight into the street, unless the two read as one word (동구릉). */
function mayEndChain(letters: Letters, { name, start, end }: Mention, isFirst: boolean): boolean {
  const { value, breaks } = letters;
  if (breaks.includes(end)) return true;
  if (breaks.some((at) => at > start && at < end) || /[a-z]/.test(value.charAt(start)))
    return false;
  const streetFollows = STREET_NAME.test(wordFrom(letters, end));
  if (!name.formal) return streetFollows && !name.staysInLabel && !breaks.includes(start);
  return streetFollows || !isFirst || end - start > 2;
}

/** The names that follow one another from a position and agree on some district. */
export function readChain(letters: Letters, start: number, before: Mention[] = []): Mention[] {
  const allowed = before.at(-1)?.candidates;
  for (const found of namesAt(letters, start, allowed)) {
    const candidates = found.name.districts.filter((each) => allowed?.includes(each) ?? true);
    const mention = { ...found, candidates };
    if (!belongsAfter(mention, before)) continue;
    const after = readChain(letters, mention.end, [...before, mention]);
    if (after.length > 0 || mayEndChain(letters, mention, before.length === 0))
      return [mention, ...after];
  }
  return [];
}

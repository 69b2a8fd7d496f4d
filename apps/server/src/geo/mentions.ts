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

/** What makes the name before it a road, station or institution: 남구로역, 강남 대로, 수원시립…. */
const LONGER_NAME =
  /^(?:(?:대?로|길)역?|역|daero|ro|gil|dong|station)$|^(?:청|립|민(?!락))(?:$|[역로길도회])/;

function continuesAsLongerName({ value, breaks }: Letters, end: number): boolean {
  return LONGER_NAME.test(
    value.slice(
      end,
      breaks.find((at) => at > end),
    ),
  );
}

/** The names that start at a position, longest first. */
function namesAt(letters: Letters, start: number): Omit<Mention, 'candidates'>[] {
  const { value, breaks } = letters;
  const found = [];
  for (let end = Math.min(value.length, start + LONGEST_NAME); end > start; end--) {
    const typed = value.slice(start, end);
    const name = findName(typed);
    if (name) {
      if (!continuesAsLongerName(letters, end)) found.push({ name, start, end, unfinished: false });
    } else if (end === value.length && start >= (breaks.at(-2) ?? 0)) {
      const completed = completeName(typed);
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

/** Only a formal Korean name, typed in one piece, may run straight into the street. */
function mayEndChain({ value, breaks }: Letters, { name, start, end }: Mention): boolean {
  if (breaks.includes(end)) return true;
  const inOnePiece = !breaks.some((at) => at > start && at < end);
  return name.formal && inOnePiece && /[가-힣]/.test(value.charAt(start));
}

/** The names that follow one another from a position and agree on some district. */
export function readChain(letters: Letters, start: number, before: Mention[] = []): Mention[] {
  const allowed = before.at(-1)?.candidates;
  for (const found of namesAt(letters, start)) {
    const candidates = found.name.districts.filter((each) => allowed?.includes(each) ?? true);
    const mention = { ...found, candidates };
    if (!belongsAfter(mention, before)) continue;
    const after = readChain(letters, mention.end, [...before, mention]);
    if (after.length > 0 || mayEndChain(letters, mention)) return [mention, ...after];
  }
  return [];
}

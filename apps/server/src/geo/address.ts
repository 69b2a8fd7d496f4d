import { cleanAddress, joinStreet, lettersOf, type Letters } from './address-text';
import { renamed, type District } from './districts';
import { readChain, type Mention } from './mentions';

export interface ParsedAddress {
  /** Likeliest first, and under the newer name if that was typed. */
  districts: District[];
  /** True when a province is named, and nothing smaller. */
  provincial: boolean;
  /** What was typed besides the province and district. */
  street: string;
}

/** Places are named within this many letters; the bound keeps a pasted page cheap. */
const LETTERS_READ = 200;
const STREET_NAMED_LIKE_DISTRICT = /^종로 ?\d/;

function findChains(letters: Letters): Mention[][] {
  const chains: Mention[][] = [];
  for (const start of letters.breaks) {
    if (start < (chains.at(-1)?.at(-1)?.end ?? 0)) continue;
    const chain = readChain(letters, start);
    // Further in, half a name is more likely the start of a street.
    if (chain[0] && (start === 0 || !chain[0].unfinished)) chains.push(chain);
  }
  return chains;
}

function isProvincial(chain: Mention[]): boolean {
  return chain.every(({ name }) => name.provincial);
}

/** How surely a chain names the address's district, and not a building; 0 when it does not. */
function certainty(chain: Mention[], { value, breaks }: Letters): number {
  const [first] = chain;
  if (!first) return 0;
  if (
    !isProvincial(chain) &&
    (chain.length > 1 || (first.name.formal && breaks.includes(first.end)))
  )
    return 2;
  return first.name.formal || first.start === 0 || chain.at(-1)?.end === value.length ? 1 : 0;
}

function streetAround(mentions: Mention[], text: string, { offsets }: Letters): string {
  const pieces = [];
  let from = 0;
  for (const { name, start, end } of mentions.toSorted((a, b) => a.start - b.start)) {
    if (name.staysInLabel || STREET_NAMED_LIKE_DISTRICT.test(text.slice(offsets[start]))) continue;
    pieces.push(text.slice(from, offsets[start]));
    from = (offsets[end - 1] ?? 0) + 1;
  }
  return joinStreet([...pieces, text.slice(from)]);
}

/** Splits typed text into the districts that it can mean and the rest. */
export function parseAddress(query: string): ParsedAddress {
  const text = cleanAddress(query);
  const letters = lettersOf(text.slice(0, LETTERS_READ));
  const chains = findChains(letters)
    .filter((chain) => certainty(chain, letters) > 0)
    .sort((a, b) => certainty(b, letters) - certainty(a, letters));

  // The surest chain decides; the others count only where they narrow it (중구 중앙동 부산).
  const [mentions = [], ...others] = chains;
  let districts = mentions.at(-1)?.candidates ?? [];
  for (const chain of others) {
    const shared = districts.filter((each) => chain.at(-1)?.candidates.includes(each));
    if (shared.length > 0 && shared.length < districts.length) {
      districts = shared;
      mentions.push(...chain);
    } else if (isProvincial(chain) && chain.at(-1)?.end === mentions[0]?.start) {
      // A mistaken province (부산 강남구) gives way to the district's own.
      mentions.push(...chain);
    }
  }

  const street = streetAround(mentions, text, letters);
  const newerUnit = mentions.findLast(({ name }) => name.newerUnit)?.name.newerUnit;
  return {
    districts: districts.map((district) => renamed(district, newerUnit)),
    provincial: mentions.length > 0 && isProvincial(mentions),
    street: `${street}구` === newerUnit ? '' : street,
  };
}

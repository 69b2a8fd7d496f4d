const POSTCODE = String.raw`(?:\(?우(?:편번호)?[\s:.)]*)?[([]?(?:\d{5}|\d{3}-\d{3})(?![\d-])[)\]]?`;
const COUNTRY = String.raw`대한민국|(?:한국|(?:republic of |south )?korea(?:, republic of)?|kr)(?=$|[,.]| (?!univ))`;
const PREAMBLE = new RegExp(String.raw`^(?:${POSTCODE}|${COUNTRY}|[\s,.])+`, 'iu');
const POSTAL_ONLY = new RegExp(String.raw`^(?:${POSTCODE}|${COUNTRY}|[\s,.])+$`, 'iu');

/** Normalising would turn the lone ㄴ of a half-typed syllable into a letter that nobody types. */
const ALL_BUT_LONE_JAMO = /[^ㄱ-ㅣ]+/g;
/** A hyphen joins: Gangnam-daero is one word. */
const WORD = /[가-힣ㄱ-ㅣ]+|[a-z]+(?:-[a-z]+)*|\d+/gi;

/** An address as one run of letters, so that a name is found however it was spaced. */
export interface Letters {
  value: string;
  /** Where each letter stands in the text. */
  offsets: number[];
  /** The positions in `value` at which a word starts or ends, ascending. */
  breaks: number[];
}

/** The address as if typed plainly, without a leading postcode or country. */
export function cleanAddress(query: string): string {
  return query
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(ALL_BUT_LONE_JAMO, (text) => text.normalize('NFKC'))
    .replace(/\p{Dash}/gu, '-')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replace(PREAMBLE, '')
    .trim();
}

/** The five digits, when nothing but a postcode was typed. */
export function lonePostcode(query: string): string | undefined {
  return cleanAddress(query) === '' ? /\d{5}/.exec(query.normalize('NFKC'))?.[0] : undefined;
}

export function lettersOf(text: string): Letters {
  const letters: Letters = { value: '', offsets: [], breaks: [0] };
  for (const { 0: word, index } of text.matchAll(WORD)) {
    for (const [at, letter] of [...word].entries()) {
      if (letter === '-') continue;
      letters.value += letter.toLowerCase();
      letters.offsets.push(index + at);
    }
    letters.breaks.push(letters.value.length);
  }
  return letters;
}

/** Joins the pieces left around the place names, less their separators, postcode and country. */
export function joinStreet(pieces: string[]): string {
  return pieces
    .filter((piece) => /[^\s\p{Punctuation}>]/u.test(piece) && !POSTAL_ONLY.test(piece))
    .map((piece) => piece.replace(/^[\s,./>)\]-]+|[\s,/>([]+$/g, ''))
    .join(' ');
}

export type PrivateKind = 'phone' | 'street' | 'unit' | 'doorCode' | 'messenger' | 'mail' | 'link';

/**
 * Matches folded text. A first group, if there is one, is the cue that leads up to the detail and
 * stays readable. A `harmless` match is only claimed, so that no later pattern mistakes it.
 */
export type Pattern = { kind: PrivateKind | 'harmless'; regex: () => RegExp };

/** Stands in for what an earlier pattern has claimed. Folded text never holds it. */
export const CLAIMED = '■';

/** Every repeat in a source is bounded or cannot fail, which keeps matching linear. */
export function pattern(kind: Pattern['kind'], source: string): Pattern {
  // Compiled on first use, so that starting the app does not pay for it.
  let regex: RegExp | undefined;
  return { kind, regex: () => (regex ??= new RegExp(source, 'g')) };
}

export const ZERO = '(?:제로|zero|[0o공영빵])';
export const ONE = '(?:하나|one|[1li|일])';
export const DIGIT = `(?:${ONE}|${ZERO}|다섯|여섯|일곱|여덟|아홉|two|three|four|five|six|seven|eight|nine|[2-9이삼사오육륙칠팔구둘셋넷])`;

/** Neither a letter nor a digit. */
export const SYMBOL = `[^a-z0-9가-힣|${CLAIMED}]`;

/** What ties a cue to its value, as in `비번은 1234` or `ID: sample`. */
export const TIE = `(?:[은는이가도]| is)?${SYMBOL}{0,4}?`;

const COUNTER = [
  '층|개|명|인|분|대|짝|장|칸|단|자|통|권|벌|점|번(?!지)|회|평|톤|곳|군데|마리|박스|상자|세트|가지|묶음|봉|씩|포대|도어|계단',
  '시|시간|일|월|년|주|원|만|천|미터|센티|센치|미리|밀리|인치|리터|킬로|키로|정도|쯤|이상|이하|사이즈',
].join('|');
const UNIT = '[cmk]?m|kg|[lt]|inch(?:es)?|won|krw|[ap]m|ea|boxes|floors?|f|st|nd|rd|th';

/** Follows a number that counts or measures nothing: not `3층`, `120 cm`, `9:30` or `900x2100`. */
export const NO_MEASURE = `(?!${[
  String.raw`[,.:]?\d|%| ?[x*·~] ?\d`,
  ` ?(?:${UNIT})(?![a-z])`,
  `(?:${COUNTER})`,
  // After a space it must be the whole word: `2 대` counts, `152 대림아파트` does not.
  ` (?:${COUNTER})(?:[은는이가을를에도요]|입니다|예요|(?![가-힣]))`,
].join('|')})`;

import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { plainTyping } from '../../input/typing';

export type Span = { start: number; end: number };

/** Text in a small alphabet, and for each of its characters the span that it was typed as. */
export type Folded = { text: string; sources: Span[] };

/** Digits that Unicode's compatibility forms leave alone, each row from 0 to 9. */
const DIGIT_ROWS = [
  '⓿❶❷❸❹❺❻❼❽❾',
  '〇➀➁➂➃➄➅➆➇➈',
  '○➊➋➌➍➎➏➐➑➒',
  'ㅇ⓵⓶⓷⓸⓹⓺⓻⓼⓽',
  '零一二三四五六七八九',
];
const DIGITS = new Map(
  DIGIT_ROWS.flatMap((row) => [...row].map((glyph, value) => [glyph, String(value)] as const)),
);

/** Lone consonants stay for shorthand such as `ㅋㅌ`, but `ㅇ` is a zero. */
const PLAIN = /^[!-~가-힣ㄱ-ㅆㅈ-ㅎ]$/;
const MARKS = /[\u0300-\u036f\u20d0-\u20ff\ufe00-\ufe0f]/g;
const FOREIGN = /[^!-~가-힣]+/g;

function foldCharacter(character: string): string {
  if (PLAIN.test(character)) return character.toLowerCase();
  if (/[\r\n]/.test(character)) return '\n';
  if (/^[^\S\ufeff]/.test(character)) return ' ';
  const bare = character.replace(MARKS, '');
  return DIGITS.get(bare) ?? plainTyping(bare).toLowerCase().replace(FOREIGN, '·');
}

/**
 * Reduces text to lower-case ASCII, Hangul and single spaces, with `·` for anything else.
 * Patterns then meet one spelling of a digit or a letter, however it was typed.
 */
export function fold(typed: string): Folded {
  const characters: string[] = [];
  const sources: Span[] = [];
  for (const { segment, index } of graphemeSegments(typed)) {
    for (const character of foldCharacter(segment)) {
      if (character === ' ' && characters[characters.length - 1] === ' ') continue;
      characters.push(character);
      sources.push({ start: index, end: index + segment.length });
    }
  }
  return { text: characters.join(''), sources };
}

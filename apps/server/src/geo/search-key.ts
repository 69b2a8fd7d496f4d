import { convertHangulToQwerty } from 'es-hangul';

/** Sorts after every character of a key. */
export const KEY_END = '~';

/**
 * A name as its keystrokes, without spaces or punctuation, so that 테헤라 and 테헬 both start 테헤란로.
 * Latin letters are marked, or SK would read as the keys of 나.
 */
export function searchKey(name: string): string {
  const letters = name.toLowerCase().replace(/[^가-힣ㄱ-ㅣa-z\d]/g, '');
  return convertHangulToQwerty(letters.replace(/[a-z]/g, '_$&'));
}

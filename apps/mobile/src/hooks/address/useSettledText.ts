import { useDebounce } from 'use-debounce';

const TYPING_PAUSE = 200;

/** The trimmed text as it stood at the last pause in typing, for searching by. */
export function useSettledText(typed: string): string {
  const [settled] = useDebounce(typed.trim(), TYPING_PAUSE);
  return settled;
}

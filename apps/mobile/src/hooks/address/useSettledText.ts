import { useEffect, useState } from 'react';

const TYPING_PAUSE = 200;

/** The trimmed text as it stood at the last pause in typing, for searching by. */
export function useSettledText(typed: string): string {
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return (): void => clearTimeout(timer);
  }, [text]);
  return settled;
}

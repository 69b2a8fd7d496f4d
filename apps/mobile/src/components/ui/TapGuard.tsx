import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

/** The longest gap that systems count as a double tap, in milliseconds. */
const DOUBLE_TAP = 500;

const WatchedContext = createContext('');

type Props = { watch: string | number | boolean | undefined; children: ReactNode };

/** The buttons inside take no tap for a moment after `watch` changes, as when they have moved. */
export function TapGuard({ watch, children }: Props): ReactElement {
  return <WatchedContext value={`${use(WatchedContext)}/${watch}`}>{children}</WatchedContext>;
}

/** True while a control is too new, or its meaning too fresh, for a tap to have been aimed at it. */
export function useTapGuard(meaning = ''): boolean {
  const shown = `${use(WatchedContext)}/${meaning}`;
  const [settled, setSettled] = useState<string>();
  if (settled !== undefined && settled !== shown) setSettled(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), DOUBLE_TAP);
    return (): void => clearTimeout(timer);
  }, [shown]);
  return settled !== shown;
}

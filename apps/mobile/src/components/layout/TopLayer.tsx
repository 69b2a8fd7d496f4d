import type { ReactNode } from 'react';

/** On a phone, whatever is rendered last is already on top of the screens. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}

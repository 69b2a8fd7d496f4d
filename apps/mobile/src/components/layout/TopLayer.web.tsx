import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** One above react-native-web's modals. */
const Z_INDEX = 10_000;

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', inset: '0 0 auto', zIndex: Z_INDEX }}>{children}</div>,
    document.body,
  );
}

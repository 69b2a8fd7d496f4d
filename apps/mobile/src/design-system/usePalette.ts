import { createContext, use } from 'react';

import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

/** The colours of the scheme in force. The other tokens are the same in both, so import them. */
export function usePalette(): Palette {
  return palettes[use(SchemeContext)];
}

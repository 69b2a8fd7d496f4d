import { loadAsync, type FontSource } from 'expo-font';

import bold from '@assets/fonts/Pretendard-Bold.ttf';
import regular from '@assets/fonts/Pretendard-Regular.ttf';
import semiBold from '@assets/fonts/Pretendard-SemiBold.ttf';

export type Fonts = {
  sources: Record<string, FontSource>;
  families: Record<'regular' | 'semiBold' | 'bold', string>;
  /** Settles once text may be drawn. */
  load: () => Promise<void>;
};

export const fonts: Fonts = {
  sources: {
    'Pretendard-Regular': regular,
    'Pretendard-SemiBold': semiBold,
    'Pretendard-Bold': bold,
  },
  families: {
    regular: 'Pretendard-Regular',
    semiBold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
  },
  // Text on a phone never takes up a font that arrives later. Without them, the system's will do.
  load: () => loadAsync(fonts.sources).catch(console.warn),
};

import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

import bold from '@assets/fonts/Pretendard-Bold.woff2';
import regular from '@assets/fonts/Pretendard-Regular.woff2';
import semiBold from '@assets/fonts/Pretendard-SemiBold.woff2';

import type { Fonts } from './fonts';

const FALLBACK = 'system-ui, sans-serif';

function declare(family: string, url: unknown, display: FontDisplay): void {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display }));
}

export const fonts: Fonts = {
  sources: {
    'Pretendard-Regular': regular,
    'Pretendard-SemiBold': semiBold,
    'Pretendard-Bold': bold,
  },
  families: {
    regular: `Pretendard-Regular, ${FALLBACK}`,
    semiBold: `Pretendard-SemiBold, ${FALLBACK}`,
    bold: `Pretendard-Bold, ${FALLBACK}`,
  },
  // The browser fetches each font when text first needs it, and paints without waiting.
  async load() {
    for (const [family, url] of Object.entries(fonts.sources)) declare(family, url, 'swap');
    declare('Ionicons', icons, 'block');
  },
};

import { FontDisplay } from 'expo-font';

import bold from '@assets/fonts/Pretendard-Bold.woff2';
import regular from '@assets/fonts/Pretendard-Regular.woff2';
import semiBold from '@assets/fonts/Pretendard-SemiBold.woff2';

import type { Fonts } from './fonts';

const FALLBACK = 'system-ui, sans-serif';

export const fonts: Fonts = {
  sources: {
    'Pretendard-Regular': { uri: regular, display: FontDisplay.SWAP },
    'Pretendard-SemiBold': { uri: semiBold, display: FontDisplay.SWAP },
    'Pretendard-Bold': { uri: bold, display: FontDisplay.SWAP },
  },
  families: {
    regular: `Pretendard-Regular, ${FALLBACK}`,
    semiBold: `Pretendard-SemiBold, ${FALLBACK}`,
    bold: `Pretendard-Bold, ${FALLBACK}`,
  },
  swapsWhenLoaded: true,
};

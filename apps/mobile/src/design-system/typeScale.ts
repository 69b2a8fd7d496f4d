import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

const { regular, semiBold, bold } = fonts.families;
const tabular: Pick<TextStyle, 'fontVariant'> = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tinyStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  figureLarge: { fontFamily: bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4, ...tabular },
  figure: { fontFamily: bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2, ...tabular },
  figureSmall: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, ...tabular },
} satisfies Record<string, TextStyle>;

export type TypeStyle = keyof typeof typeScale;

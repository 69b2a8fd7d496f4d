import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { corners } from './corners';
import { fonts } from './fonts';
import { palettes, type Scheme } from './palette';

export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = palettes[scheme];
  const { surface } = palette;
  return {
    ...base,
    roundness: corners.control,
    fonts: configureFonts({
      config: { fontFamily: fonts.families.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.brand,
      onPrimary: palette.onBrand,
      primaryContainer: palette.brandTint,
      onPrimaryContainer: palette.brand,
      secondary: palette.secondary,
      onSecondary: palette.onBrand,
      secondaryContainer: palette.brandTint,
      onSecondaryContainer: palette.brand,
      background: palette.canvas,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.muted,
      onSurfaceVariant: palette.secondary,
      surfaceDisabled: palette.muted,
      onSurfaceDisabled: palette.outline,
      outline: palette.outline,
      outlineVariant: palette.line,
      error: palette.danger,
      onError: palette.onBrand,
      errorContainer: palette.dangerTint,
      onErrorContainer: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

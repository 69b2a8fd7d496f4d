import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { paperIcon } from '@/components/ui';
import { palettes, paperTheme, SchemeContext, type Scheme } from '@/design-system';
import { i18n, languageFor } from '@/i18n';
import { useLocales } from '@/services/locales';
import { shell } from '@/services/shell';
import { useStoreSelector } from '@/store';

const PAPER_SETTINGS = { icon: paperIcon };

function navigationTheme(scheme: Scheme): typeof DefaultTheme {
  const { brand, canvas, text, line, danger } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: brand,
      background: canvas,
      card: canvas,
      text,
      border: line,
      notification: danger,
    },
  };
}

/** Applies the colour scheme and the language: the user's choice, or else the device's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStoreSelector((state) => state.device.appearance);
  const chosenLanguage = useStoreSelector((state) => state.device.language);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = languageFor(chosenLanguage, useLocales());

  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const themes = useMemo(
    () => ({ paper: paperTheme(scheme), navigation: navigationTheme(scheme) }),
    [scheme],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    shell.applyTheme({
      appearance,
      language,
      canvas: palettes[scheme].canvas,
      title: i18n.t('common.appName'),
    });
  }, [appearance, language, scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
        <ThemeProvider value={themes.navigation}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </SchemeContext>
  );
}

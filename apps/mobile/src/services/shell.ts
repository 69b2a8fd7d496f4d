import type { Language } from '@moving-quotes/core';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** The parts of the app that the platform draws or keeps. */
export type Shell = {
  applyTheme: (look: {
    appearance: 'system' | 'light' | 'dark';
    canvas: string;
    language: Language;
    title: string;
  }) => void;
  keepForOffline: () => void;
  /** Starts over after a crash. */
  recover: (renderAgain: () => void) => void;
};

export const shell: Shell = {
  applyTheme({ appearance, canvas }) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(canvas);
  },
  keepForOffline() {
    // An installed app already holds its own code.
  },
  recover: (renderAgain) => renderAgain(),
};

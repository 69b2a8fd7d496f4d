import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { Motion } from './Motion';

/** A pulsing outline of the content to come, built from cards, rows and `PlaceholderBlock`s. */
export function Placeholder({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Motion
      accessible
      animation="pulse"
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: space.md }}
    >
      {children}
    </Motion>
  );
}

type BlockProps = { width?: DimensionValue; height?: number };

/** Stands for a line of text, unless it is given another size. */
export function PlaceholderBlock({ width, height = space.lg }: BlockProps): ReactElement {
  const backgroundColor = usePalette().muted;
  return <View style={{ width, height, backgroundColor, borderRadius: corners.small }} />;
}

import type { ReactElement } from 'react';

import { sizes, usePalette, type Ink } from '@/design-system';

import { Glyph } from './Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

type Props = { name: IconName; size?: keyof typeof sizes.icon; ink?: Ink };

/** Decoration only: whatever holds an icon also names it for screen readers. */
export function Icon({ name, size = 'medium', ink = 'text' }: Props): ReactElement {
  const palette = usePalette();
  return <Glyph aria-hidden name={name} size={sizes.icon[size]} color={palette[ink]} />;
}

/** Paper's icon provider, so that its components draw Ionicons too. */
export function paperIcon({
  name,
  size,
  color,
}: {
  name: IconName;
  size: number;
  color?: string;
}): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
}

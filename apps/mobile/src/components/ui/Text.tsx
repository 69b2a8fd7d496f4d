import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { typeScale, usePalette, type Ink, type TypeStyle } from '@/design-system';

type Props = TextProps & {
  variant?: TypeStyle;
  ink?: Ink;
  align?: TextStyle['textAlign'];
  /** Takes the free width of its row. */
  grow?: boolean;
};

export function Text({
  variant = 'body',
  ink = 'text',
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        typeScale[variant],
        styles.contained,
        { color: palette[ink], textAlign: align },
        grow ? styles.grow : styles.shrink,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would let one long word, such as a Korean business name, run out of its box.
  contained: { minWidth: 0, maxWidth: '100%' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

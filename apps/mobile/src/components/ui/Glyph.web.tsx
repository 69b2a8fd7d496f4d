import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

type Props = TextProps & { name: keyof typeof glyphs; size: number; color?: string };

/** Holds its place from the first paint. The library's icon is empty until its font has come. */
export function Glyph({ name, size, color, ...rest }: Props): ReactElement {
  return (
    <Text
      {...rest}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'Ionicons', userSelect: 'none' } });

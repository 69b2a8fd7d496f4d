import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { corners, sizes, space, usePalette } from '@/design-system';

import { FieldMessage } from './FieldMessage';
import { Column, Row } from './Stacks';
import { Text } from './Text';

type Props = {
  label: string;
  length: number;
  value: string;
  onChange: (typed: string) => void;
  error?: string;
};

/** One box per digit, drawn under a single invisible input so that paste and SMS autofill work. */
export function CodeInput({ label, length, value, onChange, error }: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingEdge = error ? palette.danger : palette.outline;
  const nextBox = focused ? Math.min(value.length, length - 1) : null;
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === nextBox
                  ? { borderColor: palette.brand, borderWidth: 2 }
                  : { borderColor: restingEdge },
              ]}
            >
              <Text variant="figureLarge">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.control + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corners.control,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
});

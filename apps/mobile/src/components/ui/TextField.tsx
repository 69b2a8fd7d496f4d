import { useId, type ComponentProps, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';

import { sizes, space, usePalette } from '@/design-system';

import { FieldMessage } from './FieldMessage';
import { useHoldOpen } from './Overlay';
import { Column, Row } from './Stacks';
import { Text } from './Text';

type InputProps = Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'ref' | 'mode' | 'style'
>;

export type TextFieldProps = InputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** Sits to the right of the input, such as a unit or a button. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
};

export function TextField({
  label,
  hint,
  error,
  trailing,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const messageId = useId();
  // Paper needs a fixed height, so it is scaled with the text here.
  const height = sizes.control * Math.max(1, useWindowDimensions().fontScale);
  useHoldOpen(Boolean(input.multiline && input.value));
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{label}</Text>
      <Row>
        <Column grow>
          <TextInput
            ref={ref as ComponentProps<typeof TextInput>['ref']}
            mode="outlined"
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error || hint ? messageId : undefined}
            error={Boolean(error)}
            placeholderTextColor={palette.outline}
            style={[!input.multiline && { height }, { backgroundColor: palette.surface }]}
            contentStyle={input.multiline && [styles.paragraph, { minHeight: height * 2.5 }]}
            {...input}
          />
        </Column>
        {trailing}
      </Row>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingTop: space.md, paddingBottom: space.md },
});

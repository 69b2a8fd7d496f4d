import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/design-system';

type Props = {
  label: string;
  /** Called by the scrim, Escape and Android's back button. */
  onDismiss: () => void;
  style: ViewStyle;
  children: ReactNode;
};

/** A modal layer over a scrim, which holds the focus and makes room for the keyboard. */
export function Overlay({ label, onDismiss, style, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <View style={[styles.fill, styles.passThrough, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, passThrough: { pointerEvents: 'box-none' } });

import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type SetStateAction,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/design-system';

import { useTapGuard } from './TapGuard';

const HoldOpenContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** While `holds` is true, a tap outside the enclosing dialog or sheet does not close it. */
export function useHoldOpen(holds: boolean): void {
  const count = use(HoldOpenContext);
  useEffect(() => {
    if (!holds) return;
    count?.((holders) => holders + 1);
    return (): void => count?.((holders) => holders - 1);
  }, [holds, count]);
}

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
  const isGuarded = useTapGuard();
  const [holders, setHolders] = useState(0);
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
          onPress={isGuarded || holders > 0 ? Keyboard.dismiss : onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <View style={[styles.fill, styles.passThrough, style]}>
          <HoldOpenContext value={setHolders}>{children}</HoldOpenContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, passThrough: { pointerEvents: 'box-none' } });

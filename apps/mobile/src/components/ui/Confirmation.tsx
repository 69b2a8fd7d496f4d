import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { corners, sizes, space, usePalette } from '@/design-system';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Column, Row } from './Stacks';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  /** Shows a spinner and refuses to close. */
  busy?: boolean;
  confirmDisabled?: boolean;
  /** False where confirming changes only this device. */
  needsNetwork?: boolean;
  children?: ReactNode;
};

export function Confirmation({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  busy,
  confirmDisabled,
  needsNetwork = true,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!visible) return null;

  const dismiss = (): void => {
    if (!busy) onCancel();
  };

  return (
    <Overlay label={title} onDismiss={dismiss} style={styles.centred}>
      <Column gap="xl" padding="xl" style={[styles.dialog, { backgroundColor: palette.surface }]}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? <Text ink="secondary">{message}</Text> : null}
            {children}
          </Column>
        </ScrollView>
        <Row align="stretch">
          <Button
            grow
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={busy}
            onPress={onCancel}
          />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={confirmDisabled}
            needsNetwork={needsNetwork}
            onPress={onConfirm}
          />
        </Row>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: sizes.dialog, maxHeight: '90%', borderRadius: corners.sheet },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corners, sizes, space, usePalette } from '@/design-system';

import { Button } from './Button';
import { DialogBody } from './DialogBody';
import { Overlay } from './Overlay';
import { Column, Row } from './Stacks';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { WriteError } from './WriteError';
import type { WriteStatus } from './writeStatus';

type Props = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  /** The dialog cannot close while it runs, and shows its failure. Left out where confirming changes only this device. */
  write?: WriteStatus;
  confirmDisabled?: boolean;
  /** Stays in view under the title, however far the rest is scrolled, unless it is too tall. */
  pinned?: ReactNode;
  children?: ReactNode;
};

export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  write,
  confirmDisabled,
  pinned,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!visible) return null;

  function cancel(): void {
    if (write?.busy) return;
    write?.dismiss();
    onCancel();
  }

  const top = (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {pinned}
    </>
  );

  return (
    <Overlay label={title} onDismiss={cancel} style={styles.centred}>
      <Column padding="xl" style={[styles.dialog, { backgroundColor: palette.surface }]}>
        <DialogBody top={top}>
          {message ? <Text ink="secondary">{message}</Text> : null}
          {children}
        </DialogBody>
        {write && <WriteError write={write} onRetry={onConfirm} />}
        <TapGuard watch={write?.failed}>
          <Row wrap style={styles.buttons}>
            <View style={styles.button}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                disabled={write?.busy}
                onPress={cancel}
              />
            </View>
            <View style={styles.button}>
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                busy={write?.busy}
                disabled={confirmDisabled}
                needsNetwork={Boolean(write)}
                onPress={onConfirm}
              />
            </View>
          </Row>
        </TapGuard>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  buttons: { paddingTop: space.sm },
  // Side by side where both labels fit on a line, and otherwise one above the other.
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  dialog: { width: '100%', maxWidth: sizes.dialog, maxHeight: '90%', borderRadius: corners.sheet },
});

import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { ConfirmationDialog } from './ConfirmationDialog';
import type { WriteStatus } from './writeStatus';

type Props = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'compact' | 'grow'
> & {
  question: string;
  message: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog stays open until it is done. Left out where confirming changes only this device. */
  write?: WriteStatus;
  onConfirm: () => void;
  children?: ReactNode;
};

/** A button for something that cannot be undone, with the dialog that asks first. */
export function ConfirmButton({
  question,
  message,
  cancelLabel,
  destructive,
  write,
  onConfirm,
  children,
  ...button
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  // Once the write has begun, it alone holds the dialog open.
  if (asking && write?.busy) setAsking(false);
  return (
    <>
      <Button needsNetwork={Boolean(write)} {...button} onPress={() => setAsking(true)} />
      <ConfirmationDialog
        visible={asking || Boolean(write?.busy || write?.failed)}
        title={question}
        message={message}
        confirmLabel={button.label}
        cancelLabel={cancelLabel}
        destructive={destructive}
        write={write}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          onConfirm();
          if (!write) setAsking(false);
        }}
      >
        {children}
      </ConfirmationDialog>
    </>
  );
}

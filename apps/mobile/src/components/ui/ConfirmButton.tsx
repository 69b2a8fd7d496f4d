import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { Confirmation } from './Confirmation';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'compact' | 'grow'> & {
  question: string;
  message: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog stays open, and cannot be dismissed, until the write has its answer. */
  write: { run: () => void; busy: boolean };
  children?: ReactNode;
};

/** A button for a write that cannot be undone, with the dialog that asks first. */
export function ConfirmButton({
  question,
  message,
  cancelLabel,
  destructive,
  write,
  children,
  ...button
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button needsNetwork {...button} onPress={() => setAsking(true)} />
      <Confirmation
        visible={asking || write.busy}
        title={question}
        message={message}
        confirmLabel={button.label}
        cancelLabel={cancelLabel}
        destructive={destructive}
        busy={write.busy}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          write.run();
          setAsking(false);
        }}
      >
        {children}
      </Confirmation>
    </>
  );
}

import { useImperativeHandle, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import type { WriteStatus } from './writeStatus';

type Props = { write: WriteStatus; onRetry: () => void };

/** Shows a write's failure inside a dialog or sheet, which would hide a toast. */
export function WriteError({ write, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { attach, error } = write;
  useImperativeHandle(attach, () => ({ showsError: true }), []);
  if (!error) return null;
  return (
    <Notice tone="danger" message={error.message}>
      {error.canRetry && (
        <Button
          compact
          needsNetwork
          variant="plainDanger"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}

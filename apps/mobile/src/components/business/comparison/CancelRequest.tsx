import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, Notice, type WriteStatus } from '@/components/ui';

type Props = { request: MoveRequest; write: WriteStatus; onConfirm: () => void };

/** The way to cancel, or why a booked move no longer has one. */
export function CancelRequest({ request, write, onConfirm }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isBooked = request.status === 'matched';
  if (!request.actions.includes('cancel'))
    return isBooked ? <Notice message={t('problems.cancel_too_late')} /> : null;
  return (
    <ConfirmButton
      destructive
      variant="plainDanger"
      label={t('comparison.cancel')}
      cancelLabel={t('comparison.keep')}
      question={t('comparison.cancelQuestion')}
      message={t(isBooked ? 'comparison.cancelMatched' : 'comparison.cancelOpen')}
      write={write} onConfirm={onConfirm}
    />
  );
}

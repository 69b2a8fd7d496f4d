import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, Notice } from '@/components/ui';
import type { RequestWrites } from '@/hooks/comparison/useRequestWrites';

type Props = { request: MoveRequest; cancel: RequestWrites['cancel'] };

/** The way to cancel, or why a booked move no longer has one. */
export function CancelRequest({
  request: { status, actions },
  cancel,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isBooked = status === 'matched';
  // There, cancelling is one of the answers to "did it happen?".
  if (actions.includes('confirmMove')) return null;
  if (!actions.includes('cancel'))
    return isBooked ? <Notice message={t('problems.cancel_too_late')} /> : null;
  const subject = isBooked ? 'booking' : 'request';
  return (
    <ConfirmButton
      destructive
      variant="plainDanger"
      label={t(`comparison.cancel.${subject}.label`)}
      cancelLabel={t('comparison.keep')}
      question={t(`comparison.cancel.${subject}.question`)}
      message={t(`comparison.cancel.${subject}.detail`)}
      {...cancel}
    />
  );
}

import type { RequestAction } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';
import type { RequestWrites } from '@/hooks/comparison/useRequestWrites';

type Props = { actions: RequestAction[]; writes: RequestWrites };

/** Lets the customer say whether a move took place, where the partner's word is not enough. */
export function OutcomeAnswers({ actions, writes }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (actions.includes('reopen')) {
    return (
      <ConfirmButton
        variant="plain"
        label={t('comparison.reopen')}
        question={t('comparison.reopenQuestion')}
        message={t('comparison.reopenDetail')}
        {...writes.reopen}
      />
    );
  }
  if (!actions.includes('confirmMove')) return null;
  return (
    <>
      <ConfirmButton
        label={t('comparison.happened')}
        question={t('comparison.happenedQuestion')}
        message={t('comparison.happenedDetail')}
        {...writes.confirmMove}
      />
      <ConfirmButton
        destructive
        variant="plainDanger"
        label={t('comparison.didNotHappen')}
        question={t('comparison.cancel.booking.question')}
        message={t('comparison.didNotHappenDetail')}
        {...writes.cancel}
      />
    </>
  );
}

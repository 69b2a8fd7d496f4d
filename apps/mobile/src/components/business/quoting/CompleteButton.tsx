import { isBeforeMove, type MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useCompleteJob } from '@/hooks/quoting/useJobWrites';
import { useFormat } from '@/i18n/useFormat';

/** The main action from the day of the move. Before it, it is quiet, and its dialog warns. */
export function CompleteButton({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, moveDate, customer } = request;
  const isEarly = isBeforeMove(moveDate, useNow());
  const { write, send } = useCompleteJob(id);
  const day = format.day(moveDate);
  return (
    <ConfirmButton
      compact={isEarly}
      variant={isEarly ? 'plain' : 'primary'}
      label={t('quotes.complete')}
      question={t('quotes.completeQuestion')}
      message={`${format.route(request)}\n${[day, customer?.displayName].filter(Boolean).join(' · ')}`}
      cancelLabel={t('quotes.notYet')}
      write={write}
      onConfirm={send}
    >
      {isEarly ? (
        <Notice
          tone="warning"
          title={t('quotes.early', { day })}
          message={t('quotes.earlyDetail')}
        />
      ) : (
        <Notice message={t('quotes.completeDetail')} />
      )}
    </ConfirmButton>
  );
}

import type { ReportedMove } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmButton, FactRow, FormTextField, ItemRow } from '@/components/ui';
import { useCancelMoveForm } from '@/hooks/support/useInquiryActions';
import { useFormat } from '@/i18n/useFormat';

import { QuoteTermRows } from '../comparison/QuoteTermRows';
import { requestStyle } from '../request/requestStyle';
import { PersonRow } from './PersonRow';

function CancelMoveButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control, write, send } = useCancelMoveForm(id);
  return (
    <ConfirmButton
      compact
      destructive
      variant="plainDanger"
      label={t('support.move.cancel')}
      question={t('support.move.question')}
      message={t('support.move.detail')}
      cancelLabel={t('support.move.keep')}
      write={write}
      onConfirm={send}
    >
      <FormTextField multiline control={control} name="reason" label={t('support.move.reason')} />
    </ConfirmButton>
  );
}

export function ReportedMoveDetails({ move }: { move: ReportedMove }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, partner, quote } = move;
  return (
    <Column gap="sm">
      <ItemRow
        {...requestStyle[status]}
        title={[move.origin, move.destination].map((end) => end && format.region(end)).join(' → ')}
        detail={[
          t(`terms.requestStatus.${status}`),
          format.date(move.moveDate),
          t(`terms.timeSlot.${move.timeSlot}`),
        ].join(' · ')}
      />
      <PersonRow label={t('terms.role.customer')} person={move.customer} />
      {partner && <PersonRow label={t('terms.role.partner')} person={partner} />}
      {quote && <FactRow label={t('support.move.quote')} value={format.won(quote.priceKrw)} />}
      {quote && <QuoteTermRows quote={quote} />}
      {(status === 'matched' || status === 'completed') && <CancelMoveButton id={move.id} />}
    </Column>
  );
}

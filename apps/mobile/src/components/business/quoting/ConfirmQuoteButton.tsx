import type { Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TapGuard } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useFormat } from '@/i18n/useFormat';
import { useUpdateQuoteMutation } from '@/store';
import { showToast } from '@/utils/toast';

type Props = { quote: Quote; requestRevision: number };

/** Stands by an outdated quote, for the move and on the terms that the screen shows. */
export function ConfirmQuoteButton({ quote, requestRevision }: Props): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().won(quote.priceKrw);
  const write = useWrite(useUpdateQuoteMutation(), {
    onDone: () => showToast({ tone: 'success', message: t('quotes.confirmed') }),
  });
  return (
    <TapGuard watch={requestRevision}>
      <Button
        grow
        label={t('quotes.confirm', { price })}
        write={write}
        onPress={() =>
          write.run({ id: quote.id, body: { requestRevision, revision: quote.revision } })
        }
      />
    </TapGuard>
  );
}

import type { Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TapGuard } from '@/components/ui';
import { useConfirmQuote } from '@/hooks/quoting/useQuoteWrites';
import { useFormat } from '@/i18n/useFormat';

type Props = { quote: Quote; requestRevision: number };

export function ConfirmQuoteButton({ quote, requestRevision }: Props): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().won(quote.priceKrw);
  const { write, send } = useConfirmQuote(quote, requestRevision);
  return (
    <TapGuard watch={requestRevision}>
      <Button grow label={t('quotes.confirm', { price })} write={write} onPress={send} />
    </TapGuard>
  );
}

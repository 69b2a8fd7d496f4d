import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import type { Action } from '@/hooks/quoting/useJobWrites';
import { useFormat } from '@/i18n/useFormat';

type Props = { priceKrw: number; confirmation: Action; onReprice: () => void };

/** A mover's two answers to a move that has changed under their quote. */
export function ConfirmOrReprice({ priceKrw, confirmation, onReprice }: Props): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().won(priceKrw);
  const { write, send } = confirmation;
  return (
    <Row align="stretch">
      <Button needsNetwork variant="secondary" label={t('quotes.reprice')} onPress={onReprice} />
      <Button grow label={t('quotes.confirm', { price })} write={write} onPress={send} />
    </Row>
  );
}

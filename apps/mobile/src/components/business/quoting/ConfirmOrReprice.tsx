import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, useIsLargeText } from '@/components/ui';
import type { Action } from '@/hooks/quoting/useJobWrites';
import { useFormat } from '@/i18n/useFormat';

type Props = { priceKrw: number; confirmation: Action; onReprice: () => void };

/** A mover's two answers to a move that has changed under their quote. */
export function ConfirmOrReprice({ priceKrw, confirmation, onReprice }: Props): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().won(priceKrw);
  const { write, send } = confirmation;
  // Side by side, large text would break the price over two lines.
  const isStacked = useIsLargeText();
  const Stack = isStacked ? Column : Row;
  return (
    <Stack gap="sm" align="stretch">
      <Button needsNetwork variant="secondary" label={t('quotes.reprice')} onPress={onReprice} />
      <Button
        grow={!isStacked}
        label={t('quotes.confirm', { price })}
        write={write}
        onPress={send}
      />
    </Stack>
  );
}

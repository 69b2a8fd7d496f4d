import type { ReceivedQuote, Service } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, TitledGroup } from '@/components/ui';

import { MissingServicesLine } from './MissingServicesLine';
import { QuoteHeader } from './QuoteHeader';
import { QuoteTermRows } from './QuoteTermRows';

type Props = {
  quote: ReceivedQuote;
  wants: Service[];
  /** How to reach the partner. */
  children: ReactNode;
};

/** The chosen terms in full, as the booking's record. */
export function BookedQuote({ quote, wants, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledGroup title={t('comparison.chosen')} detail={t('comparison.chosenDetail')}>
      <Card testID="quote-card">
        <QuoteHeader quote={quote} />
        <Divider />
        <QuoteTermRows quote={quote} />
        <MissingServicesLine wants={wants} includes={quote.includes} />
        {children}
      </Card>
    </TitledGroup>
  );
}

import {
  appraise,
  type MoveRequest,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TapGuard, Text, TitledGroup } from '@/components/ui';

import { BookedQuote } from './BookedQuote';
import { LostQuoteCard, QuoteCard } from './QuoteCard';
import { SortControl } from './SortControl';

type Props = {
  request: MoveRequest;
  quotes: ReceivedQuote[];
  sort: QuoteSort;
  onSort: (sort: QuoteSort) => void;
  onChoose: (quote: ReceivedQuote) => void;
  /** How to reach the partner who was chosen. */
  contact: ReactNode;
};

export function QuoteList({
  request: { wants, actions, chosenQuoteId },
  quotes,
  sort,
  onSort,
  onChoose,
  contact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = t('requests.quotes', { count: quotes.length });

  if (actions.includes('choose')) {
    const hasRivals = quotes.length > 1;
    return (
      <TitledGroup
        title={count}
        gap="sm"
        action={hasRivals && <SortControl sort={sort} onChange={onSort} />}
      >
        {quotes.map((quote, position) => (
          <TapGuard key={quote.id} watch={position}>
            <QuoteCard
              quote={quote}
              wants={wants}
              appraisal={hasRivals ? appraise(quote, quotes, wants) : undefined}
              onChoose={onChoose}
            />
          </TapGuard>
        ))}
        <Text variant="tiny" ink="secondary">
          {t('comparison.vat')}
        </Text>
      </TitledGroup>
    );
  }

  const chosen = quotes.find(({ id }) => id === chosenQuoteId);
  const rest = quotes.filter((quote) => quote !== chosen);
  return (
    <>
      {chosen && (
        <BookedQuote quote={chosen} wants={wants}>
          {contact}
        </BookedQuote>
      )}
      {rest.length > 0 && (
        <TitledGroup title={chosen ? t('comparison.others') : count} gap="sm">
          {rest.map((quote) => (
            <LostQuoteCard key={quote.id} quote={quote} />
          ))}
        </TitledGroup>
      )}
    </>
  );
}

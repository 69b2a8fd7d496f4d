import {
  appraise,
  type MoveRequest,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledGroup } from '@/components/ui';

import { ChooseButton } from './ChooseButton';
import { QuoteCard } from './QuoteCard';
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
  request: { wants, actions },
  quotes,
  sort,
  onSort,
  onChoose,
  contact,
}: Props): ReactElement {
  const { t } = useTranslation();
  const won = quotes.find(({ status }) => status === 'won');
  const rest = quotes.filter((quote) => quote !== won);
  const mayChoose = actions.includes('choose');
  const hasRivals = mayChoose && rest.length > 1;

  return (
    <>
      {won && (
        <TitledGroup title={t('comparison.chosen')}>
          <QuoteCard quote={won} wants={wants}>
            {contact}
          </QuoteCard>
        </TitledGroup>
      )}
      {rest.length > 0 && (
        <TitledGroup
          title={won ? t('comparison.others') : t('requests.quotes', { count: rest.length })}
          detail={mayChoose ? t('comparison.vat') : undefined}
        >
          {hasRivals && <SortControl sort={sort} onChange={onSort} />}
          {rest.map((quote) => (
            <QuoteCard
              key={quote.id}
              quote={quote}
              wants={wants}
              appraisal={hasRivals ? appraise(quote, rest, wants) : undefined}
            >
              {mayChoose && <ChooseButton quote={quote} onChoose={onChoose} />}
            </QuoteCard>
          ))}
        </TitledGroup>
      )}
    </>
  );
}

import type { QuoteTerms } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FactRow, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { namedTerms, termTexts } from './termTexts';

export function QuoteNote({ label, note }: { label: string; note: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="small" ink="secondary">
        {label}
      </Text>
      <Text selectable variant="small">
        {note}
      </Text>
    </Column>
  );
}

type Props = { quote: QuoteTerms; omit?: (typeof namedTerms)[number] };

/** The terms beside the price, in full. */
export function QuoteTermRows({ quote, omit }: Props): ReactElement {
  const { t } = useTranslation();
  const texts = termTexts(quote, useFormat());
  return (
    <Column gap="sm">
      {namedTerms
        .filter((term) => term !== omit)
        .map((term) => (
          <FactRow key={term} label={t(`comparison.term.${term}`)} value={texts[term]} />
        ))}
      {quote.note ? <QuoteNote label={t('comparison.term.note')} note={quote.note} /> : null}
    </Column>
  );
}

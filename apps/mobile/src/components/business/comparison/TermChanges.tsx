import type { Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { namedTerms, termTexts } from './termTexts';

/** What a partner changed while the customer was deciding, each with what it was before. */
export function TermChanges({ before, after }: { before: Quote; after: Quote }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const was = termTexts(before, format);
  const now = termTexts(after, format);
  const changes = [
    before.priceKrw !== after.priceKrw &&
      t('comparison.earlierPrice', { price: format.won(before.priceKrw) }),
    ...namedTerms.map(
      (term) =>
        was[term] !== now[term] && `${t(`comparison.term.${term}`)}: ${was[term]} → ${now[term]}`,
    ),
    before.note !== after.note && t('comparison.noteChanged'),
  ];
  return (
    <Notice
      tone="danger"
      title={t('problems.quote_changed')}
      message={changes.filter(Boolean).join('\n')}
    />
  );
}

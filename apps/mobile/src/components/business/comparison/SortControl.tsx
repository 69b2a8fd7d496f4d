import { quoteSorts, type QuoteSort } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui';

type Props = { sort: QuoteSort; onChange: (sort: QuoteSort) => void };

export function SortControl({ sort, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('comparison.sortBy')}
      options={quoteSorts.map((value) => ({ value, label: t(`comparison.sort.${value}`) }))}
      value={sort}
      onChange={onChange}
    />
  );
}

import { INSURANCE_WARNING_DAYS } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecheckCard } from '@/components/business/operator/RecheckCard';
import { ListScreen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useBackToMore } from '@/hooks/operator/sections';
import { useListRechecksInfiniteQuery } from '@/store';

export default function Rechecks(): ReactElement {
  const { t } = useTranslation();
  const back = useBackToMore();
  const query = useListRechecksInfiniteQuery();
  return (
    <ListScreen
      wide
      title={t('tabs.rechecks')}
      back={back}
      query={query}
      keyOf={(partner) => partner.userId}
      renderItem={(partner) => <RecheckCard partner={partner} />}
      empty={
        <EmptyView
          icon="checkmark-done"
          tone="success"
          title={t('operator.noRechecks')}
          message={t('operator.noRechecksDetail', { days: INSURANCE_WARNING_DAYS })}
        />
      }
    />
  );
}

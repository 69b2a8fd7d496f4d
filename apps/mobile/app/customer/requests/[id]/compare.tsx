import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/business/comparison/ChoiceDialog';
import { ComparisonTable } from '@/components/business/comparison/ComparisonTable';
import { SortControl } from '@/components/business/comparison/SortControl';
import { FixedScreen, QueryView, shownData } from '@/components/layout';
import { EmptyView, Row, Text } from '@/components/ui';
import { useComparison } from '@/hooks/comparison/useComparison';

export default function Compare(): ReactElement {
  const { t } = useTranslation();
  const { id, requestQuery, quotesQuery, quotes, sort, setSort, choice, refetch } = useComparison();
  const detail: Href = `/customer/requests/${id}`;

  // The request's own screen says what became of it.
  const isSettled = shownData(requestQuery)?.actions.includes('choose') === false;
  useEffect(() => {
    if (isSettled) router.dismissTo(detail);
  }, [isSettled, detail]);

  const toolbar = (
    <Row wrap gap="none" justify="space-between">
      <Text variant="tiny" ink="secondary">
        {t('comparison.vat')}
      </Text>
      <SortControl sort={sort} onChange={setSort} />
    </Row>
  );

  return (
    <FixedScreen
      wide
      title={t('comparison.compareTitle')}
      back={detail}
      pinned={toolbar}
      onRefresh={refetch}
    >
      <QueryView query={requestQuery}>
        {(request) => (
          <>
            <QueryView query={quotesQuery}>
              {({ items }) =>
                items.length === 0 ? (
                  <EmptyView icon="grid-outline" title={t('requests.noQuotes')} />
                ) : (
                  <ComparisonTable quotes={quotes} wants={request.wants} onChoose={choice.open} />
                )
              }
            </QueryView>
            <ChoiceDialog choice={choice} request={request} quotes={quotes} />
          </>
        )}
      </QueryView>
    </FixedScreen>
  );
}

import type { LoggedDecision } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPartner, openSubmission } from '@/components/business/operator/links';
import { groundsText, whenAndWho } from '@/components/business/verification/describe';
import { eventStyle } from '@/components/business/verification/statusStyle';
import { ListScreen } from '@/components/layout';
import { Card, EmptyView, ItemRow, Text } from '@/components/ui';
import { useBackToMore } from '@/hooks/operator/sections';
import { useFormat } from '@/i18n/useFormat';
import { useListDecisionsInfiniteQuery } from '@/store';

function DecisionCard({ decision }: { decision: LoggedDecision }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { event, submissionId, partnerId, former } = decision;
  const grounds = groundsText(decision, t);
  const open = (): void => (submissionId ? openSubmission(submissionId) : openPartner(partnerId));
  return (
    <Card gap="sm" onPress={former ? undefined : open}>
      <ItemRow
        {...eventStyle[event]}
        title={former ? t('terms.formerUser') : decision.businessName}
        detail={whenAndWho(decision, format)}
      />
      <Text variant="smallStrong">{t(`terms.verificationEvent.${event}`)}</Text>
      {grounds ? <Text variant="small">{grounds}</Text> : null}
    </Card>
  );
}

export default function DecisionLog(): ReactElement {
  const { t } = useTranslation();
  const back = useBackToMore();
  const query = useListDecisionsInfiniteQuery();
  return (
    <ListScreen
      wide
      title={t('tabs.decisions')}
      back={back}
      query={query}
      keyOf={(decision) => decision.id}
      renderItem={(decision) => <DecisionCard decision={decision} />}
      empty={
        <EmptyView
          icon="receipt-outline"
          title={t('operator.emptyLog')}
          message={t('operator.emptyLogDetail')}
        />
      }
    />
  );
}

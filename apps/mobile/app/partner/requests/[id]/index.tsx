import { limits, type MoveRequest } from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompleteButton } from '@/components/business/quoting/CompleteButton';
import { CustomerContact } from '@/components/business/quoting/CustomerContact';
import { GateNotice } from '@/components/business/quoting/GateNotice';
import { OwnQuote } from '@/components/business/quoting/OwnQuote';
import { Countdown } from '@/components/business/request/Countdown';
import { MoveSummary } from '@/components/business/request/MoveSummary';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button, Notice, Row, Text } from '@/components/ui';
import { useCompleteJob } from '@/hooks/quoting/useCompleteJob';
import { useGetRequestQuery, useGetVerificationQuery } from '@/store';

function MainAction({ request: { id, actions } }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const complete = useCompleteJob(id);
  if (actions.includes('complete')) return <CompleteButton write={complete} />;
  return (
    <Button
      needsNetwork
      label={t(actions.includes('quote') ? 'quotes.write' : 'quotes.edit')}
      onPress={() => router.push(`/partner/requests/${id}/quote`)}
    />
  );
}

export default function RequestView(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const profile = useGetVerificationQuery().currentData;
  const shown = shownData(query);

  return (
    <Screen
      title={t('quotes.request')}
      back="/partner"
      onRefresh={query.refetch}
      footer={shown?.actions.length ? <MainAction request={shown} /> : undefined}
    >
      {profile !== undefined && <GateNotice profile={profile} />}
      <QueryView query={query}>
        {(request) => (
          <>
            {request.status === 'open' && (
              <Row wrap justify="space-between">
                <Countdown
                  variant="figure"
                  deadline={request.quoteDeadline}
                  onElapsed={query.refetch}
                />
                <Text variant="small" ink="secondary">
                  {t('quotes.places', {
                    taken: request.quoteCount,
                    places: limits.quotesPerRequest,
                  })}
                </Text>
              </Row>
            )}
            <CustomerContact request={request} />
            {request.myQuote && <OwnQuote quote={request.myQuote} request={request} />}
            <MoveSummary move={request} />
            {request.status === 'open' && (
              <Notice icon="lock-closed" message={t('quotes.masked')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

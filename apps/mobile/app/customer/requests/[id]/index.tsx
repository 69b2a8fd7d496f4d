import type { MoveRequest, QuoteSort } from '@moving-quotes/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { CancelRequest } from '@/components/business/comparison/CancelRequest';
import { ChoiceDialog } from '@/components/business/comparison/ChoiceDialog';
import { QuoteList } from '@/components/business/comparison/QuoteList';
import { StatusCard } from '@/components/business/comparison/StatusCard';
import { PhoneActions } from '@/components/business/contact/PhoneActions';
import { MoveSummary } from '@/components/business/request/MoveSummary';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button, TitledGroup } from '@/components/ui';
import { useComparison } from '@/hooks/comparison/useComparison';
import { useWrite } from '@/hooks/forms/useWrite';
import { useCancelRequestMutation, useGetPartnerQuery } from '@/store';

function useMainAction(request: MoveRequest | undefined, sort: QuoteSort): ReactElement | null {
  const { t } = useTranslation();
  if (!request) return null;
  const { id, actions, quoteCount } = request;
  if (actions.includes('review')) {
    const write = (): void => router.push(`/customer/requests/${id}/review`);
    return <Button needsNetwork icon="star" label={t('reviews.write')} onPress={write} />;
  }
  if (actions.includes('repost')) {
    const repost = (): void => router.push(`/customer/new?from=${id}`);
    return <Button label={t('comparison.repost')} onPress={repost} />;
  }
  if (actions.includes('choose') && quoteCount > 1) {
    const compare = (): void => router.push(`/customer/requests/${id}/compare?sort=${sort}`);
    return <Button icon="grid-outline" label={t('comparison.compare')} onPress={compare} />;
  }
  return null;
}

export default function RequestDetail(): ReactElement {
  const { t } = useTranslation();
  const { id, requestQuery, quotesQuery, quotes, sort, setSort, choice, refetch } = useComparison();
  const shown = shownData(requestQuery);
  const mainAction = useMainAction(shown, sort);
  const cancel = useWrite(useCancelRequestMutation());
  const chosen = quotes.find(({ status, partner }) => status === 'won' && !partner.former);
  const partner = shownData(useGetPartnerQuery(chosen ? { id: chosen.partnerId } : skipToken));

  // Choosing and cancelling happen far down the screen, and their outcome shows at its top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [shown?.status]);

  return (
    <Screen
      title={t('comparison.title')}
      back="/customer"
      scrollRef={scroll}
      onRefresh={refetch}
      footer={mainAction}
    >
      <QueryView query={requestQuery}>
        {(request) => (
          <>
            <StatusCard request={request} onDeadline={refetch} />
            {request.quoteCount > 0 && (
              <QueryView query={quotesQuery}>
                {() => (
                  <QuoteList
                    request={request}
                    quotes={quotes}
                    sort={sort}
                    onSort={setSort}
                    onChoose={choice.open}
                    contact={partner && <PhoneActions phone={partner.businessPhone} />}
                  />
                )}
              </QueryView>
            )}
            <TitledGroup title={t('comparison.details')}>
              <MoveSummary move={request} />
            </TitledGroup>
            <CancelRequest
              request={request}
              write={cancel} onConfirm={() => cancel.run({ id })}
            />
            <ChoiceDialog choice={choice} wants={request.wants} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

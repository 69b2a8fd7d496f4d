import type { MoveRequest, QuoteSort } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { CancelRequest } from '@/components/business/booking/CancelRequest';
import { DetailPlaceholder } from '@/components/business/booking/DetailPlaceholder';
import { OutcomeAnswers } from '@/components/business/booking/OutcomeAnswers';
import { RequestTimeline } from '@/components/business/booking/RequestTimeline';
import { StatusCard } from '@/components/business/booking/StatusCard';
import { ChoiceDialog } from '@/components/business/comparison/ChoiceDialog';
import { QuoteList } from '@/components/business/comparison/QuoteList';
import { PhoneActions } from '@/components/business/contact/PhoneActions';
import { MoveSummary } from '@/components/business/request/MoveSummary';
import { OwnReview } from '@/components/business/review/OwnReview';
import { QueryView, Screen, shownData } from '@/components/layout';
import {
  Button,
  ItemRow,
  Placeholder,
  PlaceholderBlock,
  TapGuard,
  TitledGroup,
} from '@/components/ui';
import { sizes } from '@/design-system';
import { useComparison } from '@/hooks/comparison/useComparison';
import { useRequestWrites } from '@/hooks/comparison/useRequestWrites';
import { useGetPartnerQuery } from '@/store';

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

function PartnerPhone({ id }: { id: string }): ReactElement {
  const placeholder = (
    <Placeholder>
      <PlaceholderBlock height={sizes.control} />
    </Placeholder>
  );
  return (
    <QueryView query={useGetPartnerQuery({ id })} placeholder={placeholder}>
      {({ businessPhone }) => <PhoneActions phone={businessPhone} />}
    </QueryView>
  );
}

function MoveDetails({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const edit = request.actions.includes('edit') && (
    <Button
      compact
      needsNetwork
      variant="plain"
      icon="create-outline"
      label={t('common.edit')}
      accessibilityLabel={t('comparison.edit')}
      onPress={() => router.push(`/customer/requests/${request.id}/edit`)}
    />
  );
  return (
    <TitledGroup title={t('comparison.details')} action={edit}>
      <MoveSummary move={request} />
    </TitledGroup>
  );
}

export default function RequestDetail(): ReactElement {
  const { t } = useTranslation();
  const { id, requestQuery, quotesQuery, quotes, sort, setSort, choice, refetch } = useComparison();
  const shown = shownData(requestQuery);
  const mainAction = useMainAction(shown, sort);
  const writes = useRequestWrites(id, shown?.status);
  const reachable = quotes.find(({ status, partner }) => status === 'won' && !partner.former);

  // Choosing and cancelling happen far down the screen, and their outcome shows at its top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [shown?.status]);

  return (
    <Screen
      title={t('comparison.title')}
      back="/customer"
      gap="lg"
      scrollRef={scroll}
      onRefresh={refetch}
      footer={mainAction}
    >
      <QueryView query={requestQuery} placeholder={<DetailPlaceholder withStatus />}>
        {(request) => (
          <TapGuard watch={request.status}>
            <StatusCard request={request}>
              <OutcomeAnswers actions={request.actions} writes={writes} />
            </StatusCard>
            {request.review && <OwnReview review={request.review} />}
            {request.quoteCount > 0 && (
              <QueryView query={quotesQuery} placeholder={<DetailPlaceholder />}>
                {() => (
                  <QuoteList
                    request={request}
                    quotes={quotes}
                    sort={sort}
                    onSort={setSort}
                    onChoose={choice.open}
                    contact={reachable && <PartnerPhone id={reachable.partnerId} />}
                  />
                )}
              </QueryView>
            )}
            <RequestTimeline request={request} />
            <MoveDetails request={request} />
            {request.chosenQuoteId && (
              <ItemRow
                icon="flag"
                tone="neutral"
                title={t('comparison.reportProblem')}
                detail={t('comparison.reportProblemDetail')}
                onPress={() => router.push(`/settings/inquiries?requestId=${id}`)}
              />
            )}
            <CancelRequest request={request} cancel={writes.cancel} />
            <ChoiceDialog choice={choice} request={request} quotes={quotes} />
          </TapGuard>
        )}
      </QueryView>
    </Screen>
  );
}

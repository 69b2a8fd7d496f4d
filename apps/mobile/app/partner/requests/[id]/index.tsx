import { isBeforeMove, limits, type MoveRequest } from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { CompleteButton } from '@/components/business/quoting/CompleteButton';
import { ConfirmOrReprice } from '@/components/business/quoting/ConfirmOrReprice';
import { CustomerContact } from '@/components/business/quoting/CustomerContact';
import { DayHeading } from '@/components/business/quoting/DayHeading';
import { GateNotice } from '@/components/business/quoting/GateNotice';
import { JobActions } from '@/components/business/quoting/JobActions';
import { MoveChanges } from '@/components/business/quoting/MoveChanges';
import { OwnQuote } from '@/components/business/quoting/OwnQuote';
import { SameDayNotice } from '@/components/business/quoting/SameDayNotice';
import { WithdrawButton } from '@/components/business/quoting/WithdrawButton';
import { Countdown } from '@/components/business/request/Countdown';
import { MoveSummary } from '@/components/business/request/MoveSummary';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button, Notice, Row, TapGuard, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useConfirmQuote, useWithdrawQuote } from '@/hooks/quoting/useQuoteWrites';
import { useGetRequestQuery, useGetVerificationQuery } from '@/store';

function useMainAction(request: MoveRequest | undefined): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const confirmation = useConfirmQuote(request);
  if (!request) return null;
  const { id, actions, myQuote } = request;
  const openForm = (): void => router.push(`/partner/requests/${id}/quote`);

  if (myQuote && actions.includes('confirmQuote')) {
    return (
      <TapGuard watch={request.revision}>
        <ConfirmOrReprice
          priceKrw={myQuote.priceKrw}
          confirmation={confirmation}
          onReprice={openForm}
        />
      </TapGuard>
    );
  }
  if (actions.includes('quote'))
    return <Button needsNetwork label={t('quotes.write')} onPress={openForm} />;
  if (actions.includes('editQuote'))
    return <Button needsNetwork label={t('quotes.edit')} onPress={openForm} />;
  const isDue = actions.includes('complete') && !isBeforeMove(request.moveDate, now);
  return isDue ? <CompleteButton request={request} /> : null;
}

function Details({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const { myQuote, actions, quoteCount } = request;
  const withdrawal = useWithdrawQuote(myQuote);
  const isOpen = request.status === 'open';
  const isChosen = myQuote?.id === request.chosenQuoteId;
  const mayWithdraw = actions.includes('withdrawQuote');
  return (
    <>
      {isOpen && (
        <Row wrap justify="space-between">
          <Countdown variant="figure" deadline={request.quoteDeadline} />
          <Text variant="small" ink="secondary">
            {t('quotes.places', { taken: quoteCount, places: limits.quotesPerRequest })}
          </Text>
        </Row>
      )}
      <MoveChanges request={request} />
      {mayWithdraw && !actions.includes('editQuote') && (
        <Notice tone="warning" message={t('problems.move_not_served')} />
      )}
      <SameDayNotice request={request} />
      {isChosen && request.status === 'matched' && <DayHeading day={request.moveDate} />}
      <CustomerContact customer={request.customer} />
      {myQuote && <OwnQuote quote={myQuote} request={request} />}
      <MoveSummary move={request} />
      {isOpen && <Notice icon="lock-closed" message={t('quotes.masked')} />}
      {mayWithdraw && myQuote?.outdated && <WithdrawButton {...withdrawal} />}
      {isChosen && <JobActions request={request} />}
    </>
  );
}

export default function RequestView(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const profile = shownData(useGetVerificationQuery());
  const shown = shownData(query);

  // What has changed, or how the move ended, shows at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [shown?.status, shown?.revision]);

  return (
    <Screen
      title={t('quotes.request')}
      back="/partner"
      scrollRef={scroll}
      onRefresh={query.refetch}
      footer={useMainAction(shown)}
    >
      {profile !== undefined && <GateNotice profile={profile} />}
      <QueryView query={query}>{(request) => <Details request={request} />}</QueryView>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BellButton } from '@/components/business/notices/BellButton';
import { RequestCard } from '@/components/business/request/RequestCard';
import { PushOffer } from '@/components/business/settings/PushOffer';
import {
  DiscardDraftDialog,
  type DiscardReason,
} from '@/components/business/wizard/DiscardDraftDialog';
import { DraftCard } from '@/components/business/wizard/DraftCard';
import { OpenCapNotice } from '@/components/business/wizard/OpenCapNotice';
import { StartCard } from '@/components/business/wizard/StartCard';
import { ListScreen } from '@/components/layout';
import { EmptyView, TitledGroup } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useBell } from '@/hooks/notices/useInbox';
import { usePushOffer } from '@/hooks/notices/usePush';
import { firstUnfinishedStep, pathOfStep } from '@/hooks/wizard/moveSteps';
import { useIsAtOpenCap } from '@/hooks/wizard/useIsAtOpenCap';
import { useMoveDraft } from '@/hooks/wizard/useMoveDraft';
import { useListRequestsInfiniteQuery } from '@/store';

export default function Home(): ReactElement {
  const { t } = useTranslation();
  const requests = useListRequestsInfiniteQuery();
  const isAtCap = useIsAtOpenCap(requests.currentData);
  const hasRequests = Boolean(requests.currentData?.pages[0]?.items.length);
  const bell = useBell('customer');
  const pushOffer = usePushOffer();
  const { draft, isStarted, discard } = useMoveDraft();
  const step = firstUnfinishedStep(draft, useNow());
  const [asking, setAsking] = useState<DiscardReason>();

  const start = (): void => router.navigate(pathOfStep('type'));

  function discardDraft(): void {
    discard();
    setAsking(undefined);
    if (asking === 'restart') start();
  }

  return (
    <>
      <ListScreen
        title={t('tabs.home')}
        actions={<BellButton {...bell} />}
        query={requests}
        header={
          <>
            <StartCard
              disabled={isAtCap}
              onStart={isStarted ? (): void => setAsking('restart') : start}
            />
            {isAtCap && <OpenCapNotice />}
            {isStarted && (
              <DraftCard
                draft={draft}
                step={step}
                onContinue={() => router.navigate(pathOfStep(step))}
                onDiscard={() => setAsking('discard')}
              />
            )}
            {hasRequests && pushOffer && <PushOffer {...pushOffer} />}
            {hasRequests && <TitledGroup title={t('wizard.myMoves')} />}
          </>
        }
        keyOf={(request) => request.id}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onPress={() => router.push(`/customer/requests/${request.id}`)}
          />
        )}
        empty={
          <EmptyView
            icon="cube-outline"
            title={t('wizard.noMoves')}
            message={t('wizard.noMovesDetail')}
          />
        }
      />
      {asking && (
        <DiscardDraftDialog
          reason={asking}
          onDiscard={discardDraft}
          onKeep={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

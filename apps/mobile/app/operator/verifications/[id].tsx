import type { ApprovalCheck, SubmissionReview } from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalChecks } from '@/components/business/operator/ApprovalChecks';
import { ChangeMark } from '@/components/business/operator/ChangeMark';
import { ClosedNotice } from '@/components/business/operator/ClosedNotice';
import { CountChip } from '@/components/business/operator/CountChip';
import { DecisionBar } from '@/components/business/operator/DecisionBar';
import { DocumentSheets } from '@/components/business/operator/DocumentSheets';
import { openPartner, openSubmission } from '@/components/business/operator/links';
import { RejectSheet } from '@/components/business/operator/RejectSheet';
import { ReviewFlags } from '@/components/business/operator/ReviewFlags';
import { TypedFields } from '@/components/business/operator/TypedFields';
import { ServiceFacts } from '@/components/business/verification/Facts';
import { History } from '@/components/business/verification/History';
import { MissingData, Screen, shownData, SplitScreen, useIsWide } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useDecision } from '@/hooks/verification/useDecision';
import { useGetQueueCountsQuery, useGetSubmissionReviewQuery, useListRegionsQuery } from '@/store';
import { showToast } from '@/utils/toast';

const QUEUE = '/operator';

function Review({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const regions = useListRegionsQuery();
  const waiting = useGetQueueCountsQuery().data?.verifications;
  const { submission, partner } = review;
  const name = submission.businessName;
  const isOpen = submission.status === 'pending' && partner.verification !== 'suspended';

  const [checks, setChecks] = useState<ApprovalCheck[]>([]);
  const [rejecting, setRejecting] = useState(false);
  const decision = useDecision(review, (verdict, nextId) => {
    setRejecting(false);
    showToast({ tone: 'success', message: t(`operator.decision.${verdict}`, { name }) });
    if (nextId) router.replace(`/operator/verifications/${nextId}`);
    else router.dismissTo(QUEUE);
  });

  const checklist = (
    <ApprovalChecks inline={isWide} review={review} checks={checks} onChange={setChecks} />
  );
  const frame = {
    title: t('operator.review'),
    back: QUEUE,
    footer: isOpen ? (
      <DecisionBar
        checks={checks}
        checklist={isWide && checklist}
        approval={decision.approval}
        onApprove={() => decision.approve(checks)}
        onReject={() => setRejecting(true)}
      />
    ) : (
      <ClosedNotice review={review} />
    ),
    actions: (
      <>
        {isWide && <CountChip count={waiting} />}
        <IconButton
          icon="person-circle-outline"
          label={t('operator.partner')}
          onPress={() => openPartner(partner.userId)}
        />
      </>
    ),
  } as const;

  const documents = <DocumentSheets review={review} zoomInPlace={isWide} />;
  const details = (
    <>
      <ReviewFlags review={review} />
      <TypedFields review={review} />
      {!isWide && documents}
      {!isWide && isOpen && checklist}
      <ServiceFacts
        offering={submission}
        regions={regions.data?.items}
        markOf={(target) => <ChangeMark review={review} target={target} />}
      />
      <History profile={partner} onOpen={openSubmission} />
      {isOpen && rejecting && (
        <RejectSheet
          submission={submission}
          control={decision.rejectionForm.control}
          write={decision.rejection}
          onReject={decision.reject}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );

  return isWide ? (
    <SplitScreen {...frame} side={details}>
      {documents}
    </SplitScreen>
  ) : (
    <Screen {...frame}>{details}</Screen>
  );
}

export default function ApplicationReview(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetSubmissionReviewQuery({ id });
  const review = shownData(query);

  // The key keeps one application's ticks from carrying over to the next.
  return review ? (
    <Review key={id} review={review} />
  ) : (
    <Screen wide title={t('operator.review')} back={QUEUE}>
      <MissingData query={query} />
    </Screen>
  );
}

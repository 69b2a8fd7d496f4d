import {
  approvalSchema,
  rejectionSchema,
  type ApprovalCheck,
  type DecisionOutcome,
  type SubmissionReview,
} from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalChecks } from '@/components/business/operator/ApprovalChecks';
import { ClosedNotice } from '@/components/business/operator/ClosedNotice';
import { DocumentSheets } from '@/components/business/operator/DocumentSheets';
import { RejectSheet } from '@/components/business/operator/RejectSheet';
import { ReviewFlags } from '@/components/business/operator/ReviewFlags';
import { TypedFields } from '@/components/business/operator/TypedFields';
import { ServiceFacts } from '@/components/business/verification/Facts';
import { History } from '@/components/business/verification/History';
import { MissingData, Screen, shownData, SplitScreen, useIsWide } from '@/components/layout';
import { Button, FieldMessage, IconButton, Row } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import {
  useApproveSubmissionMutation,
  useGetSubmissionReviewQuery,
  useListRegionsQuery,
  useRejectSubmissionMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

const QUEUE = '/operator';

function Review({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const regions = useListRegionsQuery();
  const { submission, partner } = review;
  const { submissionId: id, businessName: name } = submission;
  const isOpen = submission.status === 'pending' && partner.verification !== 'suspended';

  const [checks, setChecks] = useState<ApprovalCheck[]>([]);
  const [rejecting, setRejecting] = useState(false);
  const form = useSchemaForm(rejectionSchema, {
    mode: 'onSubmit',
    defaultValues: { reason: '', issues: [] },
  });
  const mayApprove = approvalSchema.safeParse({ checks }).success;

  const openNext =
    (outcome: 'approved' | 'rejected') =>
    ({ nextSubmissionId }: DecisionOutcome): void => {
      setRejecting(false);
      showToast({ tone: 'success', message: t(`operator.${outcome}`, { name }) });
      if (nextSubmissionId) router.replace(`/operator/verifications/${nextSubmissionId}`);
      else router.dismissTo(QUEUE);
    };
  const approve = useWrite(useApproveSubmissionMutation(), { onDone: openNext('approved') });
  const reject = useWrite(useRejectSubmissionMutation(), { form, onDone: openNext('rejected') });

  const decisionButtons = (
    <>
      {!mayApprove && <FieldMessage hint={t('operator.tickToApprove')} />}
      <Row>
        <Button
          grow
          needsNetwork
          variant="secondary"
          label={t('operator.reject')}
          disabled={approve.busy}
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          label={t('operator.approve')}
          disabled={!mayApprove}
          write={approve}
          onPress={() => approve.run({ id, body: { checks } })}
        />
      </Row>
    </>
  );
  const frame = {
    title: t('operator.review'),
    back: QUEUE,
    footer: isOpen ? decisionButtons : <ClosedNotice review={review} />,
    actions: (
      <IconButton
        icon="person-circle-outline"
        label={t('operator.partner')}
        onPress={() => router.push(`/operator/partners/${partner.userId}`)}
      />
    ),
  } as const;

  const documents = <DocumentSheets review={review} zoomInPlace={isWide} />;
  const details = (
    <>
      <ReviewFlags review={review} />
      <TypedFields review={review} />
      {!isWide && documents}
      {isOpen && <ApprovalChecks submission={submission} checks={checks} onChange={setChecks} />}
      <ServiceFacts offering={submission} regions={regions.data?.items} />
      <History profile={partner} />
      {isOpen && rejecting && (
        <RejectSheet
          submission={submission}
          control={form.control}
          write={reject}
          onReject={form.handleSubmit((body) => reject.run({ id, body }))}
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

import type { IssueTarget, PartnerDetail } from '@moving-quotes/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountHolder } from '@/components/business/operator/AccountHolder';
import { HometaxButton } from '@/components/business/operator/HometaxButton';
import { openSubmission } from '@/components/business/operator/links';
import { PartnerHeader } from '@/components/business/operator/PartnerHeader';
import { RecheckButton } from '@/components/business/operator/RecheckButton';
import { SanctionButton } from '@/components/business/operator/SanctionButton';
import {
  BusinessFacts,
  DocumentFacts,
  ServiceFacts,
} from '@/components/business/verification/Facts';
import { History } from '@/components/business/verification/History';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Column, Row } from '@/components/ui';
import { useGetPartnerProfileQuery, useListRegionsQuery } from '@/store';

function Sanctions({ partner }: { partner: PartnerDetail }): ReactElement {
  const { t } = useTranslation();
  const { userId, verification, verifiedAt, revoked } = partner;
  const sanction = verification === 'suspended' ? 'reinstate' : 'suspend';
  return (
    <Row>
      {verifiedAt && <SanctionButton partnerId={userId} sanction="revoke" />}
      <SanctionButton
        key={sanction}
        partnerId={userId}
        sanction={sanction}
        message={revoked ? t('operator.reinstate.afterRevocation') : undefined}
      />
    </Row>
  );
}

function Details({ partner }: { partner: PartnerDetail }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const { approvedSubmission: approved, account } = partner;
  const shown = approved ?? partner.submission;
  const markOf = (target: IssueTarget): ReactNode =>
    target === 'representativeName' && (
      <AccountHolder account={account} representativeName={shown.representativeName} />
    );
  return (
    <>
      <PartnerHeader partner={partner} />
      <Column gap="sm">
        <BusinessFacts business={shown} markOf={markOf} />
        <HometaxButton bizRegNo={shown.bizRegNo} />
        {/* A new date closes the dialog, also when the reply to its call was lost. */}
        {partner.verification === 'approved' && (
          <RecheckButton key={partner.verifiedAt} partner={partner} />
        )}
      </Column>
      <ServiceFacts offering={partner} regions={regions.data?.items} />
      <DocumentFacts
        title={t(approved ? 'verification.approvedDocuments' : 'operator.sentDocuments')}
        documents={shown.documents}
      />
      <History profile={partner} onOpen={openSubmission} />
    </>
  );
}

export default function PartnerRecord(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPartnerProfileQuery({ id });
  const shown = shownData(query);
  return (
    <Screen
      title={t('operator.partner')}
      back="/operator/partners"
      onRefresh={query.refetch}
      footer={shown && <Sanctions partner={shown} />}
    >
      <QueryView query={query}>{(partner) => <Details partner={partner} />}</QueryView>
    </Screen>
  );
}

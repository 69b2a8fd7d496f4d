import { reasonSchema } from '@moving-quotes/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartnerHeader } from '@/components/business/operator/PartnerHeader';
import {
  BusinessFacts,
  DocumentFacts,
  ServiceFacts,
} from '@/components/business/verification/Facts';
import { History } from '@/components/business/verification/History';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button, ConfirmationDialog, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import {
  useGetPartnerProfileQuery,
  useListRegionsQuery,
  useReinstatePartnerMutation,
  useSuspendPartnerMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

type Sanction = 'suspend' | 'reinstate';

function SanctionButton({ id, sanction }: { id: string; sanction: Sanction }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const mutations = {
    suspend: useSuspendPartnerMutation(),
    reinstate: useReinstatePartnerMutation(),
  };
  const write = useWrite(mutations[sanction], {
    form,
    onDone: () => {
      setAsking(false);
      showToast({ tone: 'success', message: t(`operator.${sanction}.done`) });
    },
  });
  const label = t(`operator.${sanction}.action`);

  return (
    <>
      <Button
        needsNetwork
        variant={sanction === 'suspend' ? 'plainDanger' : 'primary'}
        label={label}
        onPress={() => setAsking(true)}
      />
      <ConfirmationDialog
        visible={asking}
        destructive={sanction === 'suspend'}
        title={t(`operator.${sanction}.question`)}
        message={t(`operator.${sanction}.detail`)}
        confirmLabel={label}
        write={write}
        onCancel={() => setAsking(false)}
        onConfirm={form.handleSubmit((body) => write.run({ id, body }))}
      >
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t('operator.reason')}
          hint={t('operator.reasonHint')}
        />
      </ConfirmationDialog>
    </>
  );
}

export default function PartnerRecord(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPartnerProfileQuery({ id });
  const regions = useListRegionsQuery();
  const status = shownData(query)?.verification;
  const sanction = status === 'suspended' ? 'reinstate' : 'suspend';

  return (
    <Screen
      title={t('operator.partner')}
      back="/operator/partners"
      onRefresh={query.refetch}
      footer={status && <SanctionButton key={sanction} id={id} sanction={sanction} />}
    >
      <QueryView query={query}>
        {(profile) => (
          <>
            <PartnerHeader profile={profile} />
            <BusinessFacts business={profile} />
            <ServiceFacts offering={profile} regions={regions.data?.items} />
            <DocumentFacts documents={profile.submission.documents} />
            <History profile={profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

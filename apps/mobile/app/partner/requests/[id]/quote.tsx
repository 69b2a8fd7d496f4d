import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteEditor } from '@/components/business/quoting/QuoteEditor';
import { MissingData, Screen, shownData } from '@/components/layout';
import { useGetRequestQuery, useGetVerificationQuery } from '@/store';

export default function QuoteForm(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const verification = useGetVerificationQuery();
  const request = shownData(query);
  const profile = shownData(verification);
  const back: Href = `/partner/requests/${id}`;

  // The request view says why quoting is closed.
  if (request && !request.actions.includes('quote') && !request.actions.includes('editQuote'))
    return <Redirect href={back} />;
  if (request && profile)
    return <QuoteEditor request={request} vehicleType={profile.vehicleType} back={back} />;
  return (
    <Screen title={t('quotes.formTitle')} back={back}>
      <MissingData query={request ? verification : query} />
    </Screen>
  );
}

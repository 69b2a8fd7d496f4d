import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestEditor } from '@/components/business/wizard/RequestEditor';
import { MissingData, Screen, shownData } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useGetRequestQuery } from '@/store';

export default function EditRequest(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const request = shownData(query);
  if (request?.actions.includes('edit')) return <RequestEditor request={request} />;

  return (
    <Screen title={t('wizard.edit.title')} back={`/customer/requests/${id}`}>
      {request ? (
        <EmptyView
          icon="lock-closed-outline"
          title={t('wizard.edit.closed')}
          message={t(`problems.request_${request.status}`)}
        />
      ) : (
        <MissingData query={query} />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxRow } from '@/components/business/notices/InboxRow';
import { PushOffer } from '@/components/business/settings/PushOffer';
import { ListScreen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { subjectOf, useOpenSubject } from '@/hooks/notices/subjects';
import { useReading } from '@/hooks/notices/useInbox';
import { usePushOffer } from '@/hooks/notices/usePush';
import { useListNoticesInfiniteQuery } from '@/store';

export default function Inbox(): ReactElement {
  const { t } = useTranslation();
  const role = useUser()?.role ?? 'customer';
  const notices = useListNoticesInfiniteQuery();
  const isNew = useReading(notices.currentData?.pages.flatMap(({ items }) => items) ?? []);
  const open = useOpenSubject(role);
  const pushOffer = usePushOffer();
  return (
    <ListScreen
      title={t('inbox.title')}
      back={`/${role}`}
      query={notices}
      header={pushOffer && <PushOffer {...pushOffer} />}
      keyOf={(notice) => notice.id}
      renderItem={(notice) => (
        <InboxRow notice={notice} isNew={isNew(notice)} onPress={() => open(subjectOf(notice))} />
      )}
      empty={
        <EmptyView
          icon="notifications-outline"
          title={t('inbox.empty')}
          message={t('inbox.emptyDetail')}
        />
      }
    />
  );
}

import type { DeletionRequest } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Halves } from '@/components/business/operator/Halves';
import { ListScreen } from '@/components/layout';
import { ConfirmButton, Card, EmptyView, FactRow, ItemRow, Segments } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useBackToMore } from '@/hooks/operator/sections';
import { useFormat } from '@/i18n/useFormat';
import { useFinishDeletionMutation, useListDeletionsInfiniteQuery } from '@/store';

const STATUSES = ['pending', 'done'] as const;

function DeletionCard({ deletion }: { deletion: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const finish = useWrite(useFinishDeletionMutation());
  const { id, role, userId } = deletion;
  return (
    <Card testID={`deletion-${userId}`}>
      <Halves
        first={
          <ItemRow
            icon="person-remove"
            tone="neutral"
            title={t(role ? `terms.role.${role}` : 'terms.formerUser')}
            detail={userId}
          />
        }
      >
        <FactRow
          label={t('support.deletion.requested')}
          value={format.date(deletion.requestedAt)}
        />
        {deletion.status === 'pending' && (
          <>
            <FactRow label={t('support.deletion.due')} value={format.date(deletion.dueAt)} />
            <ConfirmButton
              compact
              destructive
              variant="secondary"
              label={t('support.deletion.erase')}
              question={t('support.deletion.question')}
              message={t('support.deletion.detail')}
              write={finish}
              onConfirm={() => finish.run({ id })}
            />
          </>
        )}
      </Halves>
    </Card>
  );
}

export default function Deletions(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequest['status']>('pending');
  const back = useBackToMore();
  const query = useListDeletionsInfiniteQuery({ query: { status } });
  return (
    <ListScreen
      wide
      title={t('tabs.deletions')}
      back={back}
      pinned={
        <Segments
          label={t('tabs.deletions')}
          options={STATUSES.map((value) => ({ value, label: t(`support.deletion.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      query={query}
      keyOf={(deletion) => deletion.id}
      renderItem={(deletion) => <DeletionCard deletion={deletion} />}
      empty={<EmptyView icon="trash-outline" title={t('support.deletion.none')} />}
    />
  );
}

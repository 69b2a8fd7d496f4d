import { isBeforeMove, type MoveRequest } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components/ui';
import { useNow } from '@/contexts/clock';

import { BackOutButton } from './BackOutButton';
import { CompleteButton } from './CompleteButton';

/** What the chosen mover seldom needs, kept at the foot of the job. */
export function JobActions({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, actions } = request;
  const isEarly = isBeforeMove(request.moveDate, useNow());
  return (
    <Column gap="xs">
      {isEarly && actions.includes('complete') && <CompleteButton request={request} />}
      <Button
        compact
        variant="plain"
        label={t('quotes.reportProblem')}
        onPress={() => router.push(`/settings/inquiries?requestId=${id}`)}
      />
      {actions.includes('backOut') && <BackOutButton id={id} />}
    </Column>
  );
}

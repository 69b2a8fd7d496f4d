import type { MoveRequest } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button, Intro, Notice, Row, TapGuard } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { firstUnfinishedStep, stepProblem } from '@/hooks/wizard/moveSteps';
import { useRequestEdit, type RequestEdit } from '@/hooks/wizard/useRequestEdit';
import { useProblemText } from '@/i18n/useProblemText';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { DraftSummary } from './DraftSummary';
import { PendingPhotosNotice } from './PendingPhotosNotice';
import { StepLinks } from './StepLinks';

function Conflict({ keepMine, takeTheirs }: NonNullable<RequestEdit['conflict']>): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('wizard.edit.conflict')}
      message={t('wizard.edit.conflictDetail')}
    >
      <Row align="stretch">
        <Button
          grow
          compact
          variant="secondary"
          label={t('wizard.edit.keepMine')}
          onPress={keepMine}
        />
        <Button grow compact label={t('wizard.edit.takeTheirs')} onPress={takeTheirs} />
      </Row>
    </Notice>
  );
}

/** The review of an edit. Each step opens from here and leads back, and nothing is sent until Save. */
export function RequestEditor({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const now = useNow();
  const { draft, isChanged, pending, conflict, openStep, leave, save, write } =
    useRequestEdit(request);
  const [isLeaving, setLeaving] = useState(false);
  const unfinished = firstUnfinishedStep(draft, now);
  const problem = stepProblem(unfinished, draft, now);
  const { quoteCount } = request;

  return (
    <Screen
      title={t('wizard.edit.title')}
      back={isChanged || pending.length > 0 ? (): void => setLeaving(true) : leave}
      footer={
        conflict ? (
          <Conflict {...conflict} />
        ) : (
          <TapGuard watch={quoteCount}>
            {isChanged && quoteCount > 0 && (
              <Notice tone="warning" message={t('wizard.edit.outdates', { count: quoteCount })} />
            )}
            <PendingPhotosNotice pending={pending} />
            <Button
              label={t(isChanged ? 'wizard.edit.save' : 'wizard.edit.unchanged')}
              write={write}
              disabled={!isChanged || Boolean(problem) || pending.length > 0}
              onPress={save}
            />
          </TapGuard>
        )
      }
    >
      <Intro title={t('wizard.edit.question')} detail={t('wizard.edit.detail')} />
      <StepLinks disabled={write.busy} onOpen={openStep} />
      {problem && (
        <Notice
          tone="danger"
          title={t('wizard.edit.finish', { name: t(`wizard.steps.${unfinished}.name`) })}
          message={problem === 'required' ? undefined : problemText(problem)}
        />
      )}
      <DraftSummary draft={draft} />
      {isLeaving && (
        <DiscardDraftDialog reason="edit" onDiscard={leave} onKeep={() => setLeaving(false)} />
      )}
    </Screen>
  );
}

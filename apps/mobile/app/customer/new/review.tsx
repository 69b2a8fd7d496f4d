import { quoteDeadline } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftSummary } from '@/components/business/wizard/DraftSummary';
import { PendingPhotosNotice } from '@/components/business/wizard/PendingPhotosNotice';
import { StepLinks } from '@/components/business/wizard/StepLinks';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { Button, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { usePendingUploads } from '@/hooks/uploads/usePendingUploads';
import { requestFrom } from '@/hooks/wizard/moveBody';
import { pathOfStep } from '@/hooks/wizard/moveSteps';
import { usePostMove } from '@/hooks/wizard/usePostMove';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useFormat } from '@/i18n/useFormat';

export default function ReviewStep(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const wizard = useWizardStep('review');
  const { post, write } = usePostMove(wizard);
  const pending = usePendingUploads(wizard.name);
  const request = requestFrom(wizard.draft);

  return (
    <StepScreen
      wizard={wizard}
      footer={
        request && (
          <>
            <PendingPhotosNotice pending={pending} />
            <Button
              label={t('wizard.submit')}
              write={write}
              disabled={pending.length > 0}
              onPress={() => post(request)}
            />
          </>
        )
      }
    >
      <DraftSummary draft={wizard.draft} />
      <StepLinks disabled={write.busy} onOpen={(step) => router.dismissTo(pathOfStep(step))} />
      {request && (
        <Notice
          icon="lock-closed"
          title={t('wizard.quotesUntil', {
            time: format.dateTime(quoteDeadline(request.moveDate, now)),
          })}
          message={t('wizard.privacy')}
        />
      )}
    </StepScreen>
  );
}

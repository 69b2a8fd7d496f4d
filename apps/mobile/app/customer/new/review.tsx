import { quoteDeadline, type NewRequest, type Point } from '@moving-quotes/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveSummary } from '@/components/business/request/MoveSummary';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { Button, Notice, Row } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { usePostMove } from '@/hooks/wizard/usePostMove';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useFormat } from '@/i18n/useFormat';
import { useMeasureRouteQuery } from '@/store';
import { pathOfStep, requestFrom } from '@/hooks/wizard/moveSteps';

const EDITABLE = ['addresses', 'date', 'belongings'] as const;

function routeOf({ origin, destination }: NewRequest): { from: string; to: string } {
  const text = ({ lat, lon }: Point): string => `${lat},${lon}`;
  return { from: text(origin), to: text(destination) };
}

export default function ReviewStep(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const wizard = useWizardStep('review');
  const { post, write } = usePostMove(wizard);
  const request = requestFrom(wizard.draft);
  const { origin, destination } = wizard.draft;
  const distance = useMeasureRouteQuery(request ? { query: routeOf(request) } : skipToken);

  return (
    <StepScreen
      wizard={wizard}
      footer={
        request && (
          <Button
            label={t('wizard.submit')}
            write={write}
            onPress={() => post(request)}
          />
        )
      }
    >
      {request && origin.place && destination.place && (
        <>
          <MoveSummary
            move={{
              ...request,
              ...distance.currentData,
              origin: { ...origin.place, ...request.origin },
              destination: { ...destination.place, ...request.destination },
            }}
          />
          <Row wrap>
            {EDITABLE.map((step) => (
              <Button
                key={step}
                compact
                variant="secondary"
                icon="create-outline"
                label={t(`wizard.steps.${step}.name`)}
                accessibilityLabel={t('wizard.editStep', { name: t(`wizard.steps.${step}.name`) })}
                disabled={write.busy}
                onPress={() => router.dismissTo(pathOfStep(step))}
              />
            ))}
          </Row>
          <Notice
            icon="lock-closed"
            title={t('wizard.quotesUntil', {
              time: format.dateTime(quoteDeadline(request.moveDate, now)),
            })}
            message={t('wizard.privacy')}
          />
        </>
      )}
    </StepScreen>
  );
}

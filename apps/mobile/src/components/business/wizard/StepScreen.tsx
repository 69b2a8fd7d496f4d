import { limits } from '@moving-quotes/core';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Intro, Notice, StepProgress } from '@/components/ui';
import { steps } from '@/hooks/wizard/moveSteps';
import type { WizardStep } from '@/hooks/wizard/useWizardStep';
import { useProblemText } from '@/i18n/useProblemText';

type Props = {
  wizard: Pick<WizardStep, 'step' | 'isEditing' | 'detour' | 'refusal' | 'back'>;
  /** Why the customer cannot go on. It stays in view, above the footer's button. */
  error?: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepScreen({ wizard, error, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { step, isEditing, detour, refusal, back } = wizard;
  if (detour) return <Redirect href={detour} />;

  const [, lostPhoto] = /^photoUrls\.(\d+)$/.exec(refusal?.field ?? '') ?? [];
  const refused = lostPhoto
    ? t('wizard.photoLost', { number: Number(lostPhoto) + 1 })
    : problemText(refusal?.code);
  const message = error ?? refused;

  return (
    <Screen
      title={t(`wizard.steps.${step}.name`)}
      back={back}
      pinned={!isEditing && <StepProgress step={steps.indexOf(step) + 1} total={steps.length} />}
      footer={
        <>
          {message ? <Notice tone="danger" message={message} /> : null}
          {footer}
        </>
      }
    >
      <Intro
        title={t(`wizard.steps.${step}.question`)}
        detail={t(`wizard.steps.${step}.detail`, limits)}
      />
      {children}
    </Screen>
  );
}

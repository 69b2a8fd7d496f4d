import { timeSlots } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveCalendar } from '@/components/business/wizard/MoveCalendar';
import { NextButton } from '@/components/business/wizard/NextButton';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { Segments, TitledGroup } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useProblemText } from '@/i18n/useProblemText';

export default function DateStep(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const now = useNow();
  const wizard = useWizardStep('date');
  const { draft, edit, problem } = wizard;

  return (
    <StepScreen
      wizard={wizard}
      error={draft.moveDate && problemText(problem)}
      footer={<NextButton wizard={wizard} disabled={Boolean(problem)} />}
    >
      <MoveCalendar
        selected={draft.moveDate}
        now={now}
        onSelect={(moveDate) => edit({ moveDate })}
      />

      <TitledGroup title={t('wizard.timeSlot')}>
        <Segments
          label={t('wizard.timeSlot')}
          options={timeSlots.map((value) => ({ value, label: t(`terms.timeSlot.${value}`) }))}
          value={draft.timeSlot}
          onChange={(timeSlot) => edit({ timeSlot })}
        />
      </TitledGroup>
    </StepScreen>
  );
}

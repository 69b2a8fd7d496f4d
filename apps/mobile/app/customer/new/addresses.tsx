import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopFields } from '@/components/business/address/StopFields';
import { NextButton } from '@/components/business/wizard/NextButton';
import { StepScreen } from '@/components/business/wizard/StepScreen';
import { useStopEditor } from '@/hooks/address/useStopEditor';
import { stopProblems } from '@/hooks/wizard/moveSteps';
import { useWizardStep } from '@/hooks/wizard/useWizardStep';
import { useProblemText } from '@/i18n/useProblemText';

export default function AddressesStep(): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const wizard = useWizardStep('addresses');
  const origin = useStopEditor('origin', wizard);
  const destination = useStopEditor('destination', wizard);
  const [showsGaps, setShowsGaps] = useState(false);
  const hasGaps = wizard.problem === 'required';
  const unfinished = Object.keys(stopProblems(origin.stop)).length > 0 ? 'origin' : 'destination';
  const gapsError = showsGaps ? t(`address.finish.${unfinished}`) : undefined;

  return (
    <StepScreen
      wizard={wizard}
      error={hasGaps ? gapsError : problemText(wizard.problem)}
      footer={
        <NextButton
          wizard={wizard}
          disabled={wizard.problem === 'same_address'}
          onPress={hasGaps ? (): void => setShowsGaps(true) : wizard.next}
        />
      }
    >
      <StopFields editor={origin} showsGaps={showsGaps} />
      <StopFields editor={destination} showsGaps={showsGaps} />
    </StepScreen>
  );
}

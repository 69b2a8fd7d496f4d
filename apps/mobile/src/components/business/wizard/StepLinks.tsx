import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { steps, type Step } from '@/hooks/wizard/moveSteps';

const EDITABLE = steps.filter((step) => step !== 'review');

type Props = { disabled: boolean; onOpen: (step: Step) => void };

export function StepLinks({ disabled, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {EDITABLE.map((step) => (
        <Button
          key={step}
          compact
          variant="secondary"
          icon="create-outline"
          label={t(`wizard.steps.${step}.name`)}
          accessibilityLabel={t('wizard.editStep', { name: t(`wizard.steps.${step}.name`) })}
          disabled={disabled}
          onPress={() => onOpen(step)}
        />
      ))}
    </Row>
  );
}

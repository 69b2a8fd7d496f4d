import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row } from '@/components/ui';
import type { Step } from '@/hooks/wizard/moveSteps';

const ROWS: Step[][] = [
  ['type', 'addresses'],
  ['date', 'belongings'],
];

type Props = { disabled: boolean; onOpen: (step: Step) => void };

export function StepLinks({ disabled, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {ROWS.map((row) => (
        <Row key={row[0]} align="stretch">
          {row.map((step) => (
            <Button
              key={step}
              grow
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
      ))}
    </Column>
  );
}

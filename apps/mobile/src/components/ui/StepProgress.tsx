import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Meter } from './Meter';
import { Column, Row } from './Stacks';
import { Text } from './Text';

/** `step` counts from 1. */
export function StepProgress({ step, total }: { step: number; total: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column grow>
        <Meter share={step / total} label={t('common.step', { step, total })} />
      </Column>
      <Text aria-hidden variant="figureSmall" ink="secondary">
        {step}/{total}
      </Text>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ApplicationStep } from '@/hooks/verification/applicationForm';

type Props = { step: ApplicationStep; onEdit: (step: ApplicationStep) => void };

export function EditButton({ step, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="plain"
      label={t('common.edit')}
      accessibilityLabel={t('verification.edit', { name: t(`verification.step.${step}.name`) })}
      onPress={() => onEdit(step)}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { WizardStep } from '@/hooks/wizard/useWizardStep';

type Props = Partial<Pick<ComponentProps<typeof Button>, 'disabled' | 'grow' | 'onPress'>> & {
  wizard: Pick<WizardStep, 'isEditing' | 'next'>;
};

export function NextButton({ wizard, onPress = wizard.next, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(wizard.isEditing ? 'common.done' : 'common.next');
  return <Button label={label} onPress={onPress} {...button} />;
}

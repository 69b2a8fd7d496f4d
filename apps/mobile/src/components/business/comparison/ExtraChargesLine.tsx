import type { Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

/** Only a stated "none" is good news. Silence is a warning like a listed charge. */
export function ExtraChargesLine({ charges }: { charges: Quote['extraCharges'] }): ReactElement {
  const { t } = useTranslation();
  const text = useFormat().extraCharges(charges);
  if (charges?.length === 0)
    return <IconLine strong icon="checkmark-circle" ink="success" text={text} />;
  return (
    <IconLine
      strong
      icon={charges ? 'alert-circle' : 'help-circle'}
      ink="warning"
      text={t('comparison.extrasAre', { charges: text })}
    />
  );
}

import type { PartnerRow } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';
import { useRecheck } from '@/hooks/verification/useRecheck';

type Props = { partner: Pick<PartnerRow, 'userId' | 'businessName'> };

export function RecheckButton({
  partner: { userId: id, businessName: name },
}: Props): ReactElement {
  const { t } = useTranslation();
  const write = useRecheck(name);
  return (
    <ConfirmButton
      compact
      variant="secondary"
      icon="checkmark-circle-outline"
      label={t('operator.recheck.action')}
      question={t('operator.recheck.question')}
      message={t('operator.recheck.detail', { name })}
      write={write}
      onConfirm={() => write.run({ id, body: {} })}
    />
  );
}

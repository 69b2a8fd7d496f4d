import { formatPhone, type PartnerDetail } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, Text, useIsLargeText } from '@/components/ui';

type Props = { account: PartnerDetail['account']; representativeName: string };

const unspaced = (name: string): string => name.normalize().replace(/\s/g, '');

/** Who signs in, to be read against the representative whom the documents name. */
export function AccountHolder({ account, representativeName }: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { displayName, phone } = account;
  const differs = displayName !== '' && unspaced(displayName) !== unspaced(representativeName);
  return (
    <>
      <Text selectable variant="small" ink="secondary" align={isStacked ? 'left' : 'right'}>
        {t('operator.accountHolder', {
          name: displayName || t('verification.notStated'),
          phone: formatPhone(phone),
        })}
      </Text>
      {differs && <StatusChip tone="warning" label={t('operator.otherHolder')} />}
    </>
  );
}

import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';

import { PhoneActions } from '../contact/PhoneActions';

/** Shows only for the chosen partner, since no one else is sent the customer. */
export function CustomerContact({ customer }: Pick<MoveRequest, 'customer'>): ReactElement | null {
  const { t } = useTranslation();
  if (!customer) return null;
  return (
    <Card accent="success" gap="sm" testID="customer-contact">
      <Text variant="smallStrong" ink="success">
        {t('quotes.contact')}
      </Text>
      <Text variant="heading">{customer.displayName}</Text>
      <PhoneActions showsNumber variant="secondary" phone={customer.phone} />
    </Card>
  );
}

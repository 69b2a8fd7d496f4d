import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FactRow, Text } from '@/components/ui';

import { PhoneActions } from '../contact/PhoneActions';
import { streetOf } from '../request/streetOf';

/** Shows only for the chosen partner, since no one else is sent the customer. */
export function CustomerContact({
  request,
  withAddresses,
}: {
  request: MoveRequest;
  withAddresses?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { customer } = request;
  if (!customer) return null;
  return (
    <Card accent="success" gap="sm" testID="customer-contact">
      <Text variant="smallStrong" ink="success">
        {t('quotes.contact')}
      </Text>
      <Text variant="heading">{customer.displayName}</Text>
      {withAddresses &&
        (['origin', 'destination'] as const).map((end) => (
          <FactRow key={end} label={t(`requests.${end}`)} value={streetOf(request[end])} />
        ))}
      <PhoneActions showsNumber variant="secondary" phone={customer.phone} />
    </Card>
  );
}

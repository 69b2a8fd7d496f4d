import { formatPhone, type Person } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow, Text } from '@/components/ui';

/** Who someone is, and the numbers at which an operator can reach them. */
export function PersonRow({ label, person }: { label: string; person: Person }): ReactElement {
  const { t } = useTranslation();
  if (person.deleted) return <FactRow label={label} value={t('terms.formerUser')} />;

  const { businessName, displayName, phone, businessPhone } = person;
  const names = [businessName, displayName];
  return (
    <FactRow label={label} value={names.filter(Boolean).join(' · ')}>
      {[...new Set([phone, businessPhone])].map(
        (number) =>
          number && (
            <Text key={number} selectable variant="small" ink="secondary">
              {formatPhone(number)}
            </Text>
          ),
      )}
    </FactRow>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountChip } from '@/components/business/operator/CountChip';
import { Screen } from '@/components/layout';
import { Column, ItemRow } from '@/components/ui';
import { useSections } from '@/hooks/operator/sections';

export default function More(): ReactElement {
  const { t } = useTranslation();
  const sections = useSections().filter(({ inMore }) => inMore);
  return (
    <Screen title={t('tabs.more')}>
      <Column>
        {sections.map(({ name, label, icon, count }) => (
          <ItemRow
            key={name}
            icon={icon}
            title={label}
            trailing={<CountChip tone="danger" count={count} />}
            onPress={() => router.navigate(`/operator/${name}`)}
          />
        ))}
        <ItemRow
          icon="settings"
          title={t('tabs.settings')}
          onPress={() => router.push('/settings')}
        />
      </Column>
    </Screen>
  );
}

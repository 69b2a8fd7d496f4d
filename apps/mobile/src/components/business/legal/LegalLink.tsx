import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function LegalLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button compact variant="plain" label={t('auth.legal')} onPress={() => router.push('/legal')} />
  );
}

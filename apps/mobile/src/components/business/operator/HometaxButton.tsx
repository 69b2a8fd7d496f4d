import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui';
import { showToast } from '@/utils/toast';

/** 사업자상태 조회, which needs no sign-in but takes no number in its address. */
const BUSINESS_STATUS_PAGE =
  'https://hometax.go.kr/websquare/websquare.html?w2xPath=/ui/pp/index_pp.xml&tmIdx=43&tm2lIdx=4306000000&tm3lIdx=4306080000';

export function HometaxButton({ bizRegNo }: { bizRegNo: string }): ReactElement {
  const { t } = useTranslation();

  async function lookUp(): Promise<void> {
    const copied = await setStringAsync(bizRegNo);
    if (!copied) showToast({ tone: 'warning', message: t('operator.notCopied') });
    await Linking.openURL(BUSINESS_STATUS_PAGE);
  }

  return (
    <Button
      compact
      variant="secondary"
      icon="open-outline"
      label={t('operator.hometax')}
      onPress={lookUp}
    />
  );
}

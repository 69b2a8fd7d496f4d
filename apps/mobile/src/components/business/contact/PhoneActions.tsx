import { formatPhone } from '@moving-quotes/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button, Column, Row, Text } from '@/components/ui';
import { showToast } from '@/utils/toast';

type Props = {
  /** In international format. */
  phone: string;
  variant?: 'primary' | 'secondary';
  /** Shows the number even where there is a dialer. */
  showsNumber?: boolean;
};

/** Opens the dialer, or shows the number to copy where there is none. */
export function PhoneActions({ phone, variant = 'primary', showsNumber }: Props): ReactElement {
  const { t } = useTranslation();
  // A browser cannot tell whether it can dial, and `canOpenURL` says no on Android even if it can.
  const [mayLackDialer, setMayLackDialer] = useState(Platform.OS === 'web');
  // Numbers such as 1588-0000 cannot be dialled with the country code.
  const number = formatPhone(phone);

  const call = (): void => {
    Linking.openURL(`tel:${number.replace(/\D/g, '')}`).catch(() => setMayLackDialer(true));
  };
  const copy = async (): Promise<void> => {
    if (await setStringAsync(number)) showToast({ tone: 'success', message: t('requests.copied') });
  };

  return (
    <Column gap="sm">
      {(mayLackDialer || showsNumber) && (
        <Row wrap justify="space-between">
          <Text selectable variant="figure">
            {number}
          </Text>
          <Button
            compact
            variant="plain"
            icon="copy-outline"
            label={t('requests.copy')}
            onPress={copy}
          />
        </Row>
      )}
      <Button variant={variant} icon="call" label={t('requests.call')} onPress={call} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useOnline } from '@/contexts/online';
import { space, usePalette } from '@/design-system';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useOnline()) return null;
  return (
    <Row
      role="alert"
      justify="center"
      style={[styles.strip, { backgroundColor: palette.warningTint }]}
    >
      <Icon name="cloud-offline" size="small" ink="warning" />
      <Text variant="smallStrong" ink="warning" style={styles.whole}>
        {t('common.offline')}
      </Text>
      <Text variant="tiny">{t('common.offlineDetail')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  whole: { flexShrink: 0 },
});

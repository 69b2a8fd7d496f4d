import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { BehindServerContext, useOnline } from '@/contexts/online';
import { space, usePalette } from '@/design-system';

/** Says that the screen's data may be out of date: the device is offline, or a refresh is overdue. */
export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const online = useOnline();
  if (online && !use(BehindServerContext)) return null;
  return (
    <Row
      role="alert"
      justify="center"
      style={[styles.strip, { backgroundColor: palette.warningTint }]}
    >
      <Icon name={online ? 'sync' : 'cloud-offline'} size="small" ink="warning" />
      <Text variant="smallStrong" ink="warning" style={styles.whole}>
        {t(online ? 'saved.behind' : 'common.offline')}
      </Text>
      <Text variant="tiny">{t(online ? 'saved.behindDetail' : 'common.offlineDetail')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  whole: { flexShrink: 0 },
});

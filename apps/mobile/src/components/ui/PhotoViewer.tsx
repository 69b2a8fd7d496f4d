import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, usePalette } from '@/design-system';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stacks';
import { Text } from './Text';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = { url: string; label: string; onClose: () => void };

/** One photo over the whole screen. */
export function PhotoViewer({ url, label, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={label} onDismiss={onClose} style={styles.fill}>
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, backgroundColor: palette.canvas },
        ]}
      >
        <Row style={styles.titleRow}>
          <Text grow variant="heading">
            {label}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={[styles.fill, { backgroundColor: palette.muted }]}>
          <ZoomablePhoto url={url} label={label} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { padding: space.sm, paddingLeft: space.lg },
});

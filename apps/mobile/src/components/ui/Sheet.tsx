import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, sizes, space, usePalette } from '@/design-system';

import { IconButton } from './IconButton';
import { Motion } from './Motion';
import { Overlay } from './Overlay';
import { Column, Row } from './Stacks';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Keeps its full height whatever it holds, as search results need. */
  tall?: boolean;
  /** Stays above the scrolling content, such as a search field. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  visible,
  title,
  onClose,
  tall,
  pinned,
  footer,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} onDismiss={onClose} style={styles.atBottom}>
      <Motion
        animation="slideUp"
        style={[
          styles.sheet,
          tall && styles.tall,
          { backgroundColor: palette.surface, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.titleRow}>
          <Text grow role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {pinned ? <Column style={styles.part}>{pinned}</Column> : null}
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column gap="lg" style={styles.part}>
            {children}
          </Column>
        </ScrollView>
        {footer ? (
          <Column gap="sm" padding="lg">
            {footer}
          </Column>
        ) : null}
      </Motion>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  atBottom: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '88%',
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  tall: { height: '88%' },
  titleRow: { padding: space.sm, paddingLeft: space.lg, paddingTop: space.md },
  part: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { space, usePalette } from '@/design-system';

type Props = { hasUnread: boolean; onPress: () => void };

export function BellButton({ hasUnread, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { danger, canvas } = usePalette();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={t(hasUnread ? 'inbox.bellUnread' : 'inbox.title')}
        onPress={onPress}
      />
      {hasUnread && <View style={[styles.dot, { backgroundColor: danger, borderColor: canvas }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: space.md,
    height: space.md,
    borderRadius: space.md,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});

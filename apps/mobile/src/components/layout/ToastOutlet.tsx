import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Button, Icon, IconButton, Row, Text, toneIcons, useAnnouncement } from '@/components/ui';
import { corners, sizes, space, tones, usePalette } from '@/design-system';
import { dropFailureToast, hideToast, resumeToast, type ToastContent } from '@/utils/toast';

const ICONS = { ...toneIcons, brand: 'notifications' } as const;

type CardProps = ToastContent & { onHeight: (height: number) => void };

function ToastCard({ message, tone = 'brand', action, onHeight }: CardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ink } = tones[tone];
  useAnnouncement(message);
  useEffect(() => (): void => onHeight(0), [onHeight]);
  return (
    <Row
      role="alert"
      gap="none"
      testID="toast"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + 2 * space.sm)}
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette[ink] }]}
    >
      <Icon name={ICONS[tone]} ink={ink} />
      <Text grow variant="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          key={message}
          compact
          variant="secondary"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      <IconButton icon="close" ink="secondary" label={t('common.dismiss')} onPress={hideToast} />
    </Row>
  );
}

/** Opens a gap for the toast above the screen's footer, so that it covers nothing. */
export function ToastOutlet(): ReactElement {
  const [height, setHeight] = useState(0);
  // The library only slides a hidden toast out of sight, where screen readers would still find it.
  const config = useMemo<ToastConfig>(
    () => ({
      app: ({ isVisible, props }): ReactNode =>
        isVisible && <ToastCard {...props} onHeight={setHeight} />,
    }),
    [],
  );
  useEffect(() => {
    resumeToast();
    return dropFailureToast;
  }, []);
  return (
    <View style={{ height }}>
      <Toast config={config} position="bottom" bottomOffset={space.sm} avoidKeyboard={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: sizes.column - 2 * space.lg,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corners.card,
    boxShadow: '0 2px 8px rgba(7, 19, 22, 0.16)',
  },
  message: { padding: space.sm },
});

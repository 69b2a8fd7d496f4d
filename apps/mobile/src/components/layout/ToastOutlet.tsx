import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Button, Icon, IconButton, Row, Text, type IconName } from '@/components/ui';
import { corners, sizes, space, tones, usePalette, type Tone } from '@/design-system';
import { hideToast, type ToastContent } from '@/utils/toast';

import { TopLayer } from './TopLayer';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'notifications',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

function ToastCard({ message, tone = 'brand', action }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ink } = tones[tone];
  return (
    <Row
      role="alert"
      gap="none"
      testID="toast"
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette[ink] }]}
    >
      <Icon name={ICONS[tone]} ink={ink} />
      <Text grow variant="smallStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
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

// The library only slides a hidden toast out of sight, where screen readers would still find it.
const config: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <TopLayer>
      <Toast config={config} type="app" topOffset={insets.top + sizes.titleBar} />
    </TopLayer>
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
    boxShadow: '0 6px 20px rgba(7, 19, 22, 0.2)',
  },
  message: { padding: space.sm },
});

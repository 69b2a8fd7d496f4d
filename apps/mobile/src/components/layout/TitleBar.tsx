import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { sizes, space } from '@/design-system';

export type TitleBarProps = {
  title: string;
  /** Shows the chevron: where it leads when there is no history, as after a deep link, or what it does. */
  back?: Href | (() => void);
  /** Icon buttons at the right. */
  actions?: ReactNode;
};

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function TitleBar({ title, back, actions }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={[styles.bar, !back && styles.inset]}>
      {back && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={typeof back === 'function' ? back : (): void => goBack(back)}
        />
      )}
      <Text grow role="heading" aria-level={1} variant="title" numberOfLines={2}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.titleBar, paddingHorizontal: space.xs },
  inset: { paddingLeft: space.lg },
});

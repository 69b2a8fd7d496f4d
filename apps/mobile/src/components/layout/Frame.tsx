import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, TapGuard } from '@/components/ui';
import { sizes, space, usePalette } from '@/design-system';

import { OfflineStrip } from './OfflineStrip';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { ToastOutlet } from './ToastOutlet';
import type { Refresh } from './useRefresh';

export type FrameProps = TitleBarProps & {
  /** Uses the width of a desktop browser in place of the phone's column. */
  wide?: boolean;
  /** Stays under the title, such as step progress, segments or a search field. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar; holds the main action. */
  footer?: ReactNode;
};

/** True above a tab bar, which keeps clear of the home bar itself. */
export const AboveTabBarContext = createContext(false);

export function centredColumn(wide?: boolean): ViewStyle {
  return {
    width: '100%',
    maxWidth: wide ? sizes.wideColumn : sizes.column,
    marginHorizontal: 'auto',
  };
}

/** Everything around a screen's scrolling content. */
export function Frame({
  title,
  back,
  actions,
  wide,
  pinned,
  footer,
  refresh,
  children,
}: FrameProps & { refresh?: Refresh; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = use(AboveTabBarContext) ? 0 : insets.bottom;
  const isFocused = useIsFocused();
  const column = centredColumn(wide);

  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === 'web' && refresh && (
    <IconButton
      icon="refresh"
      ink="secondary"
      label={t('common.refresh')}
      disabled={refresh.refreshing}
      onPress={refresh.onRefresh}
    />
  );

  return (
    <View
      role="main"
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingBottom, backgroundColor: palette.canvas },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <TitleBar
            title={title}
            back={back}
            actions={
              <>
                {refreshButton}
                {actions}
              </>
            }
          />
        </View>
        <OfflineStrip />
        {pinned ? <Column style={[column, styles.pinned]}>{pinned}</Column> : null}
        <TapGuard watch={isFocused}>
          <View style={styles.fill}>{children}</View>
          {isFocused && <ToastOutlet />}
          {footer ? (
            <View style={[styles.footer, { borderColor: palette.line }]}>
              <Column gap="sm" padding="lg" style={column}>
                {footer}
              </Column>
            </View>
          ) : null}
        </TapGuard>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
});

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, StatusChip, Text, type IconName } from '@/components/ui';
import { sizes, space, typeScale, usePalette } from '@/design-system';

import { AboveTabBarContext } from './Frame';
import { useIsWide } from './SplitScreen';

/** The icons that come both filled and outlined. */
type Filled<Name = IconName> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

type Tab = {
  name: string;
  label: string;
  icon: Filled;
  /** How many items wait there. */
  count?: number;
  /** Reached from another screen, and left out of the bar. */
  hidden?: boolean;
};

type Props = {
  tabs: readonly Tab[];
  /** On a wide screen the tabs become a list at the left. */
  sideOnWide?: boolean;
};

const SIDE_WIDTH = 200;
const MOST_SHOWN = 99;

export function badgeOf(count = 0): string | undefined {
  if (count === 0) return undefined;
  return count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
}

type LabelProps = Pick<Tab, 'label' | 'count'> & { focused: boolean };

function SideLabel({ label, count, focused }: LabelProps): ReactElement {
  const badge = badgeOf(count);
  return (
    <Row grow style={styles.besideIcon}>
      <Text grow variant="smallStrong" ink={focused ? 'brand' : 'secondary'}>
        {label}
      </Text>
      {badge && <StatusChip tone="danger" label={badge} />}
    </Row>
  );
}

/** It grows with the text size until it fills its tab. */
function BottomLabel({ label, focused }: LabelProps): ReactElement {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="tinyStrong"
      ink={focused ? 'brand' : 'secondary'}
    >
      {label}
    </Text>
  );
}

export function RoleTabs({ tabs, sideOnWide }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const atSide = useIsWide() && sideOnWide;
  const Label = atSide ? SideLabel : BottomLabel;
  const labelGrowth = typeScale.tinyStrong.lineHeight * Math.max(0, fontScale - 1);
  return (
    <AboveTabBarContext value={!atSide}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: !atSide,
          tabBarPosition: atSide ? 'left' : 'bottom',
          tabBarLabelPosition: atSide ? 'beside-icon' : 'below-icon',
          tabBarActiveBackgroundColor: atSide ? palette.brandTint : undefined,
          // Only the badge heeds this, and its height is fixed.
          tabBarAllowFontScaling: false,
          tabBarBadgeStyle: [styles.badge, { color: palette.onBrand }],
          tabBarStyle: atSide
            ? { minWidth: SIDE_WIDTH * fontScale }
            : { height: sizes.tabBar + labelGrowth + insets.bottom },
        }}
      >
        {tabs.map(({ name, label, icon, count, hidden }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: label,
              href: hidden ? null : undefined,
              tabBarBadge: atSide ? undefined : badgeOf(count),
              tabBarLabel: ({ focused }) => <Label label={label} count={count} focused={focused} />,
              tabBarAccessibilityLabel: count ? t('common.waiting', { name: label, count }) : label,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size="large"
                  ink={focused ? 'brand' : 'secondary'}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </AboveTabBarContext>
  );
}

const styles = StyleSheet.create({
  besideIcon: { minHeight: sizes.icon.huge, marginStart: space.sm },
  // It grows away from the icon, which a longer count would otherwise cover.
  badge: { start: '65%', end: 'auto', fontFamily: typeScale.tinyStrong.fontFamily },
});

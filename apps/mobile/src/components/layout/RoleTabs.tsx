import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { sizes, typeScale, usePalette } from '@/design-system';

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
};

type Props = {
  tabs: readonly Tab[];
  /** On a wide screen the tabs become a list at the left. */
  sideOnWide?: boolean;
};

const SIDE_WIDTH = 200;
const MOST_SHOWN = 99;

function badgeOf(count = 0): string | undefined {
  if (count === 0) return undefined;
  return count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
}

export function RoleTabs({ tabs, sideOnWide }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const atSide = useIsWide() && sideOnWide;
  const labelGrowth = typeScale.tinyStrong.lineHeight * Math.max(0, fontScale - 1);
  return (
    <AboveTabBarContext value={!atSide}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: !atSide,
          tabBarPosition: atSide ? 'left' : 'bottom',
          tabBarAllowFontScaling: true,
          tabBarActiveTintColor: palette.brand,
          tabBarInactiveTintColor: palette.secondary,
          tabBarActiveBackgroundColor: atSide ? palette.brandTint : undefined,
          tabBarLabelStyle: { ...typeScale[atSide ? 'smallStrong' : 'tinyStrong'], fontWeight: 'normal' },
          tabBarBadgeStyle: { color: palette.onBrand },
          tabBarStyle: atSide
            ? { minWidth: SIDE_WIDTH * fontScale }
            : { height: sizes.tabBar + labelGrowth + insets.bottom },
        }}
      >
        {tabs.map(({ name, label, icon, count }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: label,
              tabBarBadge: badgeOf(count),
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

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { sizes, typeScale, usePalette } from '@/design-system';

import { AboveTabBarContext } from './Frame';

/** The icons that come both filled and outlined. */
type Filled<Name = IconName> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

type Tab = { name: string; label: string; icon: Filled };

export function RoleTabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <AboveTabBarContext value>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarActiveTintColor: palette.brand,
          tabBarInactiveTintColor: palette.secondary,
          tabBarLabelStyle: { ...typeScale.tinyStrong, fontWeight: 'normal' },
          tabBarStyle: { height: sizes.tabBar + insets.bottom },
        }}
      >
        {tabs.map(({ name, label, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: label,
              tabBarAccessibilityLabel: label,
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

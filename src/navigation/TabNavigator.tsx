import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from '../components/Icon';
import {colors, typography} from '../constants/theme';
import {HomeScreen} from '../screens/home/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useModules} from './types';
import {useVisibleTiles} from './useVisibleTiles';

const MODULE_TAB_COUNT = 2;
const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const screens: Record<string, ComponentType> = Object.assign(
    {},
    ...useModules().map(appModule => appModule.screens),
  );
  const tiles = useVisibleTiles().slice(0, MODULE_TAB_COUNT);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.textMuted,
        // A tab starts from the width of its label, so that a long one is not truncated.
        tabBarItemStyle: {flex: -1, flexGrow: 1},
        tabBarLabelStyle: typography.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tab.Screen
        name="HomeTab"
        component={HomeScreen}
        options={buildTabOptions(t('home.title'), 'home-outline')}
      />
      {tiles.map(({screen, icon, titleKey, tabTitleKey = titleKey}) => (
        <Tab.Screen
          key={screen}
          name={`${screen}Tab`}
          component={screens[screen]}
          options={buildTabOptions(t(tabTitleKey), icon)}
        />
      ))}
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={buildTabOptions(t('settings.title'), 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({focused}) => <Icon name={icon} color={focused ? 'primary' : 'textMuted'} />,
  };
}

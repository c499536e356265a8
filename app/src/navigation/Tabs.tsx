import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/screens/home/Home.screen';
import type { TabParamList } from '@/types/navigation.types';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: true, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Stats" getComponent={() => require('@/screens/stats/Stats.screen').StatsScreen} />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('@/screens/settings/Settings.screen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}

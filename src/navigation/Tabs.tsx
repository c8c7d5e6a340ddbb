import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import type { TabRoutes } from '../types/navigation';
import { CalendarArea, MoneyArea, SettingsArea, TodayArea } from './areas';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function drawTabBar({ state, navigation }: BottomTabBarProps) {
  return <TabBar state={state} navigation={navigation} />;
}

function Tabs() {
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="TodayArea" component={TodayArea} />
      <Tab.Screen name="CalendarArea" component={CalendarArea} />
      <Tab.Screen name="MoneyArea" component={MoneyArea} />
      <Tab.Screen name="SettingsArea" component={SettingsArea} />
    </Tab.Navigator>
  );
}

export default memo(Tabs);

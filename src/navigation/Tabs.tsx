import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { TabRoutes } from '../types/navigation';
import { CalendarArea, MoneyArea, SettingsArea, TodayArea } from './areas';
import RestingTab, { ChosenTabContext } from './RestingTab';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function drawTabBar({ state, navigation }: BottomTabBarProps) {
  return <TabBar state={state} navigation={navigation} />;
}

function drawTabs(tabs: { state: NavigationState; children: ReactNode }) {
  const { routes, index } = tabs.state;
  return (
    <ChosenTabContext value={routes[index]?.key}>
      {tabs.children}
    </ChosenTabContext>
  );
}

function drawTab(tab: { route: { key: string }; children: ReactNode }) {
  return <RestingTab routeKey={tab.route.key}>{tab.children}</RestingTab>;
}

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      layout={drawTabs}
      screenLayout={drawTab}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="TodayArea" component={TodayArea} />
      <Tab.Screen name="CalendarArea" component={CalendarArea} />
      <Tab.Screen name="MoneyArea" component={MoneyArea} />
      <Tab.Screen name="SettingsArea" component={SettingsArea} />
    </Tab.Navigator>
  );
}

export default memo(Tabs);

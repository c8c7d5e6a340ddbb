import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import AccountDetailScreen from '../screens/money/AccountDetailScreen';
import BillsCalendarScreen from '../screens/money/BillsCalendarScreen';
import MoneyScreen from '../screens/money/MoneyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TodayScreen from '../screens/today/TodayScreen';
import type { StackedRoutes } from '../types/navigation';

const Stack = createNativeStackNavigator<StackedRoutes>();

const OWN_HEADER = { headerShown: false };

export function TodayArea() {
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Today" component={TodayScreen} />
    </Stack.Navigator>
  );
}

export function CalendarArea() {
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Calendar" component={CalendarScreen} />
    </Stack.Navigator>
  );
}

export function MoneyArea() {
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Money" component={MoneyScreen} />
      <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
      <Stack.Screen name="BillsCalendar" component={BillsCalendarScreen} />
    </Stack.Navigator>
  );
}

export function SettingsArea() {
  return (
    <Stack.Navigator screenOptions={OWN_HEADER}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

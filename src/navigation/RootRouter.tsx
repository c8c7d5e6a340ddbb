import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ComponentType } from 'react';
import { liveById } from '../domain/records/tables';
import { useAppSelector } from '../hooks/store';
import { useTheme } from '../hooks/useTheme';
import SetupScreen from '../screens/setup/SetupScreen';
import type { RootScreens } from '../types/navigation';
import { OVER_THE_TABS } from './overTheTabs';
import Tabs from './Tabs';

const Root = createNativeStackNavigator<ParamListBase>();

function routesFor(screens: Partial<RootScreens>) {
  return Object.entries(screens).map(([name, screen]) => (
    <Root.Screen key={name} name={name} component={screen as ComponentType} />
  ));
}

function RootRouter() {
  const isSetUp = useAppSelector(state => !!liveById(state.records.setup));
  const { page } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {routesFor(isSetUp ? { Tabs } : { Setup: SetupScreen })}
        {routesFor(OVER_THE_TABS)}
      </Root.Navigator>
    </NavigationContainer>
  );
}

export default memo(RootRouter);

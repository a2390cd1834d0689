import { brand } from '@crewlark/theme';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { type ReactNode, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useColors, useReducedMotion, useScheme } from '@/components/ui';
import { LostWorkspaceSheet } from '@/screens/auth/LostWorkspaceSheet';
import { ScreensContext } from '../destinations';
import { pathOfState, stateOfPath } from '../links';
import { isTab, routeNames, tabNames, TABS } from '../places';
import { screens } from '../screens';
import { Gate } from './Gate';
import { RouteHost } from './RouteHost';
import { Scene, StackScene } from './Scene';
import { TabBar } from './TabBar';
import { useMountedTabCount } from './useMountedTabCount';

const inBrowser = Platform.OS === 'web';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs(): ReactNode {
  const mountedTabCount = useMountedTabCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      backBehavior={inBrowser ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
    >
      {tabNames.map((name, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={RouteHost}
          options={{ lazy: index >= mountedTabCount }}
        />
      ))}
    </Tab.Navigator>
  );
}

const createLinking = (): LinkingOptions<ParamListBase> => ({
  prefixes: [createURL('/')],
  getStateFromPath: stateOfPath,
  getPathFromState: pathOfState,
});

function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const { page: background, card, text, outline: border } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: brand.blue,
        notification: brand.dangerFill,
        background,
        card,
        text,
        border,
      },
    }),
    [dark, background, card, text, border],
  );
}

export function AppNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const still = useReducedMotion();
  const [linking] = useState(createLinking);

  return (
    <ScreensContext value={screens}>
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          layout={(props) => <Gate {...props} />}
          screenLayout={({ route, children }) => (
            <StackScene routeKey={route.key}>{children}</StackScene>
          )}
          screenOptions={{
            headerShown: false,
            // In browsers a card would otherwise grow with its content, and nothing would scroll.
            cardStyle: { flex: 1 },
            // There it would also be detached with `display: none`: see Scene.
            ...(inBrowser && { detachPreviousScreen: false }),
            ...(still && !inBrowser && { animation: 'fade' }),
          }}
        >
          <Stack.Screen name={TABS} component={Tabs} />
          {routeNames
            .filter((name) => !isTab(name))
            .map((name) => (
              <Stack.Screen key={name} name={name} component={RouteHost} />
            ))}
        </Stack.Navigator>
      </NavigationContainer>
      <LostWorkspaceSheet />
    </ScreensContext>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { usePreference } from '../hooks/usePreference';
import { NotificationHost } from '../notifications/NotificationHost';
import { AccountHost } from '../screens/auth/AccountHost';
import { LockGate } from '../screens/auth/lock/LockGate';
import { REQUIRED_SCREENS } from '../screens/auth/routes';
import { useTheme } from '../theme';
import { listScreens } from './areaRoutes';
import { getRequiredRoute } from './getRequiredRoute';
import { ROUTES } from './routeNames';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const TABS_SCREEN = [ROUTES.tabs, TabNavigator];

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

/** Returns the stage of the session and its screens. The stack resets to the first one when the stage changes. */
function useStageScreens() {
  const { account, isSignedIn } = useAccount();
  const [hasSkippedWelcome] = usePreference('hasSkippedWelcome');
  if (!isSignedIn) {
    const signInScreens = listScreens('visitor');
    return {
      stage: 'visitor',
      screens: hasSkippedWelcome
        ? [TABS_SCREEN, ...signInScreens]
        : [...signInScreens, TABS_SCREEN],
    };
  }
  const requiredRoute = getRequiredRoute(account);
  return requiredRoute
    ? { stage: requiredRoute, screens: [[requiredRoute, REQUIRED_SCREENS[requiredRoute]]] }
    : { stage: 'trader', screens: [TABS_SCREEN, ...listScreens('private')] };
}

function RootStack() {
  const { stage, screens } = useStageScreens();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {[...screens, ...listScreens('public')].map(([name, component]) => (
        <Stack.Screen key={name} navigationKey={stage} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const navigationTheme = useNavigationTheme();
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={navigationTheme.dark ? 'light-content' : 'dark-content'} />
      <LockGate>
        <RootStack />
        <NotificationHost />
        <AccountHost />
      </LockGate>
    </NavigationContainer>
  );
}

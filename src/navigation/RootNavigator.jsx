import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { NotificationHost } from '../notifications/NotificationHost';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useTheme } from '../theme';
import { listScreens } from './areaRoutes';
import { ROUTES } from './routeNames';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const renderScreens = (group) =>
  listScreens(group).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

export function RootNavigator() {
  const navigationTheme = useNavigationTheme();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar barStyle={navigationTheme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        {renderScreens(isSignedIn ? 'private' : 'visitor')}
        {renderScreens('public')}
      </Stack.Navigator>
      <NotificationHost />
    </NavigationContainer>
  );
}

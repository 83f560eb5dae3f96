import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { listScreens } from './areaRoutes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function TabNavigator() {
  return (
    <Tab.Navigator backBehavior="history" screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {listScreens('tab').map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

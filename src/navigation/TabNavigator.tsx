import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { BottomTabs } from '../components/navigation/BottomTabs';
import { GroceryScreen } from '../screens/grocery/GroceryScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TonightScreen } from '../screens/tonight/TonightScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <BottomTabs {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Tonight" component={TonightScreen} />
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="Grocery" component={GroceryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParamList } from '@/constants/routes';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import {
  CalendarDaysIcon,
  MapIcon,
  MapPinCheckIcon,
  RouteIcon,
} from '@/components/ui/icons';
import { HIDDEN_TAB_BAR_STYLE, PillTabBar } from '@/components/ui/PillTabBar';
import { i18n } from '@/i18n/i18n';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { TodayMapScreen } from '@/screens/map/TodayMapScreen';
import { RoutesScreen } from '@/screens/routes/RoutesScreen';
import { StaysScreen } from '@/screens/stays/StaysScreen';

import type { TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Map', icon: MapIcon },
  { name: 'History', icon: CalendarDaysIcon },
  { name: 'Stays', icon: MapPinCheckIcon },
  { name: 'Routes', icon: RouteIcon },
] as const;

function renderTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const focusedRoute = state.routes[state.index]!;
  const { tabBarStyle } = descriptors[focusedRoute.key]!.options;
  if (tabBarStyle === HIDDEN_TAB_BAR_STYLE) {
    return null;
  }
  return (
    <PillTabBar
      tabs={TABS.map(({ name, icon }) => ({
        icon,
        label: i18n.t(`tabs.${name}`),
        isSelected: name === focusedRoute.name,
        onPress: () => navigation.navigate(name, undefined, { merge: true }),
      }))}
    />
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={TodayMapScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Stays" component={StaysScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { StackScreenProps, TabParamList } from './routes';
import { TabBar } from './TabBar';
import { ActivitiesScreen } from '../features/activities/ActivitiesScreen';
import { AutoWeekScreen } from '../features/auto-week/AutoWeekScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import { WheelScreen } from '../features/wheel/WheelScreen';
import { useAppState } from '../store/StoreProvider';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>): ReactNode {
  const isPro = useAppState((state) => state.document.entitlement.pro);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Wheel" component={WheelScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen
        name="AutoWeek"
        component={AutoWeekScreen}
        options={{ title: 'Auto-Week' }}
        listeners={{
          tabPress(event) {
            if (isPro) return;
            event.preventDefault();
            navigation.navigate('Paywall');
          },
        }}
      />
      {/* Frozen while hidden, so that a spin does not recompute the stats. */}
      <Tab.Screen name="Stats" component={StatsScreen} options={{ freezeOnBlur: true }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

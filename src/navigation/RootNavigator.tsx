import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { AddSeveralScreen } from '../features/activities/AddSeveralScreen';
import { ArchivedActivitiesScreen } from '../features/activities/ArchivedActivitiesScreen';
import { CategoriesAndTagsScreen } from '../features/activities/CategoriesAndTagsScreen';
import { ActivityEditorScreen } from '../features/activities/editor/ActivityEditorScreen';
import { PlanStepsScreen } from '../features/auto-week/steps/PlanStepsScreen';
import { FocusAlarm } from '../features/focus/FocusAlarm';
import { FocusScreen } from '../features/focus/FocusScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { DeleteDataScreen } from '../features/settings/DeleteDataScreen';
import { RemindersScreen } from '../features/settings/RemindersScreen';
import { StreakSettingsScreen } from '../features/settings/StreakSettingsScreen';
import { SetupEditorScreen } from '../features/setups/SetupEditorScreen';
import { SetupsScreen } from '../features/setups/SetupsScreen';
import { HistoryScreen } from '../features/stats/history/HistoryScreen';
import { LogCompletionScreen } from '../features/stats/history/LogCompletionScreen';
import { WheelSettingsScreen } from '../features/wheel/settings/WheelSettingsScreen';
import { useAppState } from '../store/StoreProvider';
import { OverlayProvider } from '../ui/overlay/OverlayProvider';
import { useColors, useThemeScheme } from '../ui/theme/theme';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const isOnboarded = useAppState((state) => state.document.settings.onboarded);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const { background } = useColors();
  const baseTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
              <Stack.Screen name="Focus" component={FocusScreen} options={{ animation: 'fade' }} />
              <Stack.Screen name="WheelSettings" component={WheelSettingsScreen} />
              <Stack.Screen name="ArchivedActivities" component={ArchivedActivitiesScreen} />
              <Stack.Screen name="CategoriesAndTags" component={CategoriesAndTagsScreen} />
              <Stack.Screen name="Setups" component={SetupsScreen} />
              <Stack.Screen name="SetupEditor" component={SetupEditorScreen} />
              <Stack.Screen name="PlanSteps" component={PlanStepsScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Reminders" component={RemindersScreen} />
              <Stack.Screen name="StreakSettings" component={StreakSettingsScreen} />
              <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              {/* Not native modals: on iOS those would cover the sheets that they open. */}
              <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
                <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
                <Stack.Screen name="AddSeveral" component={AddSeveralScreen} />
                <Stack.Screen name="LogCompletion" component={LogCompletionScreen} />
                <Stack.Screen name="Paywall" component={PaywallScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        <FocusAlarm isTimerVisible={() => navigationRef.getCurrentRoute()?.name === 'Focus'} />
      </OverlayProvider>
    </NavigationContainer>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/dates/calendarDate';

export type TabParamList = {
  Wheel: undefined;
  Activities: undefined;
  AutoWeek: { weekStart: LocalDate } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Focus: undefined;
  WheelSettings: undefined;
  ActivityEditor: { activityId: string } | undefined;
  AddSeveral: undefined;
  ArchivedActivities: undefined;
  CategoriesAndTags: undefined;
  Setups: undefined;
  SetupEditor: { setupId: string };
  Paywall: undefined;
  PlanSteps: { weekStart: LocalDate } | undefined;
  History: undefined;
  LogCompletion: { date: LocalDate };
  Reminders: undefined;
  StreakSettings: undefined;
  DeleteData: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation reads the root route types from this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

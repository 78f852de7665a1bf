import type { StoreApi } from 'zustand/vanilla';
import { type ActivityActions, createActivityActions } from './actions/activityActions';
import { type BillingActions, createBillingActions } from './actions/billingActions';
import { createDataActions, type DataActions } from './actions/dataActions';
import { createFocusActions, type FocusActions } from './actions/focusActions';
import { createMessageActions, type MessageActions } from './actions/messageActions';
import { createNotificationActions, type NotificationActions } from './actions/notificationActions';
import { createPlanActions, type PlanActions } from './actions/planActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createSetupActions, type SetupActions } from './actions/setupActions';
import { createWheelActions, type WheelActions } from './actions/wheelActions';
import { startBackgroundTasks } from './backgroundTasks';
import type { AppState } from './state';
import { createStoreContext } from './storeContext';
import type { AppDocument } from '../domain/schema/document';
import type { Services } from '../services/ports/services';

export type AppActions = ActivityActions &
  BillingActions &
  DataActions &
  FocusActions &
  MessageActions &
  NotificationActions &
  PlanActions &
  SettingsActions &
  SetupActions &
  WheelActions;

export type AppStore = {
  stateStore: StoreApi<AppState>;
  actions: AppActions;
  /** Returns a function that stops them. */
  startBackgroundTasks: () => () => void;
};

export function createAppStore(services: Services, initialDocument: AppDocument): AppStore {
  const context = createStoreContext(services, initialDocument);
  const notificationActions = createNotificationActions(context);
  const actions: AppActions = {
    ...notificationActions,
    ...createActivityActions(context),
    ...createBillingActions(context),
    ...createDataActions(context),
    ...createFocusActions(context, notificationActions),
    ...createMessageActions(context),
    ...createPlanActions(context),
    ...createSettingsActions(context),
    ...createSetupActions(context),
    ...createWheelActions(context),
  };
  actions.refreshClock();
  return {
    stateStore: context.stateStore,
    actions,
    startBackgroundTasks: () => startBackgroundTasks(context, actions),
  };
}

import {
  abandonSession,
  completeSession,
  pauseSession,
  resumeSession,
  startBlockSession,
  startSpinSession,
} from '../../domain/focus/session';
import { logCompletion, type ManualCompletion, removeCompletion } from '../../domain/history/completions';
import type { PlanBlock } from '../../domain/schema/plan';
import type { Celebration } from '../state';
import type { DocumentChange, StoreContext } from '../storeContext';
import type { NotificationActions } from './notificationActions';

export type FocusActions = {
  startResult: () => void;
  startBlock: (block: PlanBlock) => void;
  pauseSession: () => void;
  resumeSession: () => void;
  abandonSession: () => void;
  completeSession: () => void;
  dismissCelebration: () => void;
  logCompletion: (entry: ManualCompletion) => void;
  removeCompletion: (completionId: string) => void;
};

export function createFocusActions(
  { stateStore, getDocument, applyChange }: StoreContext,
  notificationActions: NotificationActions,
): FocusActions {
  function startSession(start: DocumentChange): void {
    applyChange(start);
    const { focusSession, settings } = getDocument();
    // Not awaited: the timer runs while the prompt is open.
    if (focusSession && !settings.notificationPermissionRequested)
      void notificationActions.requestNotificationPermission();
  }

  return {
    startResult: () => startSession(startSpinSession),
    startBlock: (block) => startSession((document, context) => startBlockSession(document, block, context)),
    pauseSession: () => applyChange(pauseSession),
    resumeSession: () => applyChange(resumeSession),
    abandonSession: () => applyChange(abandonSession),
    completeSession() {
      let celebration: Celebration | undefined;
      applyChange((document, context) => {
        if (!document.focusSession) return document;
        const result = completeSession(document, document.focusSession, context);
        celebration = {
          completion: result.completion,
          hasStreakGrown: result.document.streak.current > document.streak.current,
        };
        return result.document;
      });
      if (celebration) stateStore.setState({ celebration });
    },
    dismissCelebration: () => stateStore.setState({ celebration: null }),
    logCompletion: (entry) => applyChange((document, context) => logCompletion(document, entry, context)),
    removeCompletion: (completionId) =>
      applyChange((document, context) => removeCompletion(document, completionId, context)),
  };
}

import type { Activity } from '../../domain/schema/activity';
import { useActions, useAppState } from '../../store/StoreProvider';

type ActivityRemoval = {
  archiveActivity: (activity: Activity) => void;
  deleteActivity: (activity: Activity) => void;
};

/** Archive and delete, each with its Undo message. */
export function useActivityRemoval(): ActivityRemoval {
  const actions = useActions();
  const runningActivityId = useAppState((state) => state.document.focusSession?.activityId);
  return {
    archiveActivity: ({ id, name }) =>
      actions.runWithUndo(`Archived ${name}`, () => actions.archiveActivity(id)),
    deleteActivity: ({ id, name }) =>
      actions.runWithUndo(
        id === runningActivityId ? `Deleted ${name} and stopped its timer` : `Deleted ${name}`,
        () => actions.deleteActivity(id),
      ),
  };
}

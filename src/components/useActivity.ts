import { findById } from '../domain/collections';
import type { Activity } from '../domain/schema/activity';
import { useAppState } from '../store/StoreProvider';

/** Returns `undefined` for a deleted activity. */
export function useActivity(activityId: string | undefined): Activity | undefined {
  return useAppState((state) => findById(state.document.activities, activityId));
}

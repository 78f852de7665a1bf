import { useMemo } from 'react';
import { createSearchIndex, type SearchEntry } from '../domain/activities/activitySearch';
import { useDocumentField } from '../store/StoreProvider';

/** The search index of the unarchived activities. */
export function useSearchIndex(): SearchEntry[] {
  const activities = useDocumentField('activities');
  const categories = useDocumentField('categories');
  const tags = useDocumentField('tags');
  return useMemo(
    () =>
      createSearchIndex(
        activities.filter((activity) => !activity.archived),
        categories,
        tags,
      ),
    [activities, categories, tags],
  );
}

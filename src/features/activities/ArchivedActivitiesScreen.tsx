import type { ReactNode } from 'react';
import { useActivityRemoval } from './useActivityRemoval';
import { ActivityTile } from '../../components/ActivityTile';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { formatSessionLength } from '../../domain/format/quantities';
import { sortByName } from '../../domain/names';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ListRow } from '../../ui/rows/ListRow';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { VirtualList } from '../../ui/screen/VirtualList';

export function ArchivedActivitiesScreen({ navigation }: StackScreenProps<'ArchivedActivities'>): ReactNode {
  const actions = useActions();
  const { deleteActivity } = useActivityRemoval();
  const activities = useDocumentField('activities');
  const archivedActivities = sortByName(activities.filter((activity) => activity.archived));
  const isEmpty = archivedActivities.length === 0;

  return (
    <AppScreen
      layout={isEmpty ? 'scroll' : 'fixed'}
      header={<ScreenHeader title="Archived" leading={<BackButton />} />}
    >
      {isEmpty ? (
        <EmptyState
          pose="sleeping"
          title="Nothing archived"
          description="Swipe left on an activity to give it a rest. Its history stays."
        >
          <Button label="Back to activities" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <VirtualList
          data={archivedActivities}
          keyExtractor={(activity) => activity.id}
          renderItem={({ item: activity }) => (
            <ListRow
              title={activity.name}
              subtitle={formatSessionLength(activity)}
              leading={<ActivityTile activity={activity} />}
              controls={
                <>
                  <IconButton
                    label={`Restore ${activity.name}`}
                    icon="archive-arrow-up-outline"
                    variant="small"
                    onPress={() =>
                      actions.runWithUndo(`Restored ${activity.name}`, () =>
                        actions.unarchiveActivity(activity.id),
                      )
                    }
                  />
                  <IconButton
                    label={`Delete ${activity.name}`}
                    icon="delete-outline"
                    variant="small"
                    color="dangerText"
                    onPress={() => deleteActivity(activity)}
                  />
                </>
              }
            />
          )}
        />
      )}
    </AppScreen>
  );
}

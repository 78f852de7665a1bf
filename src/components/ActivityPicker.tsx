import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { NoMatchState } from './NoMatchState';
import { useSearchIndex } from './useSearchIndex';
import { searchActivities } from '../domain/activities/activitySearch';
import type { Activity } from '../domain/schema/activity';
import { Button } from '../ui/controls/Button';
import { SearchField } from '../ui/controls/SearchField';
import { EmptyState } from '../ui/feedback/EmptyState';
import { VirtualList } from '../ui/screen/VirtualList';
import { Column } from '../ui/Stack';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 11;

type ActivityPickerProps = { header: ReactNode; renderRow: (activity: Activity) => ReactElement };

/** A searchable list of the unarchived activities, by name. */
export function ActivityPicker({ header, renderRow }: ActivityPickerProps): ReactNode {
  const navigation = useNavigation();
  const index = useSearchIndex();
  const [query, setQuery] = useState('');

  return (
    <VirtualList
      data={searchActivities(index, query)}
      keyExtractor={({ activity }) => activity.id}
      renderItem={({ item }) => renderRow(item.activity)}
      ListHeaderComponent={
        <Column gap="sm">
          {header}
          {index.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField label="Search activities" value={query} onChange={setQuery} />
          )}
        </Column>
      }
      ListEmptyComponent={
        index.length > 0 ? (
          <NoMatchState onClear={() => setQuery('')} />
        ) : (
          <EmptyState title="No activities yet" description="Add one, and it will show up here.">
            <Button
              label="Add an activity"
              icon="plus"
              onPress={() => navigation.navigate('ActivityEditor')}
            />
          </EmptyState>
        )
      }
    />
  );
}

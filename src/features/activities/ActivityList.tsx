import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityRow } from './ActivityRow';
import { NoMatchState } from '../../components/NoMatchState';
import { useSearchIndex } from '../../components/useSearchIndex';
import {
  type ActivitySection,
  groupByCategory,
  searchActivities,
  type SearchEntry,
} from '../../domain/activities/activitySearch';
import { findById } from '../../domain/collections';
import { sortByName } from '../../domain/names';
import { useDocumentField } from '../../store/StoreProvider';
import { Chip } from '../../ui/controls/Chip';
import { SearchField } from '../../ui/controls/SearchField';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ContentColumn } from '../../ui/screen/ContentColumn';
import { VirtualList } from '../../ui/screen/VirtualList';
import { SCREEN_GUTTER, SPACING } from '../../ui/theme/layout';

type ListItem = { kind: 'section'; section: ActivitySection } | { kind: 'activity'; entry: SearchEntry };

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (item.kind === 'activity') return <ActivityRow entry={item.entry} />;
  return (
    <ContentColumn>
      <SectionHeader title={item.section.title} detail={String(item.section.entries.length)} />
    </ContentColumn>
  );
}

export function ActivityList(): ReactNode {
  const index = useSearchIndex();
  const categories = useDocumentField('categories');
  const tags = useDocumentField('tags');
  const [query, setQuery] = useState('');
  const [chosenTagId, setChosenTagId] = useState<string>();
  // The chosen tag may have been deleted since.
  const tagId = findById(tags, chosenTagId)?.id;

  const items = groupByCategory(searchActivities(index, query, tagId), categories).flatMap(
    (section): ListItem[] => [
      { kind: 'section', section },
      ...section.entries.map((entry): ListItem => ({ kind: 'activity', entry })),
    ],
  );

  function clearFilters(): void {
    setQuery('');
    setChosenTagId(undefined);
  }

  return (
    <VirtualList
      data={items}
      hasGutter={false}
      keyExtractor={(item) => (item.kind === 'section' ? item.section.key : item.entry.activity.id)}
      getItemType={(item) => item.kind}
      renderItem={renderListItem}
      ListEmptyComponent={
        <ContentColumn>
          <NoMatchState onClear={clearFilters} />
        </ContentColumn>
      }
      ListHeaderComponent={
        <>
          <ContentColumn>
            <SearchField label="Search activities" value={query} onChange={setQuery} />
          </ContentColumn>
          {tags.length > 0 && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.tags}
            >
              <Chip
                role="radio"
                label="All"
                isSelected={tagId === undefined}
                onPress={() => setChosenTagId(undefined)}
              />
              {sortByName(tags).map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === tagId}
                  onPress={() => setChosenTagId(id)}
                />
              ))}
            </ScrollView>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tags: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
});

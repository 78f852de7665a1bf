import { type ReactElement, type ReactNode, useState } from 'react';
import { CompletionRow } from './CompletionRow';
import { HeatMap } from './HeatMap';
import { AppScreen } from '../../../components/AppScreen';
import { BackButton } from '../../../components/BackButton';
import { compareStrings, groupBy, sumBy } from '../../../domain/collections';
import { getPeriod, type LocalDate } from '../../../domain/dates/calendarDate';
import { formatMonth, formatRelativeDate, formatShortDate } from '../../../domain/format/dates';
import { formatDuration } from '../../../domain/format/quantities';
import { getCompletionsInRange } from '../../../domain/history/completionIndex';
import type { Completion } from '../../../domain/schema/history';
import type { StackScreenProps } from '../../../navigation/routes';
import { useDocumentField, useToday } from '../../../store/StoreProvider';
import { Button } from '../../../ui/controls/Button';
import { PeriodNavigator } from '../../../ui/controls/PeriodNavigator';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { ContentColumn } from '../../../ui/screen/ContentColumn';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { VirtualList } from '../../../ui/screen/VirtualList';

type ListItem =
  { kind: 'day'; date: LocalDate; minutes: number } | { kind: 'completion'; completion: Completion };

/** Newest first, under a header for each day. */
function createListItems(completions: readonly Completion[]): ListItem[] {
  const newestFirst = completions
    .slice()
    .sort(
      (left, right) =>
        compareStrings(right.localDate, left.localDate) || compareStrings(right.startedAt, left.startedAt),
    );
  return Array.from(groupBy(newestFirst, (completion) => completion.localDate)).flatMap(
    ([date, dayCompletions]): ListItem[] => [
      { kind: 'day', date, minutes: sumBy(dayCompletions, (completion) => completion.minutes) },
      ...dayCompletions.map((completion): ListItem => ({ kind: 'completion', completion })),
    ],
  );
}

export function HistoryScreen({ navigation }: StackScreenProps<'History'>): ReactNode {
  const today = useToday();
  const completions = useDocumentField('completions');
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const month = getPeriod(today, 'month', monthOffset);
  const items = createListItems(
    getCompletionsInRange(completions, selectedDate ? { start: selectedDate, end: selectedDate } : month),
  );

  function moveMonth(offset: number): void {
    setMonthOffset(monthOffset + offset);
    setSelectedDate(null);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return (
      <ContentColumn>
        {item.kind === 'day' ? (
          <SectionHeader title={formatRelativeDate(item.date, today)} detail={formatDuration(item.minutes)} />
        ) : (
          <CompletionRow completion={item.completion} />
        )}
      </ContentColumn>
    );
  }

  return (
    <AppScreen
      layout="fixed"
      header={<ScreenHeader title="History" leading={<BackButton />} />}
      footer={
        <Button
          label="Log a missed one"
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('LogCompletion', { date: selectedDate ?? today })}
        />
      }
    >
      <VirtualList
        data={items}
        hasGutter={false}
        keyExtractor={(item) => (item.kind === 'day' ? item.date : item.completion.id)}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <ContentColumn>
              <PeriodNavigator
                title={formatMonth(month.start)}
                unit="month"
                hasNext={monthOffset < 0}
                onMove={moveMonth}
              />
            </ContentColumn>
            <HeatMap
              month={month}
              selectedDate={selectedDate}
              onPress={(date) => setSelectedDate(date === selectedDate ? null : date)}
            />
          </>
        }
        ListEmptyComponent={
          <ContentColumn>
            <EmptyState
              isCompact
              pose="sleeping"
              title={selectedDate ? `Nothing on ${formatShortDate(selectedDate)}` : 'A quiet month'}
              description="Did something without the timer? Log it below."
            />
          </ContentColumn>
        }
      />
    </AppScreen>
  );
}

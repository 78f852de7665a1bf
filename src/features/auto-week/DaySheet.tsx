import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityTile } from '../../components/ActivityTile';
import { useFormatTime } from '../../components/useFormatTime';
import { findById } from '../../domain/collections';
import type { LocalDate } from '../../domain/dates/calendarDate';
import { toMinuteOfDay } from '../../domain/dates/timeOfDay';
import { formatLongDate } from '../../domain/format/dates';
import { sortBlocks } from '../../domain/planning/blocks';
import type { PlanBlock, WeekPlan } from '../../domain/schema/plan';
import { useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/controls/IconButton';
import { Sheet } from '../../ui/overlay/Sheet';
import { ListRow } from '../../ui/rows/ListRow';

type DaySheetProps = {
  plan: WeekPlan;
  date: LocalDate;
  onMoveBlock: (block: PlanBlock) => void;
  onRemoveBlock: (block: PlanBlock) => void;
  onClose: () => void;
};

/** One day's blocks as a list, with full names and full-size buttons. */
export function DaySheet({ plan, date, onMoveBlock, onRemoveBlock, onClose }: DaySheetProps): ReactNode {
  const activities = useDocumentField('activities');
  const formatTime = useFormatTime();
  const blocks = sortBlocks(plan.blocks.filter((block) => block.date === date));

  return (
    <Sheet title={formatLongDate(date)} onClose={onClose}>
      {blocks.length === 0 && (
        <AppText color="textMuted">Nothing planned. Hold a block on another day and drag it here.</AppText>
      )}
      <View>
        {blocks.map((block) => {
          const activity = findById(activities, block.activityId);
          const time = formatTime(toMinuteOfDay(block.start));
          return (
            <ListRow
              key={block.id}
              title={activity?.name ?? ''}
              subtitle={`${time} · ${block.minutes} min`}
              status={block.done ? { text: 'Done', color: 'primary' } : undefined}
              leading={<ActivityTile activity={activity} />}
              controls={
                !block.done && (
                  <>
                    <IconButton
                      label={`Move ${activity?.name} at ${time}`}
                      icon="cursor-move"
                      variant="small"
                      onPress={() => onMoveBlock(block)}
                    />
                    <IconButton
                      label={`Remove ${activity?.name} at ${time}`}
                      icon="delete-outline"
                      variant="small"
                      color="dangerText"
                      onPress={() => onRemoveBlock(block)}
                    />
                  </>
                )
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityTile } from '../../components/ActivityTile';
import { findById, sumBy } from '../../domain/collections';
import { formatCount } from '../../domain/format/quantities';
import { getPlannableWeekStarts } from '../../domain/planning/drafts';
import type { UnplacedReason, WeekPlan } from '../../domain/schema/plan';
import { useAppState, useDocumentField } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Sheet } from '../../ui/overlay/Sheet';
import { ListRow } from '../../ui/rows/ListRow';
import { ContentColumn } from '../../ui/screen/ContentColumn';
import { SPACING } from '../../ui/theme/layout';

const REASON_TEXTS: Record<UnplacedReason, string> = {
  'no-free-time': 'No free time is left. Add some, or lower the goal.',
  'max-blocks-per-day': 'The days are full. Raise “Max blocks per day”.',
  'max-consecutive': 'They would run back to back. Raise “Max in a row”.',
  'daily-max': 'It has reached its daily max. Raise that in the activity.',
};

export function UnplacedWarning({ plan: { unplacedGoals, weekStart } }: { plan: WeekPlan }): ReactNode {
  const navigation = useNavigation();
  const activities = useDocumentField('activities');
  const isPlannable = useAppState((state) => getPlannableWeekStarts(state.now.date).includes(weekStart));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (unplacedGoals.length === 0 || !isPlannable) return null;

  const blockCount = sumBy(unplacedGoals, (goal) => goal.blockCount);

  function editPlan(): void {
    setIsSheetOpen(false);
    navigation.navigate('PlanSteps', { weekStart });
  }

  return (
    <ContentColumn style={styles.container}>
      <Banner
        text={formatCount(blockCount, 'unplaced block')}
        action={{ label: 'See why', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet title="What didn’t fit" onClose={() => setIsSheetOpen(false)}>
          <View>
            {unplacedGoals.map((goal) => {
              const activity = findById(activities, goal.activityId);
              return (
                <ListRow
                  key={goal.activityId}
                  title={`${activity?.name}: ${formatCount(goal.blockCount, 'block')}`}
                  subtitle={REASON_TEXTS[goal.reason]}
                  leading={<ActivityTile activity={activity} />}
                />
              );
            })}
          </View>
          <Button label="Edit plan" onPress={editPlan} />
        </Sheet>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });

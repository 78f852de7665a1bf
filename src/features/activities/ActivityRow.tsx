import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActivityRemoval } from './useActivityRemoval';
import { ActivityTile } from '../../components/ActivityTile';
import type { SearchEntry } from '../../domain/activities/activitySearch';
import { createRange } from '../../domain/collections';
import { formatSessionLength, joinDetails } from '../../domain/format/quantities';
import { RANGES } from '../../domain/limits';
import { ListRow } from '../../ui/rows/ListRow';
import { type SwipeAction, SwipeableRow } from '../../ui/rows/SwipeableRow';
import { ContentColumn } from '../../ui/screen/ContentColumn';
import { RADII } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';

function describeActivity({ activity, tagNames }: SearchEntry): string {
  return joinDetails([
    formatSessionLength(activity),
    !activity.onWheel && 'off the wheel',
    activity.oneTime && 'one time',
    activity.dailyMax > 0 && (activity.dailyMax === 1 ? 'once a day' : `up to ${activity.dailyMax} a day`),
    tagNames.join(', '),
  ]);
}

export function ActivityRow({ entry }: { entry: SearchEntry }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { archiveActivity, deleteActivity } = useActivityRemoval();
  const { activity } = entry;
  const swipeActions: SwipeAction[] = [
    { label: 'Archive', icon: 'archive', tone: 'accent', onPress: () => archiveActivity(activity) },
    { label: 'Delete', icon: 'delete', tone: 'danger', onPress: () => deleteActivity(activity) },
  ];

  return (
    <SwipeableRow
      itemKey={activity.id}
      actions={swipeActions}
      renderContent={(isOpen) => (
        <ContentColumn>
          <ListRow
            title={activity.name}
            subtitle={describeActivity(entry)}
            status={activity.required ? { text: 'Required', color: 'dangerText' } : undefined}
            leading={<ActivityTile activity={activity} />}
            trailing={
              <View style={styles.weight}>
                {createRange(RANGES.weight.max).map((index) => (
                  <View key={index} style={[styles.dot, index < activity.weight && styles.filledDot]} />
                ))}
              </View>
            }
            accessibilityActions={swipeActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={(actionName) =>
              swipeActions.find(({ label }) => label === actionName)?.onPress()
            }
            onPress={() => {
              if (!isOpen) navigation.navigate('ActivityEditor', { activityId: activity.id });
            }}
          />
        </ContentColumn>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  weight: { flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  filledDot: { backgroundColor: colors.text },
}));

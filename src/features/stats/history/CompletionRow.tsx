import type { ReactNode } from 'react';
import { ActivityTile } from '../../../components/ActivityTile';
import { useActivity } from '../../../components/useActivity';
import { useFormatTime } from '../../../components/useFormatTime';
import { formatDuration, joinDetails } from '../../../domain/format/quantities';
import { getStartMinuteOfDay } from '../../../domain/history/completions';
import type { Completion } from '../../../domain/schema/history';
import { DELETED_ACTIVITY_NAME } from '../../../domain/stats/periodStats';
import { useServices } from '../../../services/ServicesContext';
import { useActions } from '../../../store/StoreProvider';
import { IconButton } from '../../../ui/controls/IconButton';
import { ListRow } from '../../../ui/rows/ListRow';

function describeSource({ spinId, planBlockId }: Completion): string | undefined {
  if (spinId !== null) return undefined;
  return planBlockId === null ? 'logged' : 'planned';
}

export function CompletionRow({ completion }: { completion: Completion }): ReactNode {
  const actions = useActions();
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const activity = useActivity(completion.activityId);
  const name = activity?.name ?? DELETED_ACTIVITY_NAME;
  const time = formatTime(getStartMinuteOfDay(completion, clock.getTimeZone()));
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([time, formatDuration(completion.minutes), describeSource(completion)])}
      leading={<ActivityTile activity={activity} />}
      controls={
        <IconButton
          label={`Delete ${name} at ${time}`}
          icon="delete-outline"
          variant="plain"
          color="textMuted"
          onPress={() =>
            actions.runWithUndo('Removed from your history', () => actions.removeCompletion(completion.id))
          }
        />
      }
    />
  );
}

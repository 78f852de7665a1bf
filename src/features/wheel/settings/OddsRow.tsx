import type { ReactNode } from 'react';
import { ActivityTile } from '../../../components/ActivityTile';
import { formatPercent } from '../../../domain/format/quantities';
import type { ActivityEligibility, ExclusionReason } from '../../../domain/wheel/eligibility';
import { useActions } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { TextButton } from '../../../ui/controls/TextButton';
import { ListRow } from '../../../ui/rows/ListRow';

const REASON_TEXTS: Record<ExclusionReason, string> = {
  archived: 'Archived',
  'not-in-setup': 'Not in this setup',
  'off-wheel': '“Include on wheel” is off',
  'daily-limit': 'Waiting for tomorrow’s spins',
  'daily-max': 'Reached its daily max',
  'not-today': 'Not today',
  filtered: 'Doesn’t fit the filter',
  'required-first': 'Required activities come first',
  rejected: 'Turned down in this pick',
};

/** Omits archived activities and puts the likeliest first. */
export function sortOddsEntries(entries: readonly ActivityEligibility[]): ActivityEligibility[] {
  const getWeight = ({ activity, exclusionReason }: ActivityEligibility) =>
    exclusionReason === null ? activity.weight : 0;
  return entries
    .filter((entry) => entry.exclusionReason !== 'archived')
    .sort((left, right) => getWeight(right) - getWeight(left));
}

export function OddsRow({
  entry: { activity, exclusionReason },
  totalWeight,
}: {
  entry: ActivityEligibility;
  totalWeight: number;
}): ReactNode {
  const actions = useActions();
  return (
    <ListRow
      title={activity.name}
      subtitle={exclusionReason === null ? `Weight ${activity.weight}` : REASON_TEXTS[exclusionReason]}
      titleColor={exclusionReason === null ? 'text' : 'textMuted'}
      leading={<ActivityTile activity={activity} />}
      trailing={
        exclusionReason === null && (
          <AppText variant="label">{formatPercent(activity.weight / totalWeight)}</AppText>
        )
      }
      controls={
        exclusionReason === 'not-today' && (
          <TextButton label="Put back" onPress={() => actions.includeActivityToday(activity.id)} />
        )
      }
    />
  );
}

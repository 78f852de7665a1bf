import type { ReactNode } from 'react';
import { ActivityTile } from '../../components/ActivityTile';
import { useFormatTime } from '../../components/useFormatTime';
import { MINUTES_PER_HOUR } from '../../domain/dates/timeOfDay';
import { formatWeekday } from '../../domain/format/dates';
import { formatActivityCount, formatCount, formatPercent } from '../../domain/format/quantities';
import {
  getBestWeekday,
  getMostCommonHour,
  getMostSkippedActivities,
  getTopActivities,
  type RankedActivity,
} from '../../domain/stats/patterns';
import { DELETED_ACTIVITY_NAME } from '../../domain/stats/periodStats';
import { useDocumentField, useToday } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/rows/ListRow';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { TILE_COLORS } from '../../ui/theme/colors';

export function Patterns(): ReactNode {
  const formatTime = useFormatTime();
  const completions = useDocumentField('completions');
  const bestWeekday = getBestWeekday(completions, useToday());
  const commonHour = getMostCommonHour(completions);
  return (
    <>
      <SectionHeader title="Your rhythm" />
      {bestWeekday && (
        <ListRow
          title={`${formatWeekday(bestWeekday.weekday)} is your best day`}
          subtitle={`${formatActivityCount(Number(bestWeekday.averageCount.toFixed(1)))} on average`}
          leading={<IconTile icon="calendar-star" color={TILE_COLORS.pink} />}
        />
      )}
      {commonHour && (
        <ListRow
          title={`You start most around ${formatTime(commonHour.hour * MINUTES_PER_HOUR)}`}
          subtitle={`${formatPercent(commonHour.share)} of everything you finish`}
          leading={<IconTile icon="clock-outline" color={TILE_COLORS.tan} />}
        />
      )}
    </>
  );
}

export function Rankings(): ReactNode {
  const activities = useDocumentField('activities');
  const completions = useDocumentField('completions');
  const spins = useDocumentField('spins');
  const skippedActivities = getMostSkippedActivities(spins, activities);
  return (
    <>
      <SectionHeader title="Top activities" detail="All time" />
      <RankingRows ranking={getTopActivities(completions, activities)} unit="time" />
      <SectionHeader title="Most skipped" detail="All time" />
      <RankingRows ranking={skippedActivities} unit="skip" />
      {skippedActivities.length === 0 && <AppText color="textMuted">Not a single skip so far.</AppText>}
    </>
  );
}

function RankingRows({ ranking, unit }: { ranking: readonly RankedActivity[]; unit: string }): ReactNode {
  return ranking.map(({ activity, count }) => (
    <ListRow
      key={activity?.id ?? DELETED_ACTIVITY_NAME}
      title={activity?.name ?? DELETED_ACTIVITY_NAME}
      leading={<ActivityTile activity={activity} />}
      trailing={
        <AppText variant="smallLabel" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatCount(count, unit)}
        </AppText>
      }
    />
  ));
}

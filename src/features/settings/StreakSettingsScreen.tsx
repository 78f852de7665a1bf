import { type ReactNode, useState } from 'react';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { useFormatTime } from '../../components/useFormatTime';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { createRange, toggleValue } from '../../domain/collections';
import { MINUTES_PER_HOUR } from '../../domain/dates/timeOfDay';
import { formatCount } from '../../domain/format/quantities';
import { MAX_REST_DAYS, RANGES } from '../../domain/limits';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { FieldError } from '../../ui/controls/FieldError';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/rows/ListRow';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Column } from '../../ui/Stack';
import { TILE_COLORS } from '../../ui/theme/colors';

export function StreakSettingsScreen(): ReactNode {
  const { updateStreakSettings } = useActions();
  const { dayStartHour, restWeekdays } = useDocumentField('settings');
  const { current, best } = useDocumentField('streak');
  const formatTime = useFormatTime();
  const [isLimitShown, setIsLimitShown] = useState(false);

  function toggleRestDay(weekday: number): void {
    const weekdays = toggleValue(restWeekdays, weekday);
    const isRefused = weekdays.length > MAX_REST_DAYS;
    setIsLimitShown(isRefused);
    if (!isRefused) updateStreakSettings({ restWeekdays: weekdays });
  }

  return (
    <AppScreen header={<ScreenHeader title="Days and streak" leading={<BackButton />} />}>
      <RowGroup>
        <ListRow
          title={`${current}-day streak`}
          subtitle={`Your best is ${formatCount(best, 'day')}. Nothing here lowers it.`}
          leading={<IconTile icon="fire" color={TILE_COLORS.yellow} />}
        />
      </RowGroup>
      <SectionHeader title="Rest days" />
      <Column gap="sm">
        <AppText color="textMuted">
          A rest day with nothing done won’t break your streak. Finish something anyway and it counts.
        </AppText>
        <WeekdayPicker role="checkbox" selectedWeekdays={restWeekdays} onPress={toggleRestDay} />
        <FieldError message={isLimitShown ? 'A streak needs at least one day that counts.' : undefined} />
      </Column>
      <SectionHeader title="My day starts at" />
      <Column gap="sm">
        <AppText color="textMuted">
          For night owls: until then, limits, streaks and stats stay on the day before.
        </AppText>
        <ChipGroup>
          {createRange(RANGES.dayStartHour.max + 1).map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={hour === 0 ? 'Midnight' : formatTime(hour * MINUTES_PER_HOUR)}
              isSelected={hour === dayStartHour}
              onPress={() => updateStreakSettings({ dayStartHour: hour })}
            />
          ))}
        </ChipGroup>
      </Column>
    </AppScreen>
  );
}

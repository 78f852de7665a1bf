import type { ReactNode } from 'react';
import { WEEKDAYS } from '../domain/dates/calendarDate';
import { formatShortWeekday, formatWeekday } from '../domain/format/dates';
import { Chip } from '../ui/controls/Chip';
import { ChipGroup } from '../ui/controls/ChipGroup';

type WeekdayPickerProps = {
  role: 'checkbox' | 'radio';
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
};

export function WeekdayPicker({ role, selectedWeekdays, onPress }: WeekdayPickerProps): ReactNode {
  return (
    <ChipGroup>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role={role}
          label={formatShortWeekday(weekday)}
          accessibleName={formatWeekday(weekday)}
          isSelected={selectedWeekdays.includes(weekday)}
          onPress={() => onPress(weekday)}
        />
      ))}
    </ChipGroup>
  );
}

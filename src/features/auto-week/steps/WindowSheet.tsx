import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { TimeRow } from '../../../components/TimeRow';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { toggleValue } from '../../../domain/collections';
import { toMinuteOfDay, toTimeOfDay } from '../../../domain/dates/timeOfDay';
import { isValidTimeRange, type TimeRange } from '../../../domain/planning/availability';
import type { AvailabilityWindow } from '../../../domain/schema/plan';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/controls/FieldError';
import { TextButton } from '../../../ui/controls/TextButton';
import { Sheet } from '../../../ui/overlay/Sheet';
import { SectionHeader } from '../../../ui/rows/SectionHeader';

type WindowSheetProps = {
  window: AvailabilityWindow;
  onSave: (range: TimeRange, weekdays: number[]) => void;
  onRemove: (() => void) | undefined;
  onClose: () => void;
};

export function WindowSheet({ window, onSave, onRemove, onClose }: WindowSheetProps): ReactNode {
  const [range, setRange] = useState<TimeRange>(window);
  const [weekdays, setWeekdays] = useState([window.weekday]);
  const isRangeValid = isValidTimeRange(range);

  function closeAfter(runAction: () => void): void {
    runAction();
    onClose();
  }

  return (
    <Sheet title="Free time" onClose={onClose}>
      <View>
        <TimeRow
          title="From"
          minuteOfDay={toMinuteOfDay(range.start)}
          onChange={(minute) => setRange({ ...range, start: toTimeOfDay(minute) })}
        />
        <TimeRow
          title="To"
          isEndTime
          minuteOfDay={toMinuteOfDay(range.end)}
          onChange={(minute) => setRange({ ...range, end: toTimeOfDay(minute) })}
        />
        <SectionHeader title="Copy to these days" />
        <WeekdayPicker
          role="checkbox"
          selectedWeekdays={weekdays}
          onPress={(weekday) => setWeekdays(toggleValue(weekdays, weekday))}
        />
      </View>
      <FieldError message={isRangeValid ? undefined : 'It has to end after it starts, and by midnight.'} />
      <FieldError message={weekdays.length > 0 ? undefined : 'Choose at least one day.'} />
      <View>
        <Button
          label="Save"
          isDisabled={!isRangeValid || weekdays.length === 0}
          onPress={() => closeAfter(() => onSave(range, weekdays))}
        />
        {onRemove && <TextButton label="Remove" color="dangerText" onPress={() => closeAfter(onRemove)} />}
      </View>
    </Sheet>
  );
}

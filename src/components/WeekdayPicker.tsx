import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DAYS_PER_WEEK, WEEKDAYS } from '../domain/dates/calendarDate';
import { formatShortWeekday, formatWeekday } from '../domain/format/dates';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/controls/PressableScale';
import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII } from '../ui/theme/layout';
import { createStylesHook } from '../ui/theme/theme';

type WeekdayPickerProps = {
  role: 'checkbox' | 'radio';
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
};

export function WeekdayPicker({ role, selectedWeekdays, onPress }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <PressableScale
            key={weekday}
            role={role}
            label={formatWeekday(weekday)}
            aria-checked={isSelected}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText variant="tiny" color={isSelected ? 'background' : 'text'} maxFontSizeMultiplier={1.15}>
                {formatShortWeekday(weekday)}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // On a narrow phone the row reaches into the gutter, to keep its touch targets.
  row: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  target: { flex: 1, height: 48, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.text, backgroundColor: colors.text },
}));

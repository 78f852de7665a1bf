import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TIME_AXIS_WIDTH } from './gridLayout';
import { getPeriod, listDates, type LocalDate } from '../../../domain/dates/calendarDate';
import { formatDayOfMonth, formatLongDate, formatShortWeekday } from '../../../domain/format/dates';
import { useAppState } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { PressableScale } from '../../../ui/controls/PressableScale';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

export function DayHeaders({
  weekStart,
  onPress,
}: {
  weekStart: LocalDate;
  onPress: (date: LocalDate) => void;
}): ReactNode {
  const styles = useStyles();
  const currentDate = useAppState((state) => state.now.date);
  return (
    <View style={styles.row}>
      {listDates(getPeriod(weekStart, 'week')).map((date, weekday) => {
        const color = date === currentDate ? 'background' : 'text';
        return (
          <PressableScale
            key={date}
            label={formatLongDate(date)}
            accessibilityHint="Lists the day’s blocks"
            onPress={() => onPress(date)}
            style={[styles.day, date === currentDate && styles.today]}
          >
            <AppText variant="tiny" color={color} maxFontSizeMultiplier={1.2}>
              {formatShortWeekday(weekday)}
            </AppText>
            <AppText variant="button" color={color} maxFontSizeMultiplier={1.2}>
              {formatDayOfMonth(date)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH, paddingBottom: SPACING.xs },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
  today: { backgroundColor: colors.text },
}));

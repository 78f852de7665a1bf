import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRange } from '../../../domain/collections';
import { type DateRange, getWeekday, type LocalDate, WEEKDAYS } from '../../../domain/dates/calendarDate';
import { formatDayOfMonth, formatLongDate, formatShortWeekday } from '../../../domain/format/dates';
import { formatCount } from '../../../domain/format/quantities';
import { type DailyCount, getDailyCounts } from '../../../domain/stats/periodStats';
import { useDocumentField, useToday } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { PressableScale } from '../../../ui/controls/PressableScale';
import { Row } from '../../../ui/Stack';
import { HEAT_COLORS } from '../../../ui/theme/colors';
import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

const COMPLETIONS_PER_LEVEL = 2;

type HeatMapProps = { month: DateRange; selectedDate: LocalDate | null; onPress: (date: LocalDate) => void };

export function HeatMap({ month, selectedDate, onPress }: HeatMapProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const dailyCounts = getDailyCounts(useDocumentField('completions'), month);
  return (
    <Row wrap style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          aria-hidden
          variant="tiny"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.column}
        >
          {formatShortWeekday(weekday)}
        </AppText>
      ))}
      {createRange(getWeekday(month.start)).map((index) => (
        <View key={`padding-${index}`} style={styles.column} />
      ))}
      {dailyCounts.map((day) => (
        <DayCell
          key={day.date}
          day={day}
          isFuture={day.date > today && day.count === 0}
          isSelected={day.date === selectedDate}
          onPress={() => onPress(day.date)}
        />
      ))}
    </Row>
  );
}

/** The dots repeat the color's level, so that color is not the only signal. */
function DayCell({
  day: { date, count },
  isFuture,
  isSelected,
  onPress,
}: {
  day: DailyCount;
  isFuture: boolean;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const level = Math.min(HEAT_COLORS.length, Math.ceil(count / COMPLETIONS_PER_LEVEL));
  return (
    <PressableScale
      role="checkbox"
      label={`${formatLongDate(date)}, ${formatCount(count, 'completion')}`}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.column, styles.target]}
    >
      <View
        style={[
          styles.cell,
          !isFuture && styles.pastCell,
          level > 0 && { backgroundColor: HEAT_COLORS[level - 1] },
          isSelected && styles.selectedCell,
        ]}
      >
        <AppText
          variant="smallLabel"
          color={level > 0 ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDayOfMonth(date)}
        </AppText>
        <Row style={styles.dots}>
          {createRange(level).map((index) => (
            <View key={index} style={styles.dot} />
          ))}
        </Row>
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Aligned with the gutter, but never less than seven touch targets.
  grid: { width: '91%', minWidth: 7 * MIN_TOUCH_TARGET + 1, alignSelf: 'center' },
  column: { width: '14.28%' },
  target: { height: MIN_TOUCH_TARGET + SPACING.xs, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  pastCell: { backgroundColor: colors.surface },
  selectedCell: { borderColor: colors.text },
  dots: { height: 4, gap: 2 },
  dot: { width: 4, height: 4, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
}));

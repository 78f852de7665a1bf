import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAreaStyle, getTimeArea, type GridLayout, ROWS_PER_HOUR, TIME_AXIS_WIDTH } from './gridLayout';
import { useFormatTime } from '../../../components/useFormatTime';
import { WEEKDAYS } from '../../../domain/dates/calendarDate';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import type { AvailabilityWindow } from '../../../domain/schema/plan';
import { AppText } from '../../../ui/AppText';
import { RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

/** The columns, the free windows and the time axis. A heavier line marks where unused hours are left out. */
export function GridBackground({
  layout,
  availability,
}: {
  layout: GridLayout;
  availability: readonly AvailabilityWindow[];
}): ReactNode {
  const styles = useStyles();
  const formatTime = useFormatTime();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {WEEKDAYS.map((column) => (
        <View
          key={column}
          style={[styles.column, getAreaStyle(layout, { column, row: 0, rowSpan: layout.rowCount })]}
        />
      ))}
      {availability.map(({ weekday, start, end }) => (
        <View
          key={`${weekday} ${start}`}
          style={[
            styles.window,
            getAreaStyle(layout, getTimeArea(layout, weekday, toMinuteOfDay(start), toMinuteOfDay(end))),
          ]}
        />
      ))}
      {layout.hours.map((hour, index) => (
        <View
          key={hour}
          style={[
            styles.hour,
            { top: index * ROWS_PER_HOUR * layout.rowHeight - 1 },
            index > 0 && (layout.hours.includes(hour - 1) ? styles.hourLine : styles.gapLine),
          ]}
        >
          <AppText
            variant="tiny"
            color="textMuted"
            align="right"
            maxFontSizeMultiplier={1}
            style={styles.time}
          >
            {formatTime(hour * MINUTES_PER_HOUR)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { borderRadius: RADII.sm, backgroundColor: colors.backgroundRay },
  window: {
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hour: { position: 'absolute', left: 0, right: 0 },
  hourLine: { borderTopWidth: 1, borderTopColor: colors.divider },
  gapLine: { borderTopWidth: 2, borderTopColor: colors.textMuted },
  time: { width: TIME_AXIS_WIDTH - SPACING.xs, paddingTop: 2 },
}));

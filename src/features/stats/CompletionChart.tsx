import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { sumBy } from '../../domain/collections';
import { getTrailingRange } from '../../domain/dates/calendarDate';
import { formatShortDate } from '../../domain/format/dates';
import { formatCount } from '../../domain/format/quantities';
import { type DailyCount, getDailyCounts } from '../../domain/stats/periodStats';
import { useDocumentField, useToday } from '../../store/StoreProvider';
import { useLayoutSize } from '../../ui/hooks/useLayoutSize';
import { SectionHeader } from '../../ui/rows/SectionHeader';
import { useColors } from '../../ui/theme/theme';
import { TEXT_STYLES } from '../../ui/theme/typography';

const DAY_COUNT = 30;
const CHART_HEIGHT = 170;
/** A lower maximum gives fractional ticks. */
const MIN_AXIS_MAXIMUM = 4;

function describeChart(dailyCounts: readonly DailyCount[], total: number): string {
  const dayTexts = dailyCounts
    .filter(({ count }) => count > 0)
    .map(({ date, count }) => `${formatShortDate(date)}: ${count}`);
  return [`${formatCount(total, 'completion')} in the last ${DAY_COUNT} days`, ...dayTexts].join('. ');
}

export function CompletionChart(): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { width, onLayout } = useLayoutSize();
  const dailyCounts = getDailyCounts(useDocumentField('completions'), getTrailingRange(today, DAY_COUNT));
  const total = sumBy(dailyCounts, ({ count }) => count);

  return (
    <View onLayout={onLayout}>
      <SectionHeader title={`Last ${DAY_COUNT} days`} detail={`${total} done`} />
      <LineChart
        data={dailyCounts}
        xKey="date"
        series={[
          {
            yKey: 'count',
            color: colors.primary,
            strokeWidth: 2.5,
            area: true,
            areaFill: { fromOpacity: 0.35, toOpacity: 0.15 },
          },
        ]}
        width={width}
        height={CHART_HEIGHT}
        yDomain={[0, Math.max(MIN_AXIS_MAXIMUM, ...dailyCounts.map(({ count }) => count))]}
        curve="linear"
        showDots={false}
        showHorizontalGridLines
        legend={false}
        labelStrategy="skip"
        labelMinGap={24}
        formatXLabel={(date) => (date === today ? 'Today' : formatShortDate(String(date)))}
        accessibilityLabel={describeChart(dailyCounts, total)}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.divider,
          axis: colors.divider,
          text: colors.text,
          mutedText: colors.textMuted,
          typography: {
            fontFamily: TEXT_STYLES.caption.fontFamily,
            axisLabelSize: TEXT_STYLES.tiny.fontSize,
          },
        }}
      />
    </View>
  );
}

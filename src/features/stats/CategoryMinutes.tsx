import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getPeriod, type PeriodUnit } from '../../domain/dates/calendarDate';
import { formatMonth, formatWeek } from '../../domain/format/dates';
import { formatDuration } from '../../domain/format/quantities';
import { getMinutesByCategory } from '../../domain/stats/periodStats';
import { useDocumentField, useToday } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { PeriodNavigator } from '../../ui/controls/PeriodNavigator';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { TILE_COLORS } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/layout';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function CategoryMinutes(): ReactNode {
  const today = useToday();
  const activities = useDocumentField('activities');
  const categories = useDocumentField('categories');
  const completions = useDocumentField('completions');
  const [{ unit, offset }, setSelection] = useState<{ unit: PeriodUnit; offset: number }>({
    unit: 'week',
    offset: 0,
  });
  const period = getPeriod(today, unit, offset);
  const rows = getMinutesByCategory({ activities, categories, completions }, period);
  const maxMinutes = rows[0]?.minutes ?? 1;

  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm" justify="space-between" wrap>
        <AppText role="heading" variant="subheading">
          Where time goes
        </AppText>
        <SegmentedControl
          label="Period"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(newUnit) => setSelection({ unit: newUnit, offset: 0 })}
        />
      </Row>
      <PeriodNavigator
        title={unit === 'week' ? formatWeek(period.start) : formatMonth(period.start)}
        unit={unit}
        hasPrevious={(completions[0]?.localDate ?? today) < period.start}
        hasNext={offset < 0}
        onMove={(step) => setSelection({ unit, offset: offset + step })}
      />
      {rows.length === 0 && (
        <AppText color="textMuted" align="center">{`Nothing finished in this ${unit}.`}</AppText>
      )}
      {rows.map(({ key, name, color, minutes }) => (
        <Column key={key} gap="xs" accessible role="img" aria-label={`${name}: ${formatDuration(minutes)}`}>
          <Row gap="sm">
            <AppText variant="smallLabel" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="smallLabel">{formatDuration(minutes)}</AppText>
          </Row>
          <ProgressBar fraction={minutes / maxMinutes} color={color ?? TILE_COLORS.neutral} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.md }, name: { flex: 1 } });

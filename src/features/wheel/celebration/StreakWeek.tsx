import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DAYS_PER_WEEK,
  getTrailingRange,
  getWeekday,
  type LocalDate,
} from '../../../domain/dates/calendarDate';
import { formatWeekday } from '../../../domain/format/dates';
import { getDailyCounts } from '../../../domain/stats/periodStats';
import { useDocumentField } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

/** The seven days up to `lastDate`, with a flame on each qualifying one. */
export function StreakWeek({ lastDate, caption }: { lastDate: LocalDate; caption: string }): ReactNode {
  const styles = useStyles();
  const dailyCounts = getDailyCounts(
    useDocumentField('completions'),
    getTrailingRange(lastDate, DAYS_PER_WEEK),
  );
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <Row gap="xs" aria-hidden>
        {dailyCounts.map(({ date, count }) => (
          <Column key={date} gap="xs" align="center">
            <View
              style={[styles.day, count > 0 && styles.qualifyingDay, date === lastDate && styles.lastDay]}
            >
              {count > 0 && (
                <Icon name="fire" size={18} color={date === lastDate ? 'onDanger' : 'onAccent'} />
              )}
            </View>
            <AppText variant="tiny" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatWeekday(getWeekday(date)).charAt(0)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="subheading" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingTop: SPACING.md },
  day: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  qualifyingDay: { borderColor: colors.onAccent, backgroundColor: colors.accent },
  lastDay: { backgroundColor: colors.danger },
}));

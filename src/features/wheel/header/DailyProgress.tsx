import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRange } from '../../../domain/collections';
import { formatCount } from '../../../domain/format/quantities';
import { useAppState } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { ProgressBar } from '../../../ui/feedback/ProgressBar';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { OUTLINE_WIDTH, RADII, SPACING } from '../../../ui/theme/layout';
import { createStylesHook, useColors } from '../../../ui/theme/theme';

/** A higher daily limit shows as a bar. */
const MAX_DOT_COUNT = 8;
const MAX_FONT_SCALE = 1.3;

export function DailyProgress({
  completedCount,
  dailyLimit,
}: {
  completedCount: number;
  dailyLimit: number;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const streakLength = useAppState((state) => state.document.streak.current);
  return (
    <Row gap="xs" justify="space-between" wrap>
      <Row gap="xs" accessible role="img" aria-label={`${streakLength}-day streak`} style={styles.streak}>
        <Icon name="fire" size={16} color="onAccent" />
        <AppText variant="smallLabel" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(streakLength, 'day')}
        </AppText>
      </Row>
      <Row gap="sm">
        <AppText
          variant="smallLabel"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >{`${completedCount} of ${dailyLimit} today`}</AppText>
        {dailyLimit > MAX_DOT_COUNT ? (
          <View style={styles.bar}>
            <ProgressBar fraction={completedCount / dailyLimit} color={colors.primary} />
          </View>
        ) : (
          <Row style={styles.dots}>
            {createRange(dailyLimit).map((index) => (
              <View key={index} style={[styles.dot, index < completedCount && styles.filledDot]} />
            ))}
          </Row>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  streak: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  bar: { width: 80 },
  dots: { gap: 2 },
  dot: {
    width: 11,
    height: 11,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filledDot: { backgroundColor: colors.primary },
}));

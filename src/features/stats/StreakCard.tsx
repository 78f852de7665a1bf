import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/format/quantities';
import { useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { useIsCompactWindow } from '../../ui/hooks/useIsCompactWindow';
import { Mascot } from '../../ui/mascot/Mascot';
import { Column, Row } from '../../ui/Stack';
import { OUTLINE_WIDTH, RADII, SHADOW_OFFSET, SPACING } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';

/** From this many days on, the figures get the smaller type. */
const MIN_THREE_DIGIT_COUNT = 100;

export function StreakCard(): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { current, best } = useDocumentField('streak');
  const figures = [
    { value: current, caption: 'day streak', label: `Current streak: ${formatCount(current, 'day')}` },
    { value: best, caption: 'best ever', label: `Best streak: ${formatCount(best, 'day')}` },
  ];

  return (
    <View style={styles.shadow}>
      <Row style={styles.card}>
        <Row flex={1} gap="lg" wrap>
          {figures.map(({ value, caption, label }) => (
            <Column key={caption} accessible role="img" aria-label={label}>
              <AppText variant={best >= MIN_THREE_DIGIT_COUNT ? 'title' : 'display'} color="onAccent">
                {value}
              </AppText>
              <AppText variant="smallLabel" color="onAccent" maxFontSizeMultiplier={1.5}>
                {caption}
              </AppText>
            </Column>
          ))}
        </Row>
        <Mascot
          pose={current > 0 ? 'cheering' : 'presenting'}
          width={isCompact ? 90 : 112}
          hasBackdrop={false}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  shadow: {
    marginTop: SPACING.xs,
    paddingBottom: SHADOW_OFFSET,
    borderRadius: RADII.xl,
    backgroundColor: colors.shadow,
  },
  card: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    borderRadius: RADII.xl,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../Stack';
import { OUTLINE_WIDTH, RADII } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

export function PageDots({ count, activeIndex }: { count: number; activeIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="center" accessible role="img" aria-label={`Step ${activeIndex + 1} of ${count}`}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < activeIndex && styles.passed, index === activeIndex && styles.active]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  passed: { backgroundColor: colors.primary },
  active: { width: 28, backgroundColor: colors.danger },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { ListRow } from './ListRow';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { OUTLINE_WIDTH, RADII } from '../theme/layout';
import { SPRINGS } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRINGS.card) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 52,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.divider,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: ILLUSTRATION_COLORS.black,
    backgroundColor: ILLUSTRATION_COLORS.cream,
  },
}));

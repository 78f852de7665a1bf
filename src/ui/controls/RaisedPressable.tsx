import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { DISABLED_OPACITY, OUTLINE_WIDTH, RADII, SHADOW_OFFSET } from '../theme/layout';
import { DURATIONS, SPRINGS } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

type RaisedPressableProps = {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** An outlined surface that sinks onto its solid shadow while it is pressed. */
export function RaisedPressable({
  label,
  onPress,
  isDisabled = false,
  isBusy = false,
  style,
  surfaceStyle,
  children,
}: RaisedPressableProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.container, isDisabled && styles.disabled, style]}
      onPressIn={() => offset.set(withTiming(SHADOW_OFFSET, { duration: DURATIONS.press }))}
      onPressOut={() => offset.set(withSpring(0, SPRINGS.press))}
      onPress={() => {
        haptics.playHaptic('press');
        onPress();
      }}
    >
      {!isDisabled && <View style={styles.shadow} />}
      <Animated.View style={[styles.surface, surfaceStyle, animatedStyle]}>{children}</Animated.View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingBottom: SHADOW_OFFSET },
  disabled: { opacity: DISABLED_OPACITY },
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: RADII.lg,
    backgroundColor: colors.shadow,
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.lg,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
}));

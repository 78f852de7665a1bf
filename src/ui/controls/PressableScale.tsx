import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { PRESSED_SCALE, SPRINGS } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type PressableScaleProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function PressableScale({
  label,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={[style, animatedStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.press))}
      onPress={() => {
        haptics.playHaptic('press');
        onPress();
      }}
    />
  );
}

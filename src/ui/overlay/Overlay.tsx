import { Portal } from '@gorhom/portal';
import { type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { RegisterOverlayContext } from './OverlayProvider';
import { DURATIONS } from '../theme/motion';

/**
 * Covers the whole window, tab bar included, while it is mounted. Its children render outside the current screen, so
 * a text field's state belongs in a component among them.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const registerOverlay = useContext(RegisterOverlayContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
  return (
    <Portal>
      <Animated.View exiting={FadeOut.duration(DURATIONS.fade)} style={styles.overlay}>
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });

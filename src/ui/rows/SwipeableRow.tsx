import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../AppText';
import { PressableScale } from '../controls/PressableScale';
import { Icon, type IconName } from '../Icon';
import { SWIPE_ACTIVATION_DISTANCE } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

export type SwipeAction = { label: string; icon: IconName; tone: 'accent' | 'danger'; onPress: () => void };

type SwipeableRowProps = {
  /** The row closes when a list recycles it for another item. */
  itemKey: string;
  actions: readonly SwipeAction[];
  /** While the row is open, a tap closes it, so the content should ignore presses. */
  renderContent: (isOpen: boolean) => ReactNode;
};

const FOREGROUND_COLORS = { accent: 'onAccent', danger: 'onDanger' } as const;

/** A swipe to the left reveals `actions`. The caller also offers them as accessibility actions. */
export function SwipeableRow({ itemKey, actions, renderContent }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemKey]);

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function renderActions(): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <PressableScale
            key={label}
            label={label}
            focusable={isOpen}
            onPress={onPress}
            style={[styles.action, styles[tone]]}
          >
            <Icon name={icon} color={FOREGROUND_COLORS[tone]} />
            <AppText variant="smallLabel" color={FOREGROUND_COLORS[tone]} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </PressableScale>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      overshootRight={false}
      dragOffsetFromLeft={SWIPE_ACTIVATION_DISTANCE}
      dragOffsetFromRight={-SWIPE_ACTIVATION_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <View style={styles.content}>{renderContent(isOpen)}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: { width: 78, alignItems: 'center', justifyContent: 'center' },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
}));

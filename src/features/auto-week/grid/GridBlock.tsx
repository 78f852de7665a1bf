import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { BlockFace } from './BlockFace';
import { getAreaStyle, getBlockArea, type GridLayout } from './gridLayout';
import type { DragValues } from './useBlockDrag';
import { useActivity } from '../../../components/useActivity';
import { useFormatTime } from '../../../components/useFormatTime';
import { getWeekday } from '../../../domain/dates/calendarDate';
import { toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import { formatWeekday } from '../../../domain/format/dates';
import type { PlanBlock } from '../../../domain/schema/plan';
import { DURATIONS, PRESSED_SCALE } from '../../../ui/theme/motion';

const MOVE_ACTION = { name: 'move', label: 'Move' };

type GridBlockProps = {
  block: PlanBlock;
  layout: GridLayout;
  dragValues: DragValues;
  isDragged: boolean;
  onDragStart: (block: PlanBlock) => void;
  onDragEnd: (block: PlanBlock, isCanceled: boolean) => void;
  onRemove: (block: PlanBlock) => void;
  onMove: (block: PlanBlock) => void;
};

export function GridBlock({
  block,
  layout,
  dragValues,
  isDragged,
  onDragStart,
  onDragEnd,
  onRemove,
  onMove,
}: GridBlockProps): ReactNode {
  const activity = useActivity(block.activityId);
  const formatTime = useFormatTime();
  const { translationX, translationY, scrollOffset, startScrollOffset, isHeld } = dragValues;

  const dragGesture = usePanGesture({
    testID: `block-${block.id}`,
    enabled: !block.done,
    activateAfterLongPress: DURATIONS.dragHold,
    onActivate: () => {
      translationX.set(0);
      translationY.set(0);
      startScrollOffset.set(scrollOffset.get());
      isHeld.set(true);
      scheduleOnRN(onDragStart, block);
    },
    onUpdate: (event) => {
      translationX.set(event.translationX);
      translationY.set(event.translationY);
    },
    onDeactivate: (event) => {
      isHeld.set(false);
      scheduleOnRN(onDragEnd, block, event.canceled);
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Pressable
        role="button"
        aria-label={`${activity?.name}, ${formatWeekday(getWeekday(block.date))} ${formatTime(toMinuteOfDay(block.start))}${block.done ? ', done' : ''}`}
        accessibilityHint={block.done ? undefined : 'Removes the block'}
        accessibilityActions={block.done ? [] : [MOVE_ACTION]}
        onAccessibilityAction={() => onMove(block)}
        onPress={() => {
          // The release at the end of a drag is not a tap.
          if (!isDragged) onRemove(block);
        }}
        style={({ pressed }) => [
          getAreaStyle(layout, getBlockArea(layout, block)),
          pressed && styles.pressed,
          isDragged && styles.dragged,
        ]}
      >
        <BlockFace block={block} />
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  dragged: { opacity: 0.3 },
});

import { useEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { getAreaStart, getBlockArea, getDropArea, type GridLayout } from './gridLayout';
import type { LocalDate } from '../../../domain/dates/calendarDate';
import type { LocalDateTime } from '../../../domain/dates/localTime';
import type { PlanBlock } from '../../../domain/schema/plan';
import { useServices } from '../../../services/ServicesContext';
import { DURATIONS, SPRINGS } from '../../../ui/theme/motion';

/** The per-frame state of a drag. It lives on the UI thread, so a drag causes no render. */
export type DragValues = {
  translationX: SharedValue<number>;
  translationY: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  startScrollOffset: SharedValue<number>;
  isHeld: SharedValue<boolean>;
};

type BlockDrag = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ReturnType<typeof useAnimatedScrollHandler>;
  values: DragValues;
  draggedBlock: PlanBlock | null;
  startDrag: (block: PlanBlock) => void;
  endDrag: (block: PlanBlock, isCanceled: boolean) => void;
};

/** The vertical distance from the block's origin, in content coordinates. */
export function getDragOffsetY({ translationY, scrollOffset, startScrollOffset }: DragValues): number {
  'worklet';
  return translationY.get() + scrollOffset.get() - startScrollOffset.get();
}

/** `onDrop` returns whether the block moved. If it did not, the block springs back. */
export function useBlockDrag(
  layout: GridLayout,
  weekStart: LocalDate,
  onDrop: (block: PlanBlock, destination: LocalDateTime) => boolean,
): BlockDrag {
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const startScrollOffset = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const values = { translationX, translationY, scrollOffset, startScrollOffset, isHeld };
  const [draggedBlock, setDraggedBlock] = useState<PlanBlock | null>(null);
  const returnTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(returnTimerRef.current), []);

  function startDrag(block: PlanBlock): void {
    clearTimeout(returnTimerRef.current);
    haptics.playHaptic('impact');
    setDraggedBlock(block);
  }

  function endDrag(block: PlanBlock, isCanceled: boolean): void {
    const area = getBlockArea(layout, block);
    const dropArea = getDropArea(layout, area, translationX.get(), getDragOffsetY(values));
    const isElsewhere = dropArea.column !== area.column || dropArea.row !== area.row;
    if (!isCanceled && isElsewhere && onDrop(block, getAreaStart(layout, weekStart, dropArea))) {
      setDraggedBlock(null);
      return;
    }
    translationX.set(withSpring(0, SPRINGS.card));
    translationY.set(withSpring(startScrollOffset.get() - scrollOffset.get(), SPRINGS.card));
    returnTimerRef.current = setTimeout(() => setDraggedBlock(null), DURATIONS.dragReturn);
  }

  return { scrollRef, scrollHandler, values, draggedBlock, startDrag, endDrag };
}

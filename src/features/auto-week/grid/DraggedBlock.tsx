import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type AnimatedRef,
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
} from 'react-native-reanimated';
import { BlockFace } from './BlockFace';
import { getAreaStyle, getBlockArea, getDropArea, type GridLayout } from './gridLayout';
import { type DragValues, getDragOffsetY } from './useBlockDrag';
import type { PlanBlock } from '../../../domain/schema/plan';
import { OUTLINE_WIDTH, RADII, SHADOW_OFFSET } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

/** Within this distance of the viewport's top or bottom, a drag toward that edge scrolls the grid. */
const EDGE_SIZE = 24;
const SCROLL_POINTS_PER_MILLISECOND = 0.35;

type DraggedBlockProps = {
  block: PlanBlock;
  layout: GridLayout;
  values: DragValues;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  viewportHeight: number;
};

/** The copy that follows the finger, and the outline of where it would land. */
export function DraggedBlock({
  block,
  layout,
  values,
  scrollRef,
  viewportHeight,
}: DraggedBlockProps): ReactNode {
  const styles = useStyles();
  const area = getBlockArea(layout, block);
  const { translationX, translationY, scrollOffset, startScrollOffset, isHeld } = values;
  const { rowHeight, columnWidth, rowCount } = layout;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!isHeld.get()) return;
    const top = area.row * rowHeight + translationY.get() - startScrollOffset.get();
    const distance = (timeSincePreviousFrame ?? 0) * SCROLL_POINTS_PER_MILLISECOND;
    const offset = scrollOffset.get();
    if (translationY.get() < 0 && top < EDGE_SIZE && offset > 0) {
      scrollTo(scrollRef, 0, Math.max(0, offset - distance), false);
    } else if (
      translationY.get() > 0 &&
      top + area.rowSpan * rowHeight > viewportHeight - EDGE_SIZE &&
      offset < rowCount * rowHeight - viewportHeight
    ) {
      scrollTo(scrollRef, 0, offset + distance, false);
    }
  });

  const previewStyle = useAnimatedStyle(() => {
    const dropArea = getDropArea(layout, area, translationX.get(), getDragOffsetY(values));
    return {
      transform: [
        { translateX: (dropArea.column - area.column) * columnWidth },
        { translateY: (dropArea.row - area.row) * rowHeight },
      ],
    };
  });
  const copyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { translateY: getDragOffsetY(values) },
      { rotate: '5deg' },
      { scale: 1.08 },
    ],
  }));

  return (
    <>
      <Animated.View aria-hidden style={[getAreaStyle(layout, area), styles.preview, previewStyle]} />
      <Animated.View aria-hidden style={[getAreaStyle(layout, area), styles.copy, copyStyle]}>
        <View style={styles.shadow} />
        <BlockFace block={block} />
      </Animated.View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    pointerEvents: 'none',
    borderRadius: RADII.sm,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.text,
  },
  copy: { pointerEvents: 'none' },
  shadow: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SHADOW_OFFSET,
    bottom: -SHADOW_OFFSET,
    borderRadius: RADII.sm,
    backgroundColor: colors.shadow,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DayHeaders } from './DayHeaders';
import { DraggedBlock } from './DraggedBlock';
import { GridBackground } from './GridBackground';
import { GridBlock } from './GridBlock';
import { createGridLayout } from './gridLayout';
import { useBlockDrag } from './useBlockDrag';
import type { LocalDate } from '../../../domain/dates/calendarDate';
import type { LocalDateTime } from '../../../domain/dates/localTime';
import type { PlanBlock, WeekPlan } from '../../../domain/schema/plan';
import { AppText } from '../../../ui/AppText';
import { useLayoutSize } from '../../../ui/hooks/useLayoutSize';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/layout';

const HINT_HEIGHT = 40;

type WeekGridProps = {
  plan: WeekPlan;
  onOpenDay: (date: LocalDate) => void;
  onRemoveBlock: (block: PlanBlock) => void;
  /** Asks for a move without dragging. */
  onMoveBlock: (block: PlanBlock) => void;
  onDropBlock: (block: PlanBlock, destination: LocalDateTime) => boolean;
};

export function WeekGrid({
  plan,
  onOpenDay,
  onRemoveBlock,
  onMoveBlock,
  onDropBlock,
}: WeekGridProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  const layout = createGridLayout(plan, width, height - HINT_HEIGHT);
  const { scrollRef, scrollHandler, values, draggedBlock, startDrag, endDrag } = useBlockDrag(
    layout,
    plan.weekStart,
    onDropBlock,
  );

  return (
    <View style={styles.container}>
      <DayHeaders weekStart={plan.weekStart} onPress={onOpenDay} />
      <Animated.ScrollView
        ref={scrollRef}
        testID="week-grid"
        onLayout={onLayout}
        onScroll={scrollHandler}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      >
        <View style={{ height: layout.rowCount * layout.rowHeight }}>
          <GridBackground layout={layout} availability={plan.availability} />
          {plan.blocks.map((block) => (
            <GridBlock
              key={block.id}
              block={block}
              layout={layout}
              dragValues={values}
              isDragged={block.id === draggedBlock?.id}
              onDragStart={startDrag}
              onDragEnd={endDrag}
              onRemove={onRemoveBlock}
              onMove={onMoveBlock}
            />
          ))}
          {draggedBlock && (
            <DraggedBlock
              block={draggedBlock}
              layout={layout}
              values={values}
              scrollRef={scrollRef}
              viewportHeight={height}
            />
          )}
        </View>
        <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
          Hold a block to drag it. Tap to remove it.
        </AppText>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  hint: { paddingVertical: SPACING.sm },
});

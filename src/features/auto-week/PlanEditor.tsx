import { type ReactNode, useState } from 'react';
import { DaySheet } from './DaySheet';
import { WeekGrid } from './grid/WeekGrid';
import { MOVE_ERROR_TEXTS, MoveBlockSheet } from './MoveBlockSheet';
import { UnplacedWarning } from './UnplacedWarning';
import { findById } from '../../domain/collections';
import type { LocalDate } from '../../domain/dates/calendarDate';
import type { LocalDateTime } from '../../domain/dates/localTime';
import { getMoveError } from '../../domain/planning/blockEdits';
import type { PlanBlock, WeekPlan } from '../../domain/schema/plan';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState, useDocumentField } from '../../store/StoreProvider';

type OpenSheet = { kind: 'day'; date: LocalDate } | { kind: 'move'; block: PlanBlock };

/** The week grid, and the sheets that do the same without dragging. */
export function PlanEditor({ plan }: { plan: WeekPlan }): ReactNode {
  const actions = useActions();
  const { haptics } = useServices();
  const activities = useDocumentField('activities');
  const now = useAppState((state) => state.now);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openMoveSheet = (block: PlanBlock) => setOpenSheet({ kind: 'move', block });

  function removeBlock(block: PlanBlock): void {
    closeSheet();
    if (block.done) actions.showMessage({ text: MOVE_ERROR_TEXTS.done });
    else
      actions.runWithUndo(`Removed a ${findById(activities, block.activityId)?.name} block`, () =>
        actions.removeBlock(block),
      );
  }

  function dropBlock(block: PlanBlock, destination: LocalDateTime): boolean {
    const error = getMoveError(plan, block, destination, now);
    haptics.playHaptic(error ? 'error' : 'press');
    if (error) actions.showMessage({ text: MOVE_ERROR_TEXTS[error] });
    else actions.moveBlock(block, destination);
    return error === null;
  }

  return (
    <>
      <UnplacedWarning plan={plan} />
      <WeekGrid
        plan={plan}
        onOpenDay={(date) => setOpenSheet({ kind: 'day', date })}
        onRemoveBlock={removeBlock}
        onMoveBlock={openMoveSheet}
        onDropBlock={dropBlock}
      />
      {openSheet?.kind === 'day' && (
        <DaySheet
          plan={plan}
          date={openSheet.date}
          onMoveBlock={openMoveSheet}
          onRemoveBlock={removeBlock}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'move' && (
        <MoveBlockSheet plan={plan} block={openSheet.block} onClose={closeSheet} />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { TimeRow } from '../../components/TimeRow';
import { useActivity } from '../../components/useActivity';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { addDays, getWeekday } from '../../domain/dates/calendarDate';
import { getMoveError, type MoveError } from '../../domain/planning/blockEdits';
import { getBlockStart } from '../../domain/planning/blocks';
import type { PlanBlock, WeekPlan } from '../../domain/schema/plan';
import { useActions, useAppState } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { FieldError } from '../../ui/controls/FieldError';
import { Sheet } from '../../ui/overlay/Sheet';

export const MOVE_ERROR_TEXTS: Record<MoveError, string> = {
  done: 'That block is done, so it stays.',
  past: 'That time has already passed.',
  'outside-week': 'A block has to end by midnight.',
  occupied: 'Another block is already there.',
};

export function MoveBlockSheet({
  plan,
  block,
  onClose,
}: {
  plan: WeekPlan;
  block: PlanBlock;
  onClose: () => void;
}): ReactNode {
  const actions = useActions();
  const activity = useActivity(block.activityId);
  const now = useAppState((state) => state.now);
  const [destination, setDestination] = useState(getBlockStart(block));
  const error = getMoveError(plan, block, destination, now);

  function moveBlock(): void {
    onClose();
    actions.moveBlock(block, destination);
  }

  return (
    <Sheet title={`Move ${activity?.name}`} onClose={onClose}>
      <WeekdayPicker
        role="radio"
        selectedWeekdays={[getWeekday(destination.date)]}
        onPress={(weekday) => setDestination({ ...destination, date: addDays(plan.weekStart, weekday) })}
      />
      <TimeRow
        title="Start"
        minuteOfDay={destination.minuteOfDay}
        onChange={(minuteOfDay) => setDestination({ ...destination, minuteOfDay })}
      />
      <FieldError message={error ? MOVE_ERROR_TEXTS[error] : undefined} />
      <Button label="Move block" isDisabled={error !== null} onPress={moveBlock} />
    </Sheet>
  );
}

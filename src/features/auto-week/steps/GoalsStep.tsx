import type { ReactElement, ReactNode } from 'react';
import { StepTitle } from './StepTitle';
import { ActivityPicker } from '../../../components/ActivityPicker';
import { ActivityTile } from '../../../components/ActivityTile';
import { StepperRow } from '../../../components/StepperRow';
import { formatDuration } from '../../../domain/format/quantities';
import { RANGES } from '../../../domain/limits';
import type { Activity } from '../../../domain/schema/activity';
import type { Goal } from '../../../domain/schema/plan';

/** A target of 0 removes the goal. */
const TARGET_RANGE = { ...RANGES.targetBlocks, min: 0 };

export function GoalsStep({
  goals,
  onChange,
}: {
  goals: readonly Goal[];
  onChange: (goals: Goal[]) => void;
}): ReactNode {
  function setTarget(activityId: string, targetBlocks: number): void {
    const otherGoals = goals.filter((goal) => goal.activityId !== activityId);
    onChange(targetBlocks === 0 ? otherGoals : [...otherGoals, { activityId, targetBlocks }]);
  }

  function renderRow(activity: Activity): ReactElement {
    const targetBlocks = goals.find((goal) => goal.activityId === activity.id)?.targetBlocks ?? 0;
    return (
      // The key keeps typed text from moving to another activity when the list recycles the row.
      <StepperRow
        key={activity.id}
        title={activity.name}
        subtitle={
          targetBlocks === 0
            ? `${activity.blockMinutes}-min blocks`
            : `${formatDuration(targetBlocks * activity.blockMinutes)} a week`
        }
        leading={<ActivityTile activity={activity} />}
        value={targetBlocks}
        zeroLabel="0"
        range={TARGET_RANGE}
        onChange={(value) => setTarget(activity.id, value)}
      />
    );
  }

  return (
    <ActivityPicker
      header={
        <StepTitle
          title="What’s the plan?"
          description="Choose how many blocks of each you’d like in a week."
        />
      }
      renderRow={renderRow}
    />
  );
}

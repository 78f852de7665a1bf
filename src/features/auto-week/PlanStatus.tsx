import type { ReactNode } from 'react';
import { sumBy } from '../../domain/collections';
import { hasChangedSinceExport } from '../../domain/planning/weekPlans';
import type { WeekPlan } from '../../domain/schema/plan';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Stack';
import type { ColorName } from '../../ui/theme/colors';

function getStatusDisplay(plan: WeekPlan): { text: string; color: ColorName } {
  if (plan.status === 'draft') return { text: 'Not saved', color: 'dangerText' };
  if (hasChangedSinceExport(plan)) return { text: 'Changed since export', color: 'dangerText' };
  return { text: plan.status === 'exported' ? 'In your calendar' : 'Saved', color: 'primary' };
}

export function PlanStatus({ plan }: { plan: WeekPlan }): ReactNode {
  const { text, color } = getStatusDisplay(plan);
  const targetCount = Math.max(
    plan.blocks.length,
    sumBy(plan.goals, (goal) => goal.targetBlocks),
  );
  return (
    <Column flex={1} accessible>
      <AppText variant="tiny" color={color} align="right" maxFontSizeMultiplier={1.1}>
        {text}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        align="right"
        maxFontSizeMultiplier={1.1}
      >{`${plan.blocks.length} of ${targetCount} placed`}</AppText>
    </Column>
  );
}

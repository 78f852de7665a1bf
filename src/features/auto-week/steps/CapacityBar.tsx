import type { ReactNode } from 'react';
import { sumBy } from '../../../domain/collections';
import { formatDuration } from '../../../domain/format/quantities';
import { getFreeMinutes } from '../../../domain/planning/availability';
import { type PlanParameters, resolveGoals } from '../../../domain/planning/drafts';
import { useDocumentField } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { ProgressBar } from '../../../ui/feedback/ProgressBar';
import { Column, Row } from '../../../ui/Stack';
import { TILE_COLORS } from '../../../ui/theme/colors';

/** The time that the goals need, against the free time. */
export function CapacityBar({ parameters }: { parameters: PlanParameters }): ReactNode {
  const activities = useDocumentField('activities');
  const neededMinutes = sumBy(
    resolveGoals(parameters.goals, activities),
    ({ goal, activity }) => goal.targetBlocks * activity.blockMinutes,
  );
  const freeMinutes = getFreeMinutes(parameters.availability);
  const isOverfull = freeMinutes > 0 && neededMinutes > freeMinutes;
  const freeText =
    freeMinutes === 0
      ? 'No free time yet'
      : `${isOverfull ? 'Only ' : ''}${formatDuration(freeMinutes)} free`;

  return (
    <Column gap="xs" accessible>
      <Row justify="space-between" wrap>
        <AppText variant="smallLabel" maxFontSizeMultiplier={1.3}>
          {neededMinutes === 0 ? 'No goals yet' : `Your goals take ${formatDuration(neededMinutes)}`}
        </AppText>
        <AppText
          variant="smallLabel"
          color={isOverfull ? 'dangerText' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {freeText}
        </AppText>
      </Row>
      <ProgressBar
        fraction={freeMinutes === 0 ? 0 : neededMinutes / freeMinutes}
        color={isOverfull ? TILE_COLORS.coral : TILE_COLORS.mint}
      />
    </Column>
  );
}

import type { ReactNode } from 'react';
import { useCalendarExport } from '../../components/useCalendarExport';
import type { WeekPlan } from '../../domain/schema/plan';
import { useActions } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { Row } from '../../ui/Stack';

export function PlanFooter({ plan }: { plan: WeekPlan }): ReactNode {
  const actions = useActions();
  const { exportPlan, exportSheet } = useCalendarExport();
  const isDraft = plan.status === 'draft';
  return (
    <Row gap="sm" wrap>
      {isDraft && (
        <Button label="Save plan" isCompact isFlexible onPress={() => actions.savePlan(plan.weekStart)} />
      )}
      <Button
        label="Export to calendar"
        variant="secondary"
        icon={isDraft ? undefined : 'calendar-export'}
        isCompact
        isFlexible
        onPress={() => exportPlan(plan.weekStart)}
      />
      {exportSheet}
    </Row>
  );
}

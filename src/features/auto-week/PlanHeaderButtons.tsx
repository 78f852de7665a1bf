import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { WeekPlan } from '../../domain/schema/plan';
import { useActions } from '../../store/StoreProvider';
import { IconButton } from '../../ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';

export function PlanHeaderButtons({ plan }: { plan: WeekPlan }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { weekStart } = plan;

  const editAction: SheetAction = {
    label: 'Edit plan',
    description: 'Goals, free time and rules',
    icon: 'tune-variant',
    onPress: () => navigation.navigate('PlanSteps', { weekStart }),
  };
  const discardAction: SheetAction = {
    label: 'Discard unsaved changes',
    icon: 'undo',
    isDestructive: true,
    onPress: () => actions.runWithUndo('Changes discarded', () => actions.discardDraft(weekStart)),
  };

  return (
    <>
      <IconButton
        label="Regenerate"
        icon="refresh"
        onPress={() => actions.runWithUndo('Week rearranged', () => actions.generatePlan(plan, weekStart))}
      />
      <IconButton label="Plan options" icon="tune-variant" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          title="Plan options"
          actions={plan.status === 'draft' ? [editAction, discardAction] : [editAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

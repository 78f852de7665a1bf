import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { SettingsRow } from './SettingsRow';
import { useCalendarExport } from '../../components/useCalendarExport';
import { formatWeek } from '../../domain/format/dates';
import { formatCount, joinDetails } from '../../domain/format/quantities';
import { getPlannableWeekStarts } from '../../domain/planning/drafts';
import { findVisiblePlan } from '../../domain/planning/weekPlans';
import { useAppState, useDocumentField } from '../../store/StoreProvider';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';

export function CalendarExportRow(): ReactNode {
  const navigation = useNavigation();
  const { pro } = useDocumentField('entitlement');
  const weekPlans = useDocumentField('weekPlans');
  const date = useAppState((state) => state.now.date);
  const { exportPlan, exportSheet } = useCalendarExport();
  const [isChoosing, setIsChoosing] = useState(false);

  const plans = getPlannableWeekStarts(date).flatMap(
    (weekStart) => findVisiblePlan(weekPlans, weekStart) ?? [],
  );
  const weekActions = plans.map(({ weekStart, blocks, status }): SheetAction => ({
    label: formatWeek(weekStart),
    description: joinDetails([
      formatCount(blocks.length, 'block'),
      status === 'draft' && 'also saves your changes',
    ]),
    icon: 'calendar-export',
    onPress: () => void exportPlan(weekStart),
  }));

  function startExport(): void {
    const [firstPlan] = plans;
    if (!pro) navigation.navigate('Paywall');
    else if (!firstPlan) navigation.navigate('Tabs', { screen: 'AutoWeek' });
    else if (plans.length === 1 && firstPlan.status !== 'draft') void exportPlan(firstPlan.weekStart);
    else setIsChoosing(true);
  }

  const weeksText = weekActions.map((action) => action.label).join(' or ') || 'Plan a week first';
  return (
    <>
      <SettingsRow
        title="Export plan to calendar"
        subtitle={pro ? weeksText : 'With Whirligig Pro'}
        icon="calendar-export"
        tileColor="coral"
        onPress={startExport}
      />
      {isChoosing && (
        <ActionSheet title="Which week?" actions={weekActions} onClose={() => setIsChoosing(false)} />
      )}
      {exportSheet}
    </>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlanEditor } from './PlanEditor';
import { PlanFooter } from './PlanFooter';
import { PlanHeaderButtons } from './PlanHeaderButtons';
import { PlanStatus } from './PlanStatus';
import { AppScreen } from '../../components/AppScreen';
import { addDays, DAYS_PER_WEEK } from '../../domain/dates/calendarDate';
import { formatWeek } from '../../domain/format/dates';
import { getPlannableWeekStarts } from '../../domain/planning/drafts';
import { findVisiblePlan } from '../../domain/planning/weekPlans';
import type { TabParamList } from '../../navigation/routes';
import { useAppState, useDocumentField } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { PeriodNavigator } from '../../ui/controls/PeriodNavigator';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Row } from '../../ui/Stack';
import { SCREEN_GUTTER, SPACING } from '../../ui/theme/layout';

export function AutoWeekScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParamList, 'AutoWeek'>): ReactNode {
  const navigation = useNavigation();
  const plans = useDocumentField('weekPlans');
  const isPro = useAppState((state) => state.document.entitlement.pro);
  const date = useAppState((state) => state.now.date);

  const plannableWeekStarts = getPlannableWeekStarts(date);
  const [thisWeekStart, nextWeekStart] = plannableWeekStarts;
  const weekStart =
    route.params?.weekStart ??
    plannableWeekStarts.find((start) => findVisiblePlan(plans, start)) ??
    thisWeekStart;
  const plan = findVisiblePlan(plans, weekStart);
  const isPastWeek = weekStart < thisWeekStart;

  if (!isPro) {
    return (
      <AppScreen header={<ScreenHeader title="Auto-Week" />}>
        <EmptyState
          pose="presenting"
          title="Auto-Week is part of Pro"
          description="Your plans are kept, and open again with Pro."
        >
          <Button label="See Pro" onPress={() => navigation.navigate('Paywall')} />
        </EmptyState>
      </AppScreen>
    );
  }

  return (
    <AppScreen
      layout={plan ? 'fixed' : 'scroll'}
      header={
        <>
          <ScreenHeader title="Auto-Week">
            {plan && !isPastWeek && <PlanHeaderButtons plan={plan} />}
          </ScreenHeader>
          <Row justify="space-between" style={styles.weekBar}>
            <PeriodNavigator
              title={formatWeek(weekStart)}
              unit="week"
              hasPrevious={weekStart > thisWeekStart || plans.some((other) => other.weekStart < weekStart)}
              hasNext={weekStart < nextWeekStart || plans.some((other) => other.weekStart > weekStart)}
              onMove={(offset) =>
                tabNavigation.setParams({ weekStart: addDays(weekStart, offset * DAYS_PER_WEEK) })
              }
            />
            {plan && <PlanStatus plan={plan} />}
          </Row>
        </>
      }
      footer={plan && <PlanFooter plan={plan} />}
    >
      {plan && <PlanEditor key={weekStart} plan={plan} />}
      {!plan && isPastWeek && (
        <EmptyState pose="sleeping" title="No plan that week" description="This one has come and gone.">
          <Button
            label="Go to this week"
            variant="secondary"
            onPress={() => tabNavigation.setParams({ weekStart: thisWeekStart })}
          />
        </EmptyState>
      )}
      {!plan && !isPastWeek && (
        <EmptyState
          pose="presenting"
          title="A blank week"
          description="Set your goals and your free time, and Auto-Week fits them together."
        >
          <Button
            label="Plan my week"
            icon="creation"
            onPress={() => navigation.navigate('PlanSteps', route.params)}
          />
        </EmptyState>
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({ weekBar: { paddingLeft: SPACING.xs, paddingRight: SCREEN_GUTTER } });

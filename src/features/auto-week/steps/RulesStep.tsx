import type { ReactNode } from 'react';
import { StepTitle } from './StepTitle';
import { StepperRow } from '../../../components/StepperRow';
import type { LocalDate } from '../../../domain/dates/calendarDate';
import { formatWeek } from '../../../domain/format/dates';
import { RANGES } from '../../../domain/limits';
import { getPlannableWeekStarts } from '../../../domain/planning/drafts';
import type { PlanRules } from '../../../domain/schema/plan';
import { useAppState } from '../../../store/StoreProvider';
import { Checkmark } from '../../../ui/controls/Checkmark';
import { ListRow } from '../../../ui/rows/ListRow';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { SwitchRow } from '../../../ui/rows/SwitchRow';

type RulesStepProps = {
  rules: PlanRules;
  /** `undefined` lets Generate choose. */
  weekStart: LocalDate | undefined;
  onChange: (rules: PlanRules) => void;
  onChangeWeek: (weekStart: LocalDate | undefined) => void;
};

export function RulesStep({ rules, weekStart, onChange, onChangeWeek }: RulesStepProps): ReactNode {
  const [thisWeekStart, nextWeekStart] = getPlannableWeekStarts(useAppState((state) => state.now.date));
  const weekOptions = [
    { value: undefined, title: 'Best fit', subtitle: 'The unplanned week with room for more' },
    { value: thisWeekStart, title: 'This week', subtitle: `${formatWeek(thisWeekStart)}, from now on` },
    { value: nextWeekStart, title: 'Next week', subtitle: formatWeek(nextWeekStart) },
  ];

  return (
    <>
      <StepTitle title="Any house rules?" description="These keep a day from getting too heavy." />
      <StepperRow
        title="Max blocks per day"
        value={rules.maxBlocksPerDay}
        range={RANGES.maxBlocksPerDay}
        onChange={(maxBlocksPerDay) => onChange({ ...rules, maxBlocksPerDay })}
      />
      <StepperRow
        title="Max in a row"
        subtitle="Blocks of one activity"
        value={rules.maxConsecutive}
        range={RANGES.maxConsecutive}
        onChange={(maxConsecutive) => onChange({ ...rules, maxConsecutive })}
      />
      <SwitchRow
        title="Spread evenly"
        subtitle="Shares each goal out over the days"
        value={rules.spread}
        onChange={(spread) => onChange({ ...rules, spread })}
      />
      <SectionHeader title="Which week" />
      {weekOptions.map(({ value, title, subtitle }) => (
        <ListRow
          key={title}
          role="radio"
          aria-checked={value === weekStart}
          title={title}
          subtitle={subtitle}
          trailing={<Checkmark isChecked={value === weekStart} />}
          onPress={() => onChangeWeek(value)}
        />
      ))}
    </>
  );
}

import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StepperRow } from '../../../components/StepperRow';
import { type ActivityForm, getWeightChance } from '../../../domain/activities/activityForm';
import { formatDuration, formatPercent } from '../../../domain/format/quantities';
import { isInRange, RANGES } from '../../../domain/limits';
import { useDocument } from '../../../store/StoreProvider';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { ControlRow } from '../../../ui/rows/ControlRow';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { SwitchRow } from '../../../ui/rows/SwitchRow';

const BLOCK_SIZES = [
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
];

export function TimeFields({ control }: { control: Control<ActivityForm> }): ReactNode {
  const { field: blockMinutes } = useController({ control, name: 'blockMinutes' });
  const { field: blockCount } = useController({ control, name: 'blocksPerSession' });
  const total = isInRange(blockCount.value, RANGES.blocksPerSession)
    ? `${formatDuration(blockMinutes.value * blockCount.value)} in all`
    : undefined;
  return (
    <>
      <SectionHeader title="Time" />
      <ControlRow title="Block size" isTitleShort>
        <SegmentedControl
          label="Block size"
          options={BLOCK_SIZES}
          value={blockMinutes.value}
          onChange={blockMinutes.onChange}
        />
      </ControlRow>
      <StepperRow
        title="Blocks per session"
        subtitle={total}
        value={blockCount.value}
        range={RANGES.blocksPerSession}
        onChange={blockCount.onChange}
        onInvalidInput={blockCount.onChange}
      />
    </>
  );
}

export function WheelFields({
  control,
  activityId,
}: {
  control: Control<ActivityForm>;
  activityId: string | undefined;
}): ReactNode {
  const document = useDocument();
  const { field: onWheel } = useController({ control, name: 'onWheel' });
  const { field: required } = useController({ control, name: 'required' });
  const { field: weight } = useController({ control, name: 'weight' });
  const { field: dailyMax } = useController({ control, name: 'dailyMax' });
  const { field: oneTime } = useController({ control, name: 'oneTime' });
  const hasChance = onWheel.value && isInRange(weight.value, RANGES.weight);
  const chance = hasChance
    ? `${formatPercent(getWeightChance(document, activityId, weight.value))} chance on this wheel`
    : undefined;
  return (
    <>
      <SectionHeader title="On the wheel" />
      <SwitchRow title="Include on wheel" value={onWheel.value} onChange={onWheel.onChange} />
      <SwitchRow
        title="Required"
        subtitle="Comes first each day"
        value={required.value}
        onChange={required.onChange}
      />
      <StepperRow
        title="Weight"
        subtitle={chance}
        value={weight.value}
        range={RANGES.weight}
        onChange={weight.onChange}
        onInvalidInput={weight.onChange}
      />
      <StepperRow
        title="Daily max"
        zeroLabel="No cap"
        value={dailyMax.value}
        range={RANGES.dailyMax}
        onChange={dailyMax.onChange}
        onInvalidInput={dailyMax.onChange}
      />
      <SwitchRow
        title="One-time activity"
        subtitle="Archives itself when it’s done"
        value={oneTime.value}
        onChange={oneTime.onChange}
      />
    </>
  );
}

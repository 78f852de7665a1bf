import type { ReactNode } from 'react';
import { StepperRow } from '../../../components/StepperRow';
import { RANGES } from '../../../domain/limits';
import {
  BUILT_IN_SETUP_NAME,
  getActiveSetup,
  getDailyLimit,
  getWheelActivities,
} from '../../../domain/setups/setups';
import { createSegments } from '../../../domain/wheel/segments';
import { useActions, useDocument } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { WheelThumbnail } from '../../../ui/art/WheelThumbnail';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { Column, Row } from '../../../ui/Stack';

const COLOR_MODES = [
  { value: 'activity', label: 'Activity' },
  { value: 'category', label: 'Category' },
] as const;

export function WheelOptions({ hasActivities }: { hasActivities: boolean }): ReactNode {
  const { updateSettings, setDailyLimit } = useActions();
  const document = useDocument();
  const { settings } = document;
  const setup = getActiveSetup(document);
  return (
    <>
      <StepperRow
        title="Daily limit"
        subtitle={`Finished spins a day on ${setup?.name ?? BUILT_IN_SETUP_NAME}`}
        value={getDailyLimit(document)}
        range={RANGES.dailyLimit}
        onChange={setDailyLimit}
      />
      <SwitchRow
        title="Required first"
        subtitle="Only required activities until they’re done"
        value={settings.requiredFirst}
        onChange={(requiredFirst) => updateSettings({ requiredFirst })}
      />
      <SwitchRow
        title="Respin picks something new"
        subtitle="Leaves out what you just turned down"
        value={settings.respinExcludesRejected}
        onChange={(respinExcludesRejected) => updateSettings({ respinExcludesRejected })}
      />

      <SectionHeader title="Look and feel" />
      <Row gap="md">
        <WheelThumbnail
          size={84}
          sectors={createSegments(getWheelActivities(document.activities, setup), document)}
        />
        <Column gap="xs" flex={1}>
          <AppText variant="label">Color segments by</AppText>
          <SegmentedControl
            label="Color segments by"
            options={COLOR_MODES}
            value={settings.colorMode}
            onChange={(colorMode) => updateSettings({ colorMode })}
          />
        </Column>
      </Row>
      <SwitchRow
        title="Sound"
        subtitle="Follows your phone’s silent mode"
        value={settings.sound}
        onChange={(sound) => updateSettings({ sound })}
      />
      <SwitchRow
        title="Haptics"
        value={settings.haptics}
        onChange={(haptics) => updateSettings({ haptics })}
      />

      <SectionHeader title="Odds right now" />
      {!hasActivities && <AppText color="textMuted">Add an activity to see its chance here.</AppText>}
    </>
  );
}

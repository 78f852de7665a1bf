import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StepTitle } from './StepTitle';
import { WindowSheet } from './WindowSheet';
import { useFormatTime } from '../../../components/useFormatTime';
import { removeValue } from '../../../domain/collections';
import { WEEKDAYS } from '../../../domain/dates/calendarDate';
import { toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import { formatShortWeekday, formatWeekday } from '../../../domain/format/dates';
import { addWindows } from '../../../domain/planning/availability';
import type { AvailabilityWindow } from '../../../domain/schema/plan';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { IconButton } from '../../../ui/controls/IconButton';
import { TILE_COLORS } from '../../../ui/theme/colors';
import { SPACING } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

const WORKDAYS = WEEKDAYS.slice(0, 5);
const PRESETS = [
  { label: 'Mornings', start: '07:00', end: '09:00', weekdays: WORKDAYS },
  { label: 'Evenings', start: '18:00', end: '20:00', weekdays: WORKDAYS },
  { label: 'Weekend', start: '09:00', end: '12:00', weekdays: WEEKDAYS.slice(5) },
];
const NEW_WINDOW_RANGE = { start: '09:00', end: '10:00' };

type AvailabilityStepProps = {
  windows: readonly AvailabilityWindow[];
  onChange: (windows: AvailabilityWindow[]) => void;
};

export function AvailabilityStep({ windows, onChange }: AvailabilityStepProps): ReactNode {
  // A window that is not in `windows` is a new one.
  const [editedWindow, setEditedWindow] = useState<AvailabilityWindow | null>(null);
  return (
    <>
      <StepTitle title="When are you free?" description="Start from a preset, or add your own times." />
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            icon="plus"
            onPress={() => onChange(addWindows(windows, preset, preset.weekdays))}
          />
        ))}
      </ChipGroup>
      {WEEKDAYS.map((weekday) => (
        <DayRow
          key={weekday}
          weekday={weekday}
          windows={windows.filter((window) => window.weekday === weekday)}
          onEdit={setEditedWindow}
        />
      ))}
      {editedWindow && (
        <WindowSheet
          window={editedWindow}
          onSave={(range, weekdays) =>
            onChange(addWindows(removeValue(windows, editedWindow), range, weekdays))
          }
          onRemove={
            windows.includes(editedWindow) ? () => onChange(removeValue(windows, editedWindow)) : undefined
          }
          onClose={() => setEditedWindow(null)}
        />
      )}
    </>
  );
}

function DayRow({
  weekday,
  windows,
  onEdit,
}: {
  weekday: number;
  windows: readonly AvailabilityWindow[];
  onEdit: (window: AvailabilityWindow) => void;
}): ReactNode {
  const styles = useStyles();
  const formatTime = useFormatTime();
  return (
    <View style={styles.row}>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.day}>
        {formatShortWeekday(weekday)}
      </AppText>
      <View style={styles.windows}>
        <ChipGroup>
          {windows.length === 0 && <AppText color="textMuted">Day off</AppText>}
          {windows.map((window) => {
            const label = `${formatTime(toMinuteOfDay(window.start))} – ${formatTime(toMinuteOfDay(window.end))}`;
            return (
              <Chip
                key={window.start}
                label={label}
                accessibleName={`${formatWeekday(weekday)} ${label}`}
                fillColor={TILE_COLORS.mint}
                maxFontScale={1.3}
                onPress={() => onEdit(window)}
              />
            );
          })}
        </ChipGroup>
      </View>
      <IconButton
        label={`Add time on ${formatWeekday(weekday)}`}
        icon="plus"
        variant="small"
        onPress={() => onEdit({ weekday, ...NEW_WINDOW_RANGE })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  day: { width: 48 },
  windows: { flex: 1 },
}));

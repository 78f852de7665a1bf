import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatTime } from './useFormatTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../domain/dates/timeOfDay';
import { SLOT_MINUTES } from '../domain/planning/blocks';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/controls/IconButton';
import { ControlRow } from '../ui/rows/ControlRow';
import { Row } from '../ui/Stack';

type TimeRowProps = {
  title: string;
  minuteOfDay: number;
  /** An end time runs from 00:15 to 24:00; any other from 00:00 to 23:45. */
  isEndTime?: boolean;
  onChange: (minuteOfDay: number) => void;
};

/** A time of day in 15-minute steps, which wraps around midnight. */
export function TimeRow({ title, minuteOfDay, isEndTime = false, onChange }: TimeRowProps): ReactNode {
  const formatTime = useFormatTime();

  function applyStep(minutes: number): void {
    const wrappedMinute = (minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange(isEndTime && wrappedMinute === 0 ? MINUTES_PER_DAY : wrappedMinute);
  }

  return (
    <ControlRow title={title} isTitleShort>
      <Row style={styles.controls}>
        <IconButton
          label={`${title}: 1 hour earlier`}
          icon="chevron-double-left"
          variant="small"
          onPress={() => applyStep(-MINUTES_PER_HOUR)}
        />
        <IconButton
          label={`${title}: 15 minutes earlier`}
          icon="chevron-left"
          variant="small"
          onPress={() => applyStep(-SLOT_MINUTES)}
        />
        <AppText
          variant="subheading"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          style={styles.time}
        >
          {formatTime(minuteOfDay)}
        </AppText>
        <IconButton
          label={`${title}: 15 minutes later`}
          icon="chevron-right"
          variant="small"
          onPress={() => applyStep(SLOT_MINUTES)}
        />
        <IconButton
          label={`${title}: 1 hour later`}
          icon="chevron-double-right"
          variant="small"
          onPress={() => applyStep(MINUTES_PER_HOUR)}
        />
      </Row>
    </ControlRow>
  );
}

const styles = StyleSheet.create({ controls: { width: 272 }, time: { flex: 1 } });

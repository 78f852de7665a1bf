import { type ReactNode, useState } from 'react';
import { ActivityPicker } from '../../../components/ActivityPicker';
import { ActivityTile } from '../../../components/ActivityTile';
import { AppScreen } from '../../../components/AppScreen';
import { BackButton } from '../../../components/BackButton';
import { StepperRow } from '../../../components/StepperRow';
import { TimeRow } from '../../../components/TimeRow';
import { useFormExit } from '../../../components/useFormExit';
import { getSessionMinutes } from '../../../domain/activities/sessionLength';
import { addDays } from '../../../domain/dates/calendarDate';
import { getWallClockTime, isBefore } from '../../../domain/dates/localTime';
import { formatRelativeDate } from '../../../domain/format/dates';
import { formatSessionLength } from '../../../domain/format/quantities';
import { isInRange, RANGES } from '../../../domain/limits';
import { SLOT_MINUTES } from '../../../domain/planning/blocks';
import type { Activity } from '../../../domain/schema/activity';
import type { StackScreenProps } from '../../../navigation/routes';
import { useActions, useAppState, useDocumentField, useToday } from '../../../store/StoreProvider';
import { Button } from '../../../ui/controls/Button';
import { Checkmark } from '../../../ui/controls/Checkmark';
import { FieldError } from '../../../ui/controls/FieldError';
import { PeriodNavigator } from '../../../ui/controls/PeriodNavigator';
import { ListRow } from '../../../ui/rows/ListRow';
import { SectionHeader } from '../../../ui/rows/SectionHeader';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { Column } from '../../../ui/Stack';

const MINUTES_STEP = 5;

export function LogCompletionScreen({ navigation, route }: StackScreenProps<'LogCompletion'>): ReactNode {
  const actions = useActions();
  const today = useToday();
  const now = useAppState((state) => state.now);
  const { dayStartHour } = useDocumentField('settings');
  const [activity, setActivity] = useState<Activity>();
  const [localDate, setLocalDate] = useState(route.params.date);
  const [startMinuteOfDay, setStartMinuteOfDay] = useState(
    now.minuteOfDay - (now.minuteOfDay % SLOT_MINUTES),
  );
  const [chosenMinutes, setChosenMinutes] = useState<number>();
  const { submitOnce, discardPrompt } = useFormExit(activity !== undefined);

  const minutes = chosenMinutes ?? (activity ? getSessionMinutes(activity) : SLOT_MINUTES);
  const isInFuture = isBefore(now, getWallClockTime(localDate, startMinuteOfDay, dayStartHour));

  function logCompletion(): void {
    if (!activity) return;
    actions.runWithUndo(`Logged ${activity.name}`, () =>
      actions.logCompletion({ activityId: activity.id, localDate, startMinuteOfDay, minutes }),
    );
    navigation.goBack();
  }

  return (
    <AppScreen
      layout="fixed"
      header={<ScreenHeader title="Log a missed one" leading={<BackButton variant="close" />} />}
      footer={
        <>
          <FieldError message={isInFuture ? 'That time is still to come.' : undefined} />
          <Button
            label="Log it"
            isDisabled={!activity || isInFuture || !isInRange(minutes, RANGES.completionMinutes)}
            onPress={() => submitOnce(logCompletion)}
          />
        </>
      }
    >
      <ActivityPicker
        header={
          <Column>
            <PeriodNavigator
              title={formatRelativeDate(localDate, today)}
              unit="day"
              hasNext={localDate < today}
              onMove={(offset) => setLocalDate(addDays(localDate, offset))}
            />
            <TimeRow title="Start" minuteOfDay={startMinuteOfDay} onChange={setStartMinuteOfDay} />
            <StepperRow
              title="Minutes"
              value={minutes}
              step={MINUTES_STEP}
              range={RANGES.completionMinutes}
              onChange={setChosenMinutes}
              onInvalidInput={setChosenMinutes}
            />
            <SectionHeader title="What did you do?" />
          </Column>
        }
        renderRow={(option) => (
          <ListRow
            role="radio"
            aria-checked={option.id === activity?.id}
            title={option.name}
            subtitle={formatSessionLength(option)}
            leading={<ActivityTile activity={option} />}
            trailing={<Checkmark isChecked={option.id === activity?.id} />}
            onPress={() => setActivity(option)}
          />
        )}
      />
      {discardPrompt}
    </AppScreen>
  );
}

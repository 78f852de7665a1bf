import { type ReactNode, useState } from 'react';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { TimeRow } from '../../components/TimeRow';
import { toMinuteOfDay, toTimeOfDay } from '../../domain/dates/timeOfDay';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions, useAppState, useDocumentField } from '../../store/StoreProvider';
import { Banner } from '../../ui/feedback/Banner';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ListRow } from '../../ui/rows/ListRow';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>): ReactNode {
  const actions = useActions();
  const { dailyReminder, dailyReminderTime, planReminders } = useDocumentField('settings');
  const { pro } = useDocumentField('entitlement');
  const [isRequesting, setIsRequesting] = useState(false);

  async function setReminder(key: 'dailyReminder' | 'planReminders', isOn: boolean): Promise<void> {
    actions.updateSettings({ [key]: isOn });
    if (!isOn) return;
    setIsRequesting(true);
    await actions.requestNotificationPermission();
    setIsRequesting(false);
  }

  return (
    <AppScreen header={<ScreenHeader title="Reminders" leading={<BackButton />} />}>
      {!isRequesting && <PermissionBanner hasReminder={dailyReminder || planReminders} />}
      <SwitchRow
        title="Daily reminder"
        subtitle="Skipped once you’ve finished something"
        value={dailyReminder}
        onChange={(isOn) => setReminder('dailyReminder', isOn)}
      />
      {dailyReminder && (
        <TimeRow
          title="Time"
          minuteOfDay={toMinuteOfDay(dailyReminderTime)}
          onChange={(minute) => actions.updateSettings({ dailyReminderTime: toTimeOfDay(minute) })}
        />
      )}
      {pro ? (
        <SwitchRow
          title="Planned blocks"
          subtitle="An alert as each block of a saved plan starts"
          value={planReminders}
          onChange={(isOn) => setReminder('planReminders', isOn)}
        />
      ) : (
        <ListRow
          title="Planned blocks"
          subtitle="With Whirligig Pro"
          hasChevron
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <EmptyState
        pose={dailyReminder || planReminders ? 'waving' : 'sleeping'}
        title="A nudge, never a nag"
        description="Reminders come from your phone, with no internet needed."
      />
    </AppScreen>
  );
}

function PermissionBanner({ hasReminder }: { hasReminder: boolean }): ReactNode {
  const actions = useActions();
  const permission = useAppState((state) => state.notificationPermission);
  const { notificationPermissionRequested } = useDocumentField('settings');
  if (!permission) return null;

  if (permission.isGranted) {
    return (
      !permission.isExact && (
        <Banner
          icon="clock-alert-outline"
          text="Reminders and the timer’s alert can come up to an hour late."
          action={{ label: 'Allow exact timing', onPress: actions.requestExactTiming }}
        />
      )
    );
  }
  // Reminders that came from a restored file are on before the system has ever asked.
  const action = notificationPermissionRequested
    ? { label: 'Open settings', onPress: actions.openAppSettings }
    : { label: 'Allow', onPress: actions.requestNotificationPermission };
  return (
    (hasReminder || notificationPermissionRequested) && (
      <Banner icon="bell-off" text="Notifications are off for Whirligig." action={action} />
    )
  );
}

import { screen } from '@testing-library/react-native';
import { buildPlannedDocument, NOW } from '../../../test/factories';
import {
  advanceTime,
  completeSpin,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  resumeAppAt,
  runAccessibilityAction,
} from '../../../test/renderApp';
import { toIsoString } from '../../domain/dates/localTime';
import { createIntlTimeZone } from '../../services/adapters/intlTimeZone';

async function turnOnReminder(name, configure) {
  const services = await renderApp(buildPlannedDocument(2), { configure });
  await openTab('Settings');
  await pressButtons('Reminders');
  await pressControl('switch', name);
  return services;
}

function listInstants({ notifications }) {
  return Array.from(notifications.pendingById.values(), ({ timestamp }) =>
    toIsoString(timestamp).slice(0, 16),
  ).sort();
}

test('launch does not ask for the permission', async () => {
  const { notifications } = await renderApp(buildPlannedDocument(2));

  expect(notifications.promptCount).toBe(0);
});

test('the daily reminder follows its time', async () => {
  const services = await turnOnReminder('Daily reminder');

  await pressButtons('Time: 1 hour later');

  expect(listInstants(services)[0]).toBe('2027-01-11T19:00');
});

test('turning a reminder off cancels it', async () => {
  const services = await turnOnReminder('Daily reminder');

  await pressControl('switch', 'Daily reminder');

  expect(listInstants(services)).toEqual([]);
});

test('a denied permission is shown, and reminders start once it is granted', async () => {
  const services = await turnOnReminder(
    'Planned blocks',
    ({ notifications }) => (notifications.isPromptAccepted = false),
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Notifications are off for Whirligig.');

  services.notifications.permission.isGranted = true;
  await resumeAppAt(services, NOW);

  expect(listInstants(services)).toEqual(['2027-01-11T09:00', '2027-01-12T09:00']);
});

test('inexact alarms can be made exact', async () => {
  await turnOnReminder('Daily reminder', ({ notifications }) => (notifications.permission.isExact = false));

  await pressButtons('Allow exact timing');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('block alerts follow a time zone change', async () => {
  const services = await turnOnReminder('Planned blocks');

  services.device.timeZone = createIntlTimeZone('Europe/Berlin');
  await resumeAppAt(services, NOW);

  expect(listInstants(services)).toEqual(['2027-01-11T08:00', '2027-01-12T08:00']);
});

test.each([
  ['done', 'Wheel', completeSpin, ['2027-01-12T09:00']],
  [
    'removed from the saved plan',
    'Auto-Week',
    () => pressButtons('Read, Tuesday 9:00', 'Save plan'),
    ['2027-01-11T09:00'],
  ],
  ['of a deleted activity', 'Activities', () => runAccessibilityAction('Read', 'Delete'), []],
])('no alert stays for a block that is %s', async (_name, tabName, runChange, expectedInstants) => {
  const services = await turnOnReminder('Planned blocks');
  await pressButtons('Back');
  await openTab(tabName);

  await runChange();
  await advanceTime(0);

  expect(listInstants(services)).toEqual(expectedInstants);
});

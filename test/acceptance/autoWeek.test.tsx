import { screen } from '@testing-library/react-native';
import { SANDBOX_DELAY_MILLISECONDS } from '../../dev/billing.fake';
import { buildActivity, buildDocument, buildPlannedDocument, PRO_ENTITLEMENT } from '../factories';
import { advanceTime, getButton, openTab, pressButtons, renderApp, typeText } from '../renderApp';

test('7: Auto-Week opens the paywall, and opens itself after a sandbox purchase', async () => {
  await renderApp(buildDocument());

  await openTab('Auto-Week');
  await advanceTime(SANDBOX_DELAY_MILLISECONDS);
  await pressButtons('Buy Pro for $4.99');
  await advanceTime(SANDBOX_DELAY_MILLISECONDS);

  expect(getButton('Plan my week')).toBeOnTheScreen();
});

test('8: one free hour places 2 of 6 half-hour blocks and lists 4 as unplaced', async () => {
  await renderApp(
    buildDocument({
      activities: [buildActivity({ name: 'Read', blockMinutes: 30 })],
      entitlement: PRO_ENTITLEMENT,
    }),
  );
  await openTab('Auto-Week');
  await pressButtons('Plan my week');
  await typeText('Read', '6');

  await pressButtons('Next', 'Add time on Monday', 'Save', 'Next', 'Generate');

  expect(screen.getAllByRole('button', { name: /^Read, Monday/ })).toHaveLength(2);
  await pressButtons('See why');
  expect(screen.getByText('Read: 4 blocks')).toBeOnTheScreen();
});

test('9: exporting again after removing a block leaves one event fewer and no duplicates', async () => {
  const { calendar } = await renderApp(buildPlannedDocument(3));
  await openTab('Auto-Week');
  await pressButtons('Export to calendar', 'Done');
  const [mondayEvent, , wednesdayEvent] = calendar.data.events;

  await pressButtons('Read, Tuesday 9:00', 'Export to calendar');

  expect(calendar.data.events).toEqual([mondayEvent, wednesdayEvent]);
});

test('10: a denied calendar permission shows the explainer and writes nothing', async () => {
  const { calendar } = await renderApp(buildPlannedDocument(3));
  calendar.isPermissionGranted = false;
  await openTab('Auto-Week');

  await pressButtons('Export to calendar');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(calendar.data).toMatchObject({ calendars: [], events: [] });
});

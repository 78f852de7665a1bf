import { screen } from '@testing-library/react-native';
import { SANDBOX_DELAY_MILLISECONDS } from '../../../dev/billing.fake';
import {
  buildActivity,
  buildDocument,
  buildPlannedDocument,
  buildStreakFields,
  TODAY,
} from '../../../test/factories';
import { createPickedFile } from '../../../test/fakes/fakeServices';
import {
  advanceTime,
  getButton,
  openTab,
  pressButtons,
  pressControl,
  readStoredDocument,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { MAIN_FILE_NAME } from '../../storage/fileNames';
import { THEME_COLORS } from '../../ui/theme/colors';

const DOCUMENT = buildDocument({
  activities: [buildActivity({ name: 'Read' })],
  ...buildStreakFields(3, TODAY),
});
const OTHER_TEXT = JSON.stringify(
  buildDocument({ activities: [buildActivity({ name: 'Walk' }), buildActivity({ name: 'Swim' })] }),
);

async function openSettings(document = DOCUMENT, options = {}) {
  const services = await renderApp(document, options);
  await openTab('Settings');
  return services;
}

async function pickFile({ device }, text) {
  device.pickedFile = createPickedFile(text);
  await pressButtons('Restore from a file');
}

async function confirmDeletion() {
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButtons('Delete everything');
}

test('the dark appearance applies at once', async () => {
  await openSettings();
  await pressButtons('Appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: THEME_COLORS.dark.text });
});

test('Restore purchases reports its result', async () => {
  await openSettings();

  await pressButtons('Restore purchases');
  await advanceTime(SANDBOX_DELAY_MILLISECONDS);

  expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
});

test('About shows a license', async () => {
  await openSettings();

  await pressButtons('About', '@expo-google-fonts/outfit');

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

describe('export', () => {
  test('a failed write shows "Couldn\'t create file"', async () => {
    const { cacheFiles } = await openSettings();
    cacheFiles.isDiskFull = true;

    await pressButtons('Export JSON');

    expect(screen.getByText("Couldn't create file")).toBeOnTheScreen();
  });

  test('the exported file is deleted at the next launch', async () => {
    const services = await openSettings();
    await pressButtons('Export JSON');

    await restartApp(services);

    expect(services.cacheFiles.files.size).toBe(0);
  });

  test('the plan goes to the calendar', async () => {
    const { calendar } = await openSettings(buildPlannedDocument(2));

    await pressButtons('Export plan to calendar');

    expect(calendar.data.events).toHaveLength(2);
  });

  test('without Pro, the calendar export opens the paywall', async () => {
    await openSettings();

    await pressButtons('Export plan to calendar');

    expect(screen.getByText('Your whole week, planned in a blink')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('previews the counts before it changes anything', async () => {
    const services = await openSettings();

    await pickFile(services, OTHER_TEXT);

    expect(screen.getByLabelText('Activities: 1 now, 2 after')).toBeOnTheScreen();
    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });

  test('D3: export, delete all and restore give the same entities and streak', async () => {
    const services = await openSettings();
    await pressButtons('Export JSON', 'Delete all data');
    await confirmDeletion();
    await pressButtons('Skip');
    await openTab('Settings');

    await pickFile(services, services.device.sharedTexts[0]);
    await pressButtons('Replace');

    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });

  test('Undo brings the previous data back', async () => {
    const services = await openSettings();
    await pickFile(services, OTHER_TEXT);

    await pressButtons('Replace', 'Undo');

    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });

  test('the previous data can be brought back after a restart', async () => {
    const services = await openSettings();
    await pickFile(services, OTHER_TEXT);
    await pressButtons('Replace');
    await restartApp(services);
    await openTab('Settings');

    await pressButtons('Bring back earlier data', 'Replace');

    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });

  test.each([
    ['D4: a newer file', '{"schemaVersion":2}', /Update the app/],
    ['a cut-off file', OTHER_TEXT.slice(0, 200), /cut off/],
    ['a wrong value', OTHER_TEXT.replace('"weight":3', '"weight":9'), /activities\[0\]\.weight/],
  ])('%s is refused with its cause, and the data is unchanged', async (_name, text, expectedCause) => {
    const services = await openSettings();

    await pickFile(services, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedCause);
    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });
});

describe('delete all data', () => {
  test('needs the word DELETE', async () => {
    await openSettings();
    await pressButtons('Delete all data');

    await typeText('Type DELETE to confirm', 'delete');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('leaves one empty document, with Pro, and no other file', async () => {
    const services = await openSettings(buildPlannedDocument(1));
    await readStoredDocument(services);
    await pressButtons('Export JSON', 'Delete all data');

    await confirmDeletion();

    expect(await readStoredDocument(services)).toMatchObject({
      activities: [],
      weekPlans: [],
      entitlement: { pro: true },
    });
    expect([...services.documentFiles.files.keys(), ...services.cacheFiles.files.keys()]).toEqual([
      MAIN_FILE_NAME,
    ]);
  });

  test('cancels the notifications', async () => {
    const { notifications } = await openSettings(buildDocument({ settings: { dailyReminder: true } }), {
      configure: (services) => (services.notifications.permission.isGranted = true),
    });
    await pressButtons('Delete all data');

    await confirmDeletion();

    expect(notifications.pendingById.size).toBe(0);
  });

  test('can remove the app’s calendar', async () => {
    const { calendar } = await openSettings(buildPlannedDocument(1));
    await pressButtons('Export plan to calendar', 'Done', 'Delete all data');

    await pressControl('switch', 'Also remove the Whirligig calendar');
    await confirmDeletion();

    expect(calendar.data).toMatchObject({ calendars: [], events: [] });
  });
});

describe('days and streak', () => {
  test('a rest day bridges a missed day', async () => {
    await openSettings(buildDocument(buildStreakFields(3, '2027-01-09')));
    await pressButtons('Days and streak');

    await pressControl('checkbox', 'Sunday');

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  test('a seventh rest day is refused', async () => {
    await openSettings(buildDocument({ settings: { restWeekdays: [0, 1, 2, 3, 4, 5] } }));
    await pressButtons('Days and streak');

    await pressControl('checkbox', 'Sunday');

    expect(screen.getByRole('checkbox', { name: 'Sunday' })).not.toBeChecked();
  });

  test('with a later day start, the night still counts as the day before', async () => {
    await openSettings(DOCUMENT, { now: '2027-01-12T02:00:00Z' });
    await pressButtons('Days and streak');

    await pressControl('radio', '4:00');
    await pressButtons('Back');
    await openTab('Wheel');

    expect(screen.getByText('1 of 8 today')).toBeOnTheScreen();
  });
});

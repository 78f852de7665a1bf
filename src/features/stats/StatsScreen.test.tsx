import { screen } from '@testing-library/react-native';
import {
  buildActivity,
  buildCategory,
  buildCompletion,
  buildDocument,
  buildPlannedDocument,
  buildSpin,
  buildStreakFields,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import {
  getButton,
  openTab,
  pressButtons,
  pressControl,
  readStoredDocument,
  renderApp,
} from '../../../test/renderApp';

const category = buildCategory({ name: 'Learning' });
const activity = buildActivity({ name: 'Read', categoryId: category.id });
const DOCUMENT = buildDocument({
  categories: [category],
  activities: [activity],
  completions: [YESTERDAY, TODAY, TODAY].map((localDate) =>
    buildCompletion({ activityId: activity.id, localDate, minutes: 20 }),
  ),
  spins: [buildSpin({ activityId: 'deleted', outcome: 'skipped' })],
});

async function openStats(document = DOCUMENT, ...buttonNames) {
  const services = await renderApp(document);
  await openTab('Stats');
  await pressButtons(...buttonNames);
  return services;
}

test('without completions it shows the prompt', async () => {
  await openStats(buildDocument());

  expect(screen.getByText('Finish your first spin to see stats')).toBeOnTheScreen();
});

test('the chart has a text equivalent', async () => {
  await openStats();

  expect(screen.getByLabelText('3 completions in the last 30 days. Jan 10: 1. Jan 11: 2')).toBeOnTheScreen();
});

test.each([
  ['this week', () => undefined, 'Learning: 40 min'],
  ['the previous week', () => pressButtons('Previous week'), 'Learning: 20 min'],
  ['the month', () => pressControl('radio', 'Month'), 'Learning: 1h'],
])('minutes by category cover %s', async (_name, choosePeriod, expectedLabel) => {
  await openStats();

  await choosePeriod();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each(['Monday is your best day', 'You start most around 6:00', '3 times', 'Deleted activity'])(
  'the patterns include "%s"',
  async (text) => {
    await openStats();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

describe('history', () => {
  async function logRead() {
    await pressControl('radio', 'Read');
    await pressButtons('Log it');
  }

  test('a day of the heat map narrows the list to that day', async () => {
    await openStats(DOCUMENT, 'History');

    await pressControl('checkbox', 'Sunday, Jan 10, 1 completion');

    expect(screen.getAllByRole('button', { name: /^Delete Read/ })).toHaveLength(1);
  });

  test('logging yesterday’s completion revives the streak', async () => {
    const services = await openStats(
      buildDocument({ activities: [activity], ...buildStreakFields(3, '2027-01-09') }),
      'History',
      'Log a missed one',
      'Previous day',
    );

    await logRead();

    expect((await readStoredDocument(services)).streak).toMatchObject({ current: 4, best: 4 });
  });

  test('a time that is still to come cannot be logged', async () => {
    await openStats(DOCUMENT, 'History', 'Log a missed one', 'Start: 1 hour later');

    await pressControl('radio', 'Read');

    expect(getButton('Log it')).toBeDisabled();
  });

  test('deleting today’s completion frees today’s count', async () => {
    await openStats(buildDocument(buildStreakFields(1, TODAY)), 'History');

    await pressButtons('Delete Deleted activity at 6:00', 'Back');
    await openTab('Wheel');

    expect(screen.getByText('0 of 8 today')).toBeOnTheScreen();
  });

  test('a plan block follows its completion being logged and deleted', async () => {
    const services = await openStats(buildPlannedDocument(1), 'History', 'Log a missed one');
    const isBlockDone = async () => (await readStoredDocument(services)).weekPlans[0].blocks[0].done;

    await logRead();
    const isDoneAfterLogging = await isBlockDone();
    await pressButtons('Delete Read at 7:00');

    expect([isDoneAfterLogging, await isBlockDone()]).toEqual([true, false]);
  });
});

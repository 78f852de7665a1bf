import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  buildActivity,
  buildCompletion,
  buildDocument,
  buildSetup,
  buildSpin,
  buildTag,
} from '../../../test/factories';
import {
  advanceTime,
  completeSpin,
  getButton,
  openTab,
  pressButtons,
  pressControl,
  pressRepeatedly,
  pullLever,
  readStoredDocument,
  renderApp,
  restartApp,
  resumeAppAt,
  runDrag,
  waitForSpin,
} from '../../../test/renderApp';
import { createRange } from '../../domain/collections';
import { getPointerAngle } from '../../domain/wheel/segments';

const ONE_ACTIVITY = buildDocument({ activities: [buildActivity({ name: 'Read' })] });

describe('spinning', () => {
  test.each([
    ['A', 0, 0, 45],
    ['B', 1, 45, 135],
    ['C', 7, 135, 360],
  ])(
    'W1: with weights 1, 2 and 5, the pointer stops inside %s when it wins',
    async (name, draw, startAngle, endAngle) => {
      const activities = [
        ['A', 1],
        ['B', 2],
        ['C', 5],
      ].map(([activityName, weight]) => buildActivity({ name: activityName, weight }));
      await renderApp(buildDocument({ activities }), {
        configure: (services) => (services.getRandomInteger = () => draw),
      });

      await pullLever();
      await advanceTime(50);

      const angle = getPointerAngle(
        parseFloat(
          getAnimatedStyle(screen.getByTestId('wheel-disc', { includeHiddenElements: true })).transform[0]
            .rotate,
        ),
      );
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      expect(angle).toBeGreaterThan(startAngle);
      expect(angle).toBeLessThan(endAngle);
    },
  );

  test('W4: with 30 activities the card shows a 60-character name in full', async () => {
    const name = 'x'.repeat(60);
    const activities = [name, '👩‍👩‍👧‍👦🎸', 'قراءة كتاب', ...createRange(27).map(String)].map((activityName) =>
      buildActivity({ name: activityName }),
    );

    await renderApp(buildDocument({ activities, spins: [buildSpin({ activityId: activities[0].id })] }));

    expect(screen.getByRole('heading', { name })).not.toHaveProp('numberOfLines');
  });

  test('the pick is on disk before the wheel stops', async () => {
    const services = await renderApp(ONE_ACTIVITY);

    await pressButtons('Pull lever');

    expect((await readStoredDocument(services)).spins).toMatchObject([{ outcome: 'pending' }]);
    expect(screen.queryByText('The wheel says')).toBeNull();
  });

  test('a double tap on the lever makes one spin', async () => {
    const services = await renderApp(ONE_ACTIVITY);

    await pressRepeatedly('Pull lever', 2);

    expect((await readStoredDocument(services)).spins).toHaveLength(1);
  });

  test.each([
    ['a full drag spins', 200, 'end', 1],
    ['a short drag does not spin', 10, 'end', 0],
    ['a canceled drag does not spin', 200, 'cancel', 0],
  ])('%s', async (_name, translationY, ending, expectedSpinCount) => {
    const services = await renderApp(ONE_ACTIVITY);

    await runDrag('lever', { translationY }, ending);

    expect((await readStoredDocument(services)).spins).toHaveLength(expectedSpinCount);
  });

  test('plays the lever, ticks and the bell', async () => {
    const { device } = await renderApp(ONE_ACTIVITY);

    await pullLever();

    expect([...new Set(device.playedSounds)]).toEqual(['lever', 'tick', 'bell']);
  });
});

describe('result card', () => {
  test('offers only Start and Skip after three respins', async () => {
    await renderApp(ONE_ACTIVITY);
    await pullLever();

    for (const remainingCount of [3, 2, 1]) {
      await pressButtons(`Respin · ${remainingCount} left`);
      await waitForSpin();
    }

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Start',
      'Skip',
    ]);
  });

  test('survives a restart with its respin count', async () => {
    const services = await renderApp(ONE_ACTIVITY);
    await pullLever();
    await pressButtons('Respin · 3 left');

    await restartApp(services);

    expect(getButton('Respin · 2 left')).toBeOnTheScreen();
  });

  test('closes at midnight while the app is open', async () => {
    await renderApp(ONE_ACTIVITY, { now: '2027-01-11T23:59:56Z' });
    await pullLever();

    await advanceTime(2000);

    expect(getButton('Pull lever')).toBeEnabled();
  });

  test('"Not today" takes the skipped activity off the wheel', async () => {
    await renderApp(ONE_ACTIVITY);
    await pullLever();

    await pressButtons('Skip', 'Not today');

    expect(screen.getByText('All done today')).toBeOnTheScreen();
  });
});

test('W5: a limit reached on Monday is gone when the app resumes on Tuesday', async () => {
  const services = await renderApp(
    buildDocument({ ...ONE_ACTIVITY, completions: [buildCompletion()], settings: { defaultDailyLimit: 1 } }),
  );

  await resumeAppAt(services, '2027-01-12T08:00:00Z');

  expect(screen.getByText('0 of 1 today')).toBeOnTheScreen();
  expect(getButton('Pull lever')).toBeEnabled();
});

test('a one-time activity archives itself when it is done', async () => {
  const services = await renderApp(buildDocument({ activities: [buildActivity({ oneTime: true })] }));

  await completeSpin();

  expect((await readStoredDocument(services)).activities).toMatchObject([{ archived: true }]);
});

test('a favorite setup loads in two taps', async () => {
  await renderApp(
    buildDocument({ setups: [buildSetup({ name: 'Exam week', favorite: true, dailyLimit: 4 })] }),
  );

  await pressButtons('My wheel', 'Exam week');

  expect(screen.getByText('0 of 4 today')).toBeOnTheScreen();
});

test('an empty setup links to its activities', async () => {
  const setup = buildSetup();
  await renderApp(buildDocument({ ...ONE_ACTIVITY, setups: [setup], settings: { activeSetupId: setup.id } }));

  await pressButtons('Choose activities');

  expect(screen.getByRole('checkbox', { name: 'Read' })).not.toBeChecked();
});

describe('filter', () => {
  const tag = buildTag({ name: 'outside' });
  const document = buildDocument({
    tags: [tag],
    activities: [
      buildActivity({ blockMinutes: 15 }),
      buildActivity({ name: 'Walk', blockMinutes: 30, tagIds: [tag.id] }),
    ],
  });

  async function chooseFilters(...controls) {
    await pressButtons('Filter');
    for (const [role, name] of controls) await pressControl(role, name);
    await pressButtons('Show the wheel');
  }

  test('narrows the wheel visibly', async () => {
    await renderApp(document);

    await chooseFilters(['radio', '15 min']);

    expect(screen.getByLabelText('Wheel with 1 activity')).toBeOnTheScreen();
    expect(screen.getByText('I have 15 min')).toBeOnTheScreen();
  });

  test('offers to clear itself when nothing matches', async () => {
    await renderApp(document);
    await chooseFilters(['radio', '15 min'], ['checkbox', 'outside']);

    await pressButtons('Clear filter');

    expect(screen.getByLabelText('Wheel with 2 activities')).toBeOnTheScreen();
  });

  test('stays when the user changes tabs', async () => {
    await renderApp(document);
    await chooseFilters(['checkbox', 'outside']);

    await openTab('Activities');
    await openTab('Wheel');

    expect(getButton('Clear filter: outside')).toBeOnTheScreen();
  });
});

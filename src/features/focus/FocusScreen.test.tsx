import { screen } from '@testing-library/react-native';
import {
  buildActivity,
  buildDocument,
  buildSpin,
  buildStreakFields,
  NOW,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import {
  advanceTime,
  getButton,
  pressButtons,
  pressRepeatedly,
  readStoredDocument,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../../../test/renderApp';
import { createIntlTimeZone } from '../../services/adapters/intlTimeZone';
import { DURATIONS } from '../../ui/theme/motion';

/** Opens the app on a pending result. */
function renderResult({ activityFields, documentFields, now = NOW, ...options } = {}) {
  const activity = buildActivity({ blockMinutes: 30, ...activityFields });
  return renderApp(
    buildDocument({
      activities: [activity],
      spins: [buildSpin({ activityId: activity.id, at: now })],
      ...documentFields,
    }),
    { now, ...options },
  );
}

async function startTimer(options) {
  const services = await renderResult(options);
  await pressButtons('Start');
  return services;
}

test('F1: a 30-minute timer shows 20:00 when the app reopens 10 minutes later', async () => {
  const services = await startTimer();

  await restartApp(services, '2027-01-11T07:10:00Z');
  await pressButtons('Open timer');

  expect(screen.getByRole('timer')).toHaveAccessibilityValue({ text: '20:00' });
});

test('F2: 10 minutes, a pause of 8 hours and 5 more minutes record 15 minutes', async () => {
  const services = await startTimer();

  for (const [now, buttonName] of [
    ['07:10', 'Pause'],
    ['15:10', 'Resume'],
    ['15:15', 'Done'],
  ]) {
    await resumeAppAt(services, `${TODAY}T${now}:00Z`);
    await pressButtons(buttonName);
  }

  expect((await readStoredDocument(services)).completions).toMatchObject([{ minutes: 15 }]);
});

test('F3: a double tap on Start gives one timer and one notification', async () => {
  const { notifications } = await renderResult();

  await pressRepeatedly('Start', 2);

  expect(screen.getAllByRole('timer', { includeHiddenElements: true })).toHaveLength(1);
  expect([...notifications.pendingById.values()]).toMatchObject([
    { timestamp: Date.parse('2027-01-11T07:30:00Z') },
  ]);
});

test('F3: Pause and Done are covered for the length of a double tap after Start', async () => {
  await startTimer();
  const guard = screen.getByTestId('double-tap-guard');

  await advanceTime(DURATIONS.doubleTap);

  expect(guard).not.toBeOnTheScreen();
});

test('F3: a double tap on Done gives one completion', async () => {
  const services = await startTimer();

  await pressRepeatedly('Done', 2);

  expect((await readStoredDocument(services)).completions).toHaveLength(1);
});

test('F4: a timer that ended on Monday night counts for Monday when Done comes on Tuesday', async () => {
  const services = await startTimer({
    now: '2027-01-11T23:30:00Z',
    activityFields: { blockMinutes: 15 },
    documentFields: buildStreakFields(3, YESTERDAY),
  });

  await restartApp(services, '2027-01-12T07:00:00Z');
  await pressButtons('Open timer', 'Done');

  const { completions, streak } = await readStoredDocument(services);
  expect(completions.at(-1)).toMatchObject({ localDate: TODAY, minutes: 15 });
  expect(streak.current).toBe(4);
});

test('S3: after a move from New York to Tokyo, a completion has the Tokyo date', async () => {
  const services = await startTimer({ now: '2027-01-11T20:00:00Z', timeZone: 'America/New_York' });

  services.device.timeZone = createIntlTimeZone('Asia/Tokyo');
  await pressButtons('Done');

  expect((await readStoredDocument(services)).completions).toMatchObject([{ localDate: '2027-01-12' }]);
});

test('a session of two blocks moves on to block 2', async () => {
  const services = await startTimer({ activityFields: { blocksPerSession: 2 } });

  await resumeAppAt(services, '2027-01-11T07:30:00Z');

  expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
});

test('at zero the timer rings once and waits for Done', async () => {
  const services = await startTimer();
  await resumeAppAt(services, '2027-01-11T07:29:59Z');

  await advanceTime(2000);

  expect(services.device.playedSounds).toEqual(['timer-end']);
  expect(getButton('Done')).toBeOnTheScreen();
});

test('pausing cancels the notification', async () => {
  const { notifications } = await startTimer();

  await pressButtons('Pause');

  expect(notifications.pendingById.size).toBe(0);
});

test('the screen stays awake only while the timer runs', async () => {
  const { device } = await startTimer();
  const runningLockCount = device.wakeLockCount;

  await pressButtons('Pause');

  expect([runningLockCount, device.wakeLockCount]).toEqual([1, 0]);
});

test('the timer runs while the permission prompt is open', async () => {
  await startTimer({
    configure: ({ notifications }) => (notifications.requestPermission = () => new Promise(jest.fn())),
  });

  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveAccessibilityValue({ text: '29:59' });
});

test('leaving the screen keeps the timer, and the Wheel shows it', async () => {
  await startTimer();

  await pressButtons('Back to the wheel');

  expect(screen.getByText('30:00 left')).toBeOnTheScreen();
});

test('Give up asks first, then abandons the spin', async () => {
  const services = await startTimer();

  await pressButtons('Give up', 'Give up');

  expect(await readStoredDocument(services)).toMatchObject({
    focusSession: null,
    completions: [],
    spins: [{ outcome: 'abandoned' }],
  });
});

test('the celebration shows the grown streak and ends by itself', async () => {
  await startTimer({ documentFields: buildStreakFields(3, YESTERDAY) });

  await pressButtons('Done');
  expect(screen.getByText('4-day streak')).toBeOnTheScreen();
  await advanceTime(DURATIONS.celebration);

  expect(getButton('Pull lever')).toBeEnabled();
});

test('Undo after Done brings back the timer and the streak', async () => {
  const services = await startTimer({ documentFields: buildStreakFields(3, YESTERDAY) });

  await pressButtons('Done', 'Tap to continue', 'Undo');

  expect(await readStoredDocument(services)).toMatchObject({
    focusSession: { startedAt: NOW },
    completions: { length: 3 },
    streak: { current: 3, best: 3 },
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { TIME_AXIS_WIDTH } from './grid/gridLayout';
import { buildCompletion, buildPlannedDocument } from '../../../test/factories';
import {
  completeSpin,
  getButton,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  runAccessibilityAction,
  runDrag,
  typeText,
} from '../../../test/renderApp';

const DOCUMENT = buildPlannedDocument(2);
const TUESDAY_BLOCK = `block-${DOCUMENT.weekPlans[0].blocks[1].id}`;
const COLUMN_WIDTH = 50;
const ROW_HEIGHT = 34;

async function openWeek(document = DOCUMENT, options = {}) {
  const services = await renderApp(document, options);
  await openTab('Auto-Week');
  await fireEvent(screen.getByTestId('week-grid'), 'layout', {
    nativeEvent: { layout: { width: TIME_AXIS_WIDTH + 7 * COLUMN_WIDTH, height: 200 } },
  });
  return services;
}

function listBlocks() {
  return screen
    .queryAllByRole('button', { name: /^Read, / })
    .map((block) => block.props.accessibilityLabel.replace('Read, ', ''));
}

describe('grid', () => {
  test('a tap removes a block, and Undo brings it back', async () => {
    await openWeek();

    await pressButtons('Read, Monday 9:00');
    expect(listBlocks()).toEqual(['Tuesday 9:00']);
    await pressButtons('Undo');

    expect(listBlocks()).toEqual(['Monday 9:00', 'Tuesday 9:00']);
  });

  test.each([
    [
      'snaps to a day and a quarter hour',
      { translationX: COLUMN_WIDTH + 8, translationY: ROW_HEIGHT - 5 },
      'end',
      'Wednesday 9:15',
    ],
    [
      'onto another block is refused',
      { translationX: -COLUMN_WIDTH, translationY: ROW_HEIGHT },
      'end',
      'Tuesday 9:00',
    ],
    [
      'that is canceled changes nothing',
      { translationX: COLUMN_WIDTH, translationY: 0 },
      'cancel',
      'Tuesday 9:00',
    ],
  ])('a drag %s', async (_name, translation, ending, expectedBlock) => {
    await openWeek();

    await runDrag(TUESDAY_BLOCK, translation, ending);

    expect(listBlocks()).toEqual(['Monday 9:00', expectedBlock]);
  });

  test('a drop in the past says why it is refused', async () => {
    await openWeek(DOCUMENT, { now: '2027-01-11T20:00:00Z' });

    await runDrag(TUESDAY_BLOCK, { translationX: -COLUMN_WIDTH, translationY: 4 * ROW_HEIGHT });

    expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
  });

  test.each([
    ['the day list', () => pressButtons('Tuesday, Jan 12', 'Move Read at 9:00')],
    ['its accessibility action', () => runAccessibilityAction('Read, Tuesday 9:00', 'move')],
  ])('a block moves without dragging, from %s', async (_name, openMoveSheet) => {
    await openWeek();
    await openMoveSheet();

    await pressControl('radio', 'Friday');
    await pressButtons('Start: 1 hour later', 'Move block');

    expect(listBlocks()).toEqual(['Monday 9:00', 'Friday 10:00']);
  });

  test('Regenerate gives another arrangement', async () => {
    await openWeek();

    await pressButtons('Regenerate');

    expect(listBlocks()).toHaveLength(2);
    expect(listBlocks()).not.toEqual(['Monday 9:00', 'Tuesday 9:00']);
  });

  test('unsaved changes can be discarded', async () => {
    await openWeek();

    await pressButtons('Read, Monday 9:00', 'Plan options', 'Discard unsaved changes');

    expect(listBlocks()).toHaveLength(2);
  });

  test('the next week has no plan yet', async () => {
    await openWeek();

    await pressButtons('Next week');

    expect(screen.getByText('A blank week')).toBeOnTheScreen();
  });

  test.each([
    ['Saved', []],
    ['Not saved', ['Read, Monday 9:00']],
    ['In your calendar', ['Export to calendar', 'Done']],
    ['Changed since export', ['Export to calendar', 'Done', 'Read, Monday 9:00', 'Save plan']],
  ])('the status is "%s" after %j', async (expectedStatus, buttonNames) => {
    await openWeek();

    await pressButtons(...buttonNames);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('steps', () => {
  async function openSteps(...buttonNames) {
    await openWeek();
    await pressButtons('Plan options', 'Edit plan', ...buttonNames);
  }

  test('show the needed time against the free time', async () => {
    await openSteps();

    await typeText('Read', '30');

    expect(screen.getByText('Your goals take 15h')).toBeOnTheScreen();
    expect(screen.getByText('Only 14h free')).toBeOnTheScreen();
  });

  test('a preset merges with the window that it touches', async () => {
    await openSteps('Next', 'Mornings');

    expect(getButton('Monday 7:00 – 11:00')).toBeOnTheScreen();
  });

  test('a window can be copied to other days', async () => {
    await openSteps('Next', 'Monday 9:00 – 11:00', 'To: 1 hour later');

    await pressControl('checkbox', 'Sunday');
    await pressButtons('Save');

    expect(screen.getAllByRole('button', { name: /9:00 – 12:00$/ })).toHaveLength(2);
  });

  test('P2: a window from 22:00 to 01:00 is refused with the reason', async () => {
    await openSteps('Next', 'Add time on Monday');

    await pressButtons(...Array(11).fill('From: 1 hour earlier'), ...Array(9).fill('To: 1 hour earlier'));

    expect(screen.getAllByText(/^(22|1):00$/)).toHaveLength(2);
    expect(screen.getByRole('alert')).toHaveTextContent('It has to end after it starts, and by midnight.');
    expect(getButton('Save')).toBeDisabled();
  });

  test('"Next week" generates into next week', async () => {
    await openSteps('Next', 'Next');

    await pressControl('radio', 'Next week');
    await pressButtons('Generate');

    expect(screen.getByText('Jan 18 – 24')).toBeOnTheScreen();
  });
});

describe('on the Wheel', () => {
  test('P3: a phone set to 24 hours shows 13:30 on the Wheel and in the grid', async () => {
    const document = buildPlannedDocument(1);
    document.weekPlans[0].blocks[0].start = '13:30';

    await renderApp(document, { configure: ({ device }) => (device.is24HourClock = true) });
    expect(screen.getByText('Planned for 13:30 · 30 min')).toBeOnTheScreen();
    await openTab('Auto-Week');

    expect(listBlocks()).toEqual(['Monday 13:30']);
  });

  test('a planned block starts past the daily limit, and then shows as done', async () => {
    await renderApp(
      buildPlannedDocument(1, { completions: [buildCompletion()], settings: { defaultDailyLimit: 1 } }),
    );

    await pressButtons('Start', 'Done', 'Tap to continue');
    await openTab('Auto-Week');

    expect(listBlocks()).toEqual(['Monday 9:00, done']);
  });

  test('a block that a spin has finished stays when it is tapped', async () => {
    await renderApp(buildPlannedDocument(1));
    await completeSpin();
    await openTab('Auto-Week');

    await pressButtons('Read, Monday 9:00, done');

    expect(listBlocks()).toEqual(['Monday 9:00, done']);
  });
});

describe('export', () => {
  test('ends with a summary', async () => {
    await openWeek();

    await pressButtons('Export to calendar');

    expect(screen.getByLabelText('2 added, 0 updated, 0 removed, 0 failed')).toBeOnTheScreen();
  });

  test('C5: when no calendar can be created, a message says so and the plan is not exported', async () => {
    const { calendar } = await openWeek();
    calendar.isCreationRefused = true;

    await pressButtons('Export to calendar');
    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
    await pressButtons('Close');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('the permission explainer opens the system settings', async () => {
    const { calendar, device } = await openWeek();
    calendar.isPermissionGranted = false;

    await pressButtons('Export to calendar', 'Open settings');

    expect(device.openSettingsCount).toBe(1);
  });
});

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { buildActivity, buildDocument, buildSession } from './factories';
import { advanceTime, getButton, openTab, pressButtons, pullLever, renderApp } from './renderApp';

const activity = buildActivity({ name: 'Read' });
const DOCUMENT = buildDocument({ activities: [activity] });

function findAncestor(element, isMatch) {
  return element && (isMatch(element) ? element : findAncestor(element.parent, isMatch));
}

describe('announcements', () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  test('include the result', async () => {
    await renderApp(DOCUMENT);

    await pullLever();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The wheel says Read');
  });

  test('include the end of the timer', async () => {
    await renderApp(
      { ...DOCUMENT, focusSession: buildSession({ activityId: activity.id }) },
      { now: '2027-01-11T07:14:59Z' },
    );
    await pressButtons('Open timer');

    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Time’s up!');
  });

  test('include a field error', async () => {
    await renderApp(buildDocument());

    await pressButtons('Add your first activity', 'Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give it a name.');
  });
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderApp(DOCUMENT);

  await pressButtons('Filter');

  expect(screen.queryByRole('button', { name: 'Pull lever' })).toBeNull();
});

test.each([
  ['Tag name', 'Activities', ['Add activity', 'New tag']],
  ['Type DELETE to confirm', 'Settings', ['Delete all data']],
])(
  'U2: with the keyboard open on "%s", the first tap reaches its target',
  async (label, tabName, buttonNames) => {
    await renderApp(DOCUMENT);
    await openTab(tabName);

    await pressButtons(...buttonNames);

    const scrollView = findAncestor(
      screen.getByLabelText(label),
      (element) => element.type === 'RCTScrollView',
    );
    expect(scrollView).toHaveProp('keyboardShouldPersistTaps', 'handled');
  },
);

if (Platform.OS === 'android') {
  test('Android’s back button closes a sheet and stays on the screen', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp(DOCUMENT);
    await pressButtons('Filter');
    const [, handleBack] = addEventListener.mock.lastCall;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(getButton('Pull lever')).toBeOnTheScreen();
  });
}

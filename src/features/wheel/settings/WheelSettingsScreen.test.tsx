import { screen } from '@testing-library/react-native';
import { buildActivity, buildCompletion, buildDocument, TODAY } from '../../../../test/factories';
import {
  getButton,
  pressButtons,
  pressControl,
  pullLever,
  readStoredDocument,
  renderApp,
  typeText,
} from '../../../../test/renderApp';

async function openWheelSettings(fields = {}) {
  const services = await renderApp(buildDocument({ activities: [buildActivity()], ...fields }));
  await pressButtons('Wheel settings');
  return services;
}

test('raising a reached limit from the lever’s message enables the lever', async () => {
  await renderApp(
    buildDocument({
      activities: [buildActivity()],
      completions: [buildCompletion()],
      settings: { defaultDailyLimit: 1 },
    }),
  );

  await pressButtons('Open Wheel settings', 'Increase Daily limit', 'Back');

  expect(getButton('Pull lever')).toBeEnabled();
});

test('typing a daily limit of 25 shows the range and keeps the previous limit', async () => {
  const services = await openWheelSettings();

  await typeText('Daily limit', '2');
  await typeText('Daily limit', '25');

  expect(screen.getByText('Use a whole number from 1 to 20.')).toBeOnTheScreen();
  expect((await readStoredDocument(services)).settings.defaultDailyLimit).toBe(8);
});

test.each([
  ['radio', 'Category', { colorMode: 'category' }],
  ['switch', 'Required first', { requiredFirst: false }],
  ['switch', 'Respin picks something new', { respinExcludesRejected: true }],
])('the %s "%s" is stored at once', async (role, name, expectedSettings) => {
  const services = await openWheelSettings();

  await pressControl(role, name);

  expect((await readStoredDocument(services)).settings).toMatchObject(expectedSettings);
});

test.each([
  ['Sound', 'playedSounds'],
  ['Haptics', 'playedHaptics'],
])('with %s off, a spin leaves %s empty', async (name, recordName) => {
  const { device } = await openWheelSettings();
  await pressControl('switch', name);
  device[recordName].length = 0;

  await pressButtons('Back');
  await pullLever();

  expect(device[recordName]).toEqual([]);
});

test('the odds give each activity’s chance, or why it has none', async () => {
  await openWheelSettings({
    activities: [
      buildActivity({ weight: 3 }),
      buildActivity({ weight: 1 }),
      buildActivity({ onWheel: false }),
    ],
  });

  expect(screen.getAllByText(/%$|is off$/).map((text) => text.children.join(''))).toEqual([
    '75%',
    '25%',
    '“Include on wheel” is off',
  ]);
});

test('"Put back" ends "Not today"', async () => {
  await openWheelSettings({ activities: [buildActivity({ excludedDate: TODAY })] });

  await pressButtons('Put back');

  expect(screen.getByText('100%')).toBeOnTheScreen();
});

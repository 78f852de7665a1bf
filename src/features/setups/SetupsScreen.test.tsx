import { screen } from '@testing-library/react-native';
import { buildActivity, buildDocument, buildSetup } from '../../../test/factories';
import {
  getButton,
  pressButtons,
  pressControl,
  readStoredDocument,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const [read, walk] = [buildActivity({ name: 'Read' }), buildActivity({ name: 'Walk', onWheel: false })];
const mornings = buildSetup({ name: 'Mornings', activityIds: [read.id] });

async function openSetups(setups = [mornings], activeSetup = undefined) {
  const services = await renderApp(
    buildDocument({ activities: [read, walk], setups, settings: { activeSetupId: activeSetup?.id ?? null } }),
  );
  await pressButtons(activeSetup?.name ?? 'My wheel', 'All setups');
  return async () => (await readStoredDocument(services)).setups;
}

test('the list starts empty, with a prompt', async () => {
  await openSetups([]);

  expect(screen.getByText('No setups yet')).toBeOnTheScreen();
});

test('"Create from current wheel" takes the activities on the wheel and its limit', async () => {
  const readSetups = await openSetups([]);
  await pressButtons('Create from current wheel');

  await typeText('Setup name', 'Evenings');
  await pressButtons('Create setup');

  expect(await readSetups()).toMatchObject([{ name: 'Evenings', activityIds: [read.id], dailyLimit: 8 }]);
});

test('a starter set adds its setup', async () => {
  const readSetups = await openSetups([]);

  await pressButtons('Study');

  expect(await readSetups()).toMatchObject([{ name: 'Study', activityIds: { length: 5 } }]);
});

test('a tap loads the setup on the Wheel', async () => {
  await openSetups([{ ...mornings, dailyLimit: 3 }]);

  await pressButtons('Mornings');

  expect(screen.getByText('0 of 3 today')).toBeOnTheScreen();
});

test('a setup can be renamed', async () => {
  const readSetups = await openSetups();
  await pressButtons('Options for Mornings', 'Rename');

  await typeText('Setup name', 'Dawn');
  await pressButtons('Save');

  expect(await readSetups()).toMatchObject([{ name: 'Dawn' }]);
});

test('a duplicate has the same activities and its own name', async () => {
  const readSetups = await openSetups();

  await pressButtons('Options for Mornings', 'Duplicate');

  expect((await readSetups())[1]).toMatchObject({ name: 'Mornings 2', activityIds: [read.id] });
});

test('deleting the active setup returns to "My wheel"', async () => {
  await openSetups([mornings], mornings);

  await pressButtons('Options for Mornings', 'Delete', 'Back');

  expect(getButton('My wheel')).toBeOnTheScreen();
});

test('a favorite moves to the top', async () => {
  await openSetups([mornings, buildSetup({ name: 'Weekend' })]);

  await pressControl('checkbox', 'Favorite Weekend');

  expect(
    screen
      .getAllByRole('button', { name: /^(Mornings|Weekend)$/ })
      .map((row) => row.props.accessibilityLabel),
  ).toEqual(['Weekend', 'Mornings']);
});

test.each([
  ['checkbox', 'Walk', { activityIds: [read.id, walk.id] }],
  ['checkbox', 'Required: Read', { requiredIds: [read.id] }],
  ['button', 'Decrease Daily limit', { dailyLimit: 7 }],
])('in the editor, the %s "%s" changes the setup', async (role, name, expectedFields) => {
  const readSetups = await openSetups();
  await pressButtons('Options for Mornings', 'Edit');

  await pressControl(role, name);

  expect(await readSetups()).toMatchObject([expectedFields]);
});

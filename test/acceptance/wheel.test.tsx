import { screen } from '@testing-library/react-native';
import { buildActivity, buildDocument, YESTERDAY } from '../factories';
import {
  completeSpin,
  getButton,
  openTab,
  pressButtons,
  pullLever,
  readStoredDocument,
  renderApp,
} from '../renderApp';

async function collectResultNames(spinCount) {
  const names = [];
  for (let index = 0; index < spinCount; index++) {
    await pullLever();
    names.push(screen.getByRole('heading').children[0]);
    await pressButtons('Skip');
  }
  return names;
}

test('1: a fresh install has a disabled lever and the "Add activities" prompt', async () => {
  await renderApp();

  await pressButtons('Skip');

  expect(getButton('Pull lever')).toBeDisabled();
  expect(screen.getByText('Add activities')).toBeOnTheScreen();
});

test('2: the only eligible activity is picked on each of 5 pulls', async () => {
  await renderApp(buildDocument({ activities: [buildActivity({ name: 'Read', weight: 1 })] }));

  expect(await collectResultNames(5)).toEqual(Array(5).fill('Read'));
});

test('3: the lever is disabled after 2 completed spins with a daily limit of 2', async () => {
  await renderApp(buildDocument({ activities: [buildActivity()] }));
  await pressButtons('Wheel settings', ...Array(6).fill('Decrease Daily limit'), 'Back');

  await completeSpin();
  await completeSpin();

  expect(getButton('Pull lever')).toBeDisabled();
  expect(screen.getByText('Daily limit reached')).toBeOnTheScreen();
});

test('4: with required-first on, 10 spins pick only the undone required activity', async () => {
  const activities = [
    buildActivity({ name: 'A', required: true, weight: 1 }),
    buildActivity({ name: 'B', weight: 5 }),
  ];
  await renderApp(buildDocument({ activities, settings: { requiredFirst: true } }));

  expect(await collectResultNames(10)).toEqual(Array(10).fill('A'));
});

test('5: a completion extends a streak of 3 through yesterday to 4', async () => {
  const streak = { current: 3, best: 3, lastQualifyingDate: YESTERDAY };
  const services = await renderApp(buildDocument({ activities: [buildActivity()], streak }));

  await completeSpin();

  expect(screen.getByText('4 days')).toBeOnTheScreen();
  expect((await readStoredDocument(services)).streak).toMatchObject({ current: 4, best: 4 });
});

test('6: a streak that last qualified two days ago is 0 at launch and keeps its best', async () => {
  await renderApp(buildDocument({ streak: { current: 3, best: 3, lastQualifyingDate: '2027-01-09' } }));

  await openTab('Stats');

  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 3 days')).toBeOnTheScreen();
});

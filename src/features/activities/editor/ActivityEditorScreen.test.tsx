import { screen } from '@testing-library/react-native';
import { buildActivity, buildDocument, buildTag } from '../../../../test/factories';
import {
  getButton,
  openTab,
  pressButtons,
  pressControl,
  pressRepeatedly,
  readStoredDocument,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { createRange } from '../../../domain/collections';

async function openEditor(documentFields = {}, buttonName = 'Add activity') {
  const services = await renderApp(buildDocument(documentFields));
  await openTab('Activities');
  await pressButtons(buttonName);
  return services;
}

async function openNamedEditor(documentFields) {
  const services = await openEditor(documentFields);
  await typeText('Name', 'Swim');
  return services;
}

async function saveAndRead(services) {
  await pressButtons('Save');
  return readStoredDocument(services);
}

test('the name field of a new activity has the focus', async () => {
  await openEditor();

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('a name alone saves an activity with the defaults', async () => {
  const { activities } = await saveAndRead(await openNamedEditor());

  expect(activities).toMatchObject([
    {
      name: 'Swim',
      blockMinutes: 15,
      blocksPerSession: 1,
      weight: 3,
      dailyMax: 0,
      onWheel: true,
      required: false,
    },
  ]);
});

test('every field is saved', async () => {
  const services = await openNamedEditor();

  await pressButtons('Increase Blocks per session', 'Decrease Weight', 'Increase Daily max');
  for (const name of ['Lilac', '30 min']) await pressControl('radio', name);
  for (const name of ['Include on wheel', 'Required', 'One-time activity'])
    await pressControl('switch', name);

  const { activities } = await saveAndRead(services);
  expect(activities).toMatchObject([
    {
      color: '#BBA6D9',
      blockMinutes: 30,
      blocksPerSession: 2,
      weight: 2,
      dailyMax: 1,
      onWheel: false,
      required: true,
      oneTime: true,
    },
  ]);
});

test('editing changes the activity in place', async () => {
  const activity = buildActivity({ name: 'Read' });
  const services = await openEditor({ activities: [activity] }, 'Read');

  await typeText('Name', 'Read a novel');

  expect((await saveAndRead(services)).activities).toMatchObject([{ id: activity.id, name: 'Read a novel' }]);
});

test('U3: a triple tap on Save adds one activity', async () => {
  const services = await openNamedEditor();

  await pressRepeatedly('Save', 3);

  expect((await readStoredDocument(services)).activities).toHaveLength(1);
});

test('an icon can be found by search', async () => {
  const services = await openNamedEditor();
  await pressButtons('Choose icon');

  await typeText('Search icons', 'laundry');
  await pressControl('radio', /./);

  expect((await saveAndRead(services)).activities).toMatchObject([{ icon: 'washing-machine' }]);
});

test.each([
  ['category', 'Category name', ({ activities, categories }) => [activities[0].categoryId, categories[0]]],
  ['tag', 'Tag name', ({ activities, tags }) => [activities[0].tagIds[0], tags[0]]],
])('a new %s is stored with the activity', async (kind, label, selectReference) => {
  const services = await openNamedEditor();
  await pressButtons(`New ${kind}`);

  await typeText(label, 'Water');
  await pressButtons(`Add ${kind}`);

  const [id, entity] = selectReference(await saveAndRead(services));
  expect(entity).toMatchObject({ id, name: 'Water' });
});

test('the weight shows the chance that it gives', async () => {
  await openEditor({ activities: [buildActivity({ weight: 4 })] });

  await pressButtons('Increase Weight');

  expect(screen.getByText('50% chance on this wheel')).toBeOnTheScreen();
});

describe('errors stay at their field, with the typed input', () => {
  test.each([
    ['Name', 'read', 'You already have “Read”.'],
    ['Weight', '9', 'Use a whole number from 1 to 5.'],
    ['Blocks per session', 'two', 'Use a whole number from 1 to 8.'],
  ])('%s "%s"', async (label, text, expectedMessage) => {
    await openNamedEditor({ activities: [buildActivity({ name: 'Read' })] });

    await typeText(label, text);
    await pressButtons('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('an 11th tag', async () => {
    const tags = createRange(10).map((index) => buildTag({ name: `tag ${index}` }));
    await openEditor({ tags, activities: [buildActivity({ tagIds: tags.map(({ id }) => id) })] }, 'Read');
    await pressButtons('New tag');

    await typeText('Tag name', 'eleventh');
    await pressButtons('Add tag');

    expect(screen.getByRole('alert')).toHaveTextContent('An activity can have up to 10 tags.');
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('eleventh');
  });
});

describe('closing', () => {
  test('with changes asks first, and "Keep editing" keeps them', async () => {
    await openNamedEditor();

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Swim');
  });

  test('with "Discard" saves nothing', async () => {
    await openNamedEditor();

    await pressButtons('Close', 'Discard');

    expect(screen.getByText('Nothing to spin yet')).toBeOnTheScreen();
  });

  test('without changes does not ask', async () => {
    await openEditor();

    await pressButtons('Close');

    expect(getButton('Add activity')).toBeOnTheScreen();
  });
});

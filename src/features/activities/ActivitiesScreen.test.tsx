import { screen } from '@testing-library/react-native';
import { buildActivity, buildCategory, buildDocument, buildSession, buildTag } from '../../../test/factories';
import {
  getButton,
  openTab,
  pressButtons,
  pressControl,
  readStoredDocument,
  renderApp,
  runAccessibilityAction,
  typeText,
} from '../../../test/renderApp';
import { createRange } from '../../domain/collections';

const category = buildCategory({ name: 'Body' });
const tag = buildTag({ name: 'outside' });
const walk = buildActivity({ name: 'Walk', categoryId: category.id, tagIds: [tag.id] });
const DOCUMENT = buildDocument({
  categories: [category],
  tags: [tag],
  activities: [buildActivity({ name: 'Read' }), walk],
});

async function openActivities(document = DOCUMENT) {
  const services = await renderApp(document);
  await openTab('Activities');
  return services;
}

function listVisibleNames() {
  return screen
    .queryAllByRole('button', { name: /^(Read|Walk)$/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('list', () => {
  test('is grouped by category, with uncategorized activities last', async () => {
    await openActivities();

    expect(screen.getAllByRole('heading').map((heading) => heading.children[0])).toEqual([
      'Activities',
      'Body',
      'No category',
    ]);
  });

  test('filters by tag', async () => {
    await openActivities();

    await pressControl('radio', 'outside');

    expect(listVisibleNames()).toEqual(['Walk']);
  });

  test('filters by search', async () => {
    await openActivities();

    await typeText('Search activities', 'rea');

    expect(listVisibleNames()).toEqual(['Read']);
  });

  test('offers to show all when nothing matches', async () => {
    await openActivities();
    await typeText('Search activities', 'juggling');

    await pressButtons('Show all');

    expect(listVisibleNames()).toEqual(['Walk', 'Read']);
  });

  test('offers the starter sets when it is empty', async () => {
    await openActivities(buildDocument());

    await pressButtons('Try a starter set', 'Chores');

    expect(getButton('Laundry')).toBeOnTheScreen();
  });

  test('renders only a part of 500 activities', async () => {
    await openActivities(
      buildDocument({
        activities: createRange(500).map((index) => buildActivity({ name: `Item ${index}` })),
      }),
    );

    expect(screen.getAllByRole('button', { name: /^Item/ }).length).toBeLessThan(60);
  });
});

describe.each(['Archive', 'Delete'])('%s', (actionName) => {
  test('removes the row, without a swipe', async () => {
    await openActivities();

    await runAccessibilityAction('Walk', actionName);

    expect(listVisibleNames()).toEqual(['Read']);
  });

  test('is in the editor too', async () => {
    await openActivities();

    await pressButtons('Walk', actionName);

    expect(listVisibleNames()).toEqual(['Read']);
  });

  test('can be undone', async () => {
    const services = await openActivities();
    await runAccessibilityAction('Walk', actionName);

    await pressButtons('Undo');

    expect(await readStoredDocument(services)).toEqual(DOCUMENT);
  });
});

test('deleting the activity of the running timer frees the lever', async () => {
  await openActivities({ ...DOCUMENT, focusSession: buildSession({ activityId: walk.id }) });

  await runAccessibilityAction('Walk', 'Delete');
  await openTab('Wheel');

  expect(getButton('Pull lever')).toBeEnabled();
});

test('an archived activity can be restored', async () => {
  await openActivities({ ...DOCUMENT, activities: [{ ...walk, archived: true }] });

  await pressButtons('More', 'Archived', 'Restore Walk', 'Back');

  expect(listVisibleNames()).toEqual(['Walk']);
});

describe('categories and tags', () => {
  async function openCategoriesAndTags(document) {
    const services = await openActivities(document);
    await pressButtons('More', 'Categories and tags');
    return services;
  }

  test.each([
    ['Body', 'Category name', 'categories', ['Health']],
    ['outside', 'Tag name', 'tags', ['Health']],
    ['New category', 'Category name', 'categories', ['Body', 'Health']],
    ['New tag', 'Tag name', 'tags', ['outside', 'Health']],
  ])('"%s" saves a typed %s', async (rowName, label, key, expectedNames) => {
    const services = await openCategoriesAndTags();
    await pressButtons(rowName);

    await typeText(label, 'Health');
    await pressButtons('Save');

    expect((await readStoredDocument(services))[key].map(({ name }) => name)).toEqual(expectedNames);
  });

  test('a category can be recolored', async () => {
    const services = await openCategoriesAndTags();
    await pressButtons('Body');

    await pressControl('radio', 'Coral');
    await pressButtons('Save');

    expect((await readStoredDocument(services)).categories).toMatchObject([{ color: '#F08A6C' }]);
  });

  test('a duplicate category name is refused at the field', async () => {
    await openCategoriesAndTags();
    await pressButtons('New category');

    await typeText('Category name', 'BODY');
    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That name is already in use.');
  });

  test.each([
    ['Body', { categoryId: null }],
    ['outside', { tagIds: [] }],
  ])('deleting "%s" keeps its activity, with %j', async (name, expectedFields) => {
    const services = await openCategoriesAndTags();

    await pressButtons(`Delete ${name}`);

    expect((await readStoredDocument(services)).activities[1]).toMatchObject(expectedFields);
  });
});

describe('add several', () => {
  async function pasteList(text) {
    const services = await openActivities();
    await pressButtons('More', 'Add several');
    await typeText('Activity names', text);
    return services;
  }

  test('adds the new names only', async () => {
    const services = await pasteList('- Cook\r\n- read\r\n- Swim');

    await pressButtons('Add 2 activities');

    expect((await readStoredDocument(services)).activities.map(({ name }) => name)).toEqual([
      'Read',
      'Walk',
      'Cook',
      'Swim',
    ]);
  });

  test('shows duplicates and overlong names before adding', async () => {
    await pasteList(`Read\n${'a'.repeat(61)}`);

    expect(screen.getAllByText(/won’t be added/)).toHaveLength(2);
  });

  test('refuses more than 500 lines', async () => {
    await pasteList(
      createRange(501)
        .map((index) => `Item ${index}`)
        .join('\n'),
    );

    expect(screen.getByRole('alert')).toHaveTextContent('That’s 501 lines. Add up to 500 at a time.');
    expect(getButton('Add activities')).toBeDisabled();
  });
});

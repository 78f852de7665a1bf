import { screen } from '@testing-library/react-native';
import { buildActivity, buildCompletion, buildDocument } from '../factories';
import { completeSpin, openTab, pressButtons, renderApp, typeText } from '../renderApp';

test('11: the JSON export parses and holds 3 activities, 2 completions and schemaVersion', async () => {
  const activities = ['Read', 'Walk', 'Cook'].map((name) => buildActivity({ name }));
  const { device } = await renderApp(
    buildDocument({ activities, completions: [buildCompletion(), buildCompletion()] }),
  );
  await openTab('Settings');

  await pressButtons('Export JSON');

  expect(JSON.parse(device.sharedTexts[0])).toMatchObject({
    schemaVersion: 1,
    exportedAt: expect.any(String),
    activities: { length: 3 },
    completions: { length: 2 },
  });
});

test('12: offline, adding, spinning and completing updates the stats without an error', async () => {
  const { device } = await renderApp(buildDocument(), {
    configure: ({ billing }) => (billing.state = 'offline'),
  });
  await pressButtons('Add your first activity');
  await typeText('Name', 'Read');
  await pressButtons('Save');

  await completeSpin();
  await openTab('Stats');

  expect(screen.getByText('1 done')).toBeOnTheScreen();
  expect(device.loggedOperations).toEqual(['billing.currentEntitlement']);
});

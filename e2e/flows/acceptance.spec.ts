import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { type PreviewApp, test } from '../previewApp';

// Without the spin animation, a pull takes a fraction of a second.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openWithActivities(app: PreviewApp, names: string[], query = '') {
  await app.open(`scenario=empty&${query}`);
  for (const name of names) await app.addActivity(name);
}

async function expectResults(app: PreviewApp, name: string, spinCount: number) {
  for (let index = 0; index < spinCount; index++) {
    await expect((await app.pullLever()).getByRole('heading')).toHaveText(name);
    await app.press('Skip');
  }
}

async function openWithStreak(app: PreviewApp, lastQualifyingDate: string) {
  await app.open('scenario=empty');
  await app.reopenWith({ streak: { current: 3, best: 3, lastQualifyingDate } });
}

test('1: empty lever', async ({ app }) => {
  await app.open();

  await app.press('Skip');

  await expect(app.getControl('Pull lever')).toBeDisabled();
  await expect(app.getText('Add activities')).toBeVisible();
});

test('2: single activity', async ({ app }) => {
  await openWithActivities(app, ['Read']);

  await expectResults(app, 'Read', 5);
});

test('3: daily limit', async ({ app }) => {
  await openWithActivities(app, ['Read']);
  await app.press('Wheel settings');
  await app.type('Daily limit', '2');
  await app.press('Back');

  await app.completeSpin();
  await app.completeSpin();

  await expect(app.getControl('Pull lever')).toBeDisabled();
  await expect(app.getText('Daily limit reached')).toBeVisible();
});

test('4: required-first', async ({ app }) => {
  await openWithActivities(app, ['A', 'B']);
  await app.openTab('Activities');
  await app.press('A');
  await app.getControl('Required', 'switch').click();
  await app.press('Save');
  await app.openTab('Wheel');

  await expectResults(app, 'A', 10);
});

test('5: streak continues', async ({ app }) => {
  await openWithStreak(app, '2027-01-10');
  await app.addActivity('Read');

  await app.completeSpin();

  await expect.poll(async () => (await app.readDocument()).streak).toMatchObject({ current: 4, best: 4 });
});

test('6: streak lapses', async ({ app }) => {
  await openWithStreak(app, '2027-01-09');

  await app.openTab('Stats');

  await expect(app.getControl('Current streak: 0 days', 'img')).toBeVisible();
  await expect(app.getControl('Best streak: 3 days', 'img')).toBeVisible();
});

test('7: Auto-Week paywall', async ({ app }) => {
  await app.open('scenario=empty');

  await app.openTab('Auto-Week');
  await app.press('Buy Pro for $4.99');

  await expect(app.getControl('Plan my week')).toBeVisible();
});

test('8: Auto-Week capacity', async ({ app, page }) => {
  await app.open('scenario=sample&billing=pro');
  await app.openTab('Auto-Week');
  await app.press('Plan my week');
  await app.type('Guitar', '6');

  await app.press('Next', 'Add time on Monday', 'Save', 'Next', 'Generate');

  await expect(page.getByRole('button', { name: /^Guitar, Monday/ })).toHaveCount(2);
  await expect(app.getText('4 unplaced blocks')).toBeVisible();
});

test('9: calendar re-export', async ({ app }) => {
  await app.open('scenario=planned');
  await app.openTab('Auto-Week');
  await app.press('Export to calendar', 'Done');
  const [, ...remainingEvents] = await app.readCalendarEvents();

  await app.press(/, Monday 8 AM$/, 'Export to calendar', 'Done');

  expect(await app.readCalendarEvents()).toEqual(remainingEvents);
});

test('10: calendar permission denied', async ({ app }) => {
  await app.open('scenario=planned&calendar=denied');
  await app.openTab('Auto-Week');

  await app.press('Export to calendar');

  await expect(app.getControl('Open settings')).toBeVisible();
  expect(await app.readCalendarEvents()).toEqual([]);
});

test('11: JSON round-trip', async ({ app, page }) => {
  await openWithActivities(app, ['Read', 'Walk', 'Cook']);
  await app.completeSpin();
  await app.completeSpin();
  await app.openTab('Settings');
  const download = page.waitForEvent('download');

  await app.press('Export JSON');

  const exported = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect([exported.schemaVersion, exported.activities.length, exported.completions.length]).toEqual([
    1, 3, 2,
  ]);
});

test('12: offline use', async ({ app, context }) => {
  await app.open('scenario=empty&billing=offline');
  // On a phone the sounds are bundled; the preview would have to download them.
  await app.press('Wheel settings');
  await app.getControl('Sound', 'switch').click();
  await app.press('Back');
  await context.setOffline(true);

  await app.addActivity('Read');
  await app.completeSpin();
  await app.openTab('Stats');

  await expect(app.getText('1 done')).toBeVisible();
});

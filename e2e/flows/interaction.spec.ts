import { expect } from '@playwright/test';
import { test } from '../previewApp';
import { applyTextScale } from '../textScale';

const HOLD_MILLISECONDS = 600;

test('an activity that was added, pulled and finished is there after a reload', async ({ app }) => {
  await app.open();
  await app.press('Skip');
  await app.addActivity('Read');
  await app.completeSpin();

  await app.open();

  await expect(app.getText('1 of 8 today')).toBeVisible();
  await expect(app.getControl('Wheel with 1 activity', 'img')).toBeVisible();
});

test('a sandbox purchase is there after a reload', async ({ app }) => {
  await app.open('scenario=empty');
  await app.openTab('Auto-Week');
  await app.press('Buy Pro for $4.99');
  await app.getControl('Plan my week').waitFor();

  await app.open();
  await app.openTab('Auto-Week');

  await expect(app.getControl('Plan my week')).toBeVisible();
});

test('dragging the lever spins the wheel', async ({ app, page }) => {
  await app.open('scenario=sample');

  await app.beginDrag(app.getControl('Pull lever'), { x: 0, y: 110 });
  await page.mouse.up();

  await expect(app.getControl('Result', 'dialog')).toBeVisible();
});

test('a swipe to the left reveals Delete', async ({ app, page }) => {
  await app.open('scenario=sample');
  await app.openTab('Activities');

  await app.beginDrag(app.getControl('Walk'), { x: -150, y: 0 });
  await page.mouse.up();
  await app.press('Delete');

  await expect(app.getText('Deleted Walk')).toBeVisible();
});

test('a row that was archived by a swipe opens again after Undo', async ({ app, page }) => {
  await app.open('scenario=sample');
  await app.openTab('Activities');
  await app.beginDrag(app.getControl('Stretch'), { x: -150, y: 0 });
  await page.mouse.up();

  await app.press('Archive', 'Undo', 'Stretch');

  await expect(app.getControl('Name', 'textbox')).toHaveValue('Stretch');
});

test('a held block can be dragged to another day', async ({ app, page }) => {
  await app.open('scenario=planned');
  await app.openTab('Auto-Week');

  await app.beginDrag(app.getControl('Read, Thursday 8 AM'), { x: 48, y: 34 }, HOLD_MILLISECONDS);
  await page.mouse.up();

  await expect(app.getControl('Read, Friday 8:15 AM')).toBeVisible();
});

test('a block that is held at the bottom edge scrolls the grid', async ({ app, page }) => {
  await app.open('scenario=planned');
  await app.openTab('Auto-Week');
  const grid = page.getByTestId('week-grid');

  await app.beginDrag(
    app.getControl('Read, Thursday 8 AM'),
    { x: 0, y: (await grid.boundingBox())!.height - 50 },
    HOLD_MILLISECONDS,
  );

  await expect.poll(() => grid.evaluate((element) => element.scrollTop)).toBeGreaterThan(20);
});

test('U1: at 200% text on a 320-point phone, Start, Skip and Respin are reachable for a 60-character name', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('scenario=long-names');
  await app.press('Wheel settings');
  await app.getControl('Required first', 'switch').click();
  await app.press('Back');

  await app.pullLever();
  await applyTextScale(page, 2);

  for (const name of ['Start', 'Skip', /^Respin/]) {
    await app.getControl(name).click({ trial: true });
    await expect(app.getControl(name)).toBeInViewport({ ratio: 0.9 });
  }
});

test('every control on the tabs has a name and a 44-point target', async ({ app, page }) => {
  await app.open('scenario=sample&billing=pro');

  for (const tabName of ['Wheel', 'Activities', 'Auto-Week', 'Stats', 'Settings']) {
    await app.openTab(tabName);
    const faults = await page
      .locator('button, input, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]')
      .filter({ visible: true })
      .evaluateAll((elements: HTMLElement[]) =>
        elements
          .filter((element) => !element.ariaLabel || Math.min(element.offsetWidth, element.offsetHeight) < 44)
          .map((element) => element.outerHTML.slice(0, 120)),
      );
    expect(faults).toEqual([]);
  }
});

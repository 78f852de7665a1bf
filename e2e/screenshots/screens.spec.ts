import { test } from '../previewApp';
import { applyTextScale } from '../textScale';
import { ACTIVITY_TOURS } from './activityTours';
import { AUTO_WEEK_TOURS } from './autoWeekTours';
import { DATA_TOURS } from './dataTours';
import { WHEEL_TOURS } from './wheelTours';

const TOURS = { ...WHEEL_TOURS, ...ACTIVITY_TOURS, ...AUTO_WEEK_TOURS, ...DATA_TOURS };

const DEVICES = [
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, textScale: 1 },
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, textScale: 1 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, textScale: 1 },
  { name: 'large-text', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, textScale: 2 },
];

const SETTLE_MILLISECONDS = 600;

for (const { name: deviceName, viewport, insets, textScale } of DEVICES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${deviceName}-${colorScheme}`, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: deviceName === 'phone' ? 2 : 1 });

      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(tourName, async ({ app, page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await runTour(app, async (name, delay = SETTLE_MILLISECONDS) => {
            await page.waitForTimeout(delay);
            if (textScale !== 1) {
              await applyTextScale(page, textScale);
              await page.waitForTimeout(delay);
            }
            await page.screenshot({ path: `dist/screenshots/${deviceName}-${colorScheme}/${name}.png` });
          });
        });
      }
    });
  }
}

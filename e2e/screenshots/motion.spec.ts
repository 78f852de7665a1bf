import { mkdirSync, writeFileSync } from 'node:fs';
import { test } from '../previewApp';

const OUTPUT_DIRECTORY = 'dist/screenshots/motion';

test('motion frames of a pull, spin, result and celebration', async ({ app, page }) => {
  await app.open('scenario=sample');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    writeFileSync(
      `${OUTPUT_DIRECTORY}/${String(Date.now() - startTime).padStart(5, '0')}ms.jpg`,
      Buffer.from(data, 'base64'),
    );
    void session.send('Page.screencastFrameAck', { sessionId });
  });
  await session.send('Page.startScreencast', { format: 'jpeg', everyNthFrame: 4 });

  await app.pullLever();
  await app.press('Start', 'Done');
  await app.getControl('Undo').waitFor();

  session.removeAllListeners();
  await session.send('Page.stopScreencast');
});

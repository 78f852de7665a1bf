import type { Tours } from './tours';

export const DATA_TOURS: Tours = {
  async stats(app, capture) {
    for (const scenario of ['one-completion', 'year']) {
      await app.open(`scenario=${scenario}`);
      await app.openTab('Stats');
      await capture(`stats-${scenario}`);
    }
    await app.scrollDown(550);
    await capture('stats-patterns');
    await app.press('History');
    await capture('history');
    await app.press('Log a missed one');
    await capture('history-log');
  },

  async settings(app, capture) {
    await app.open('scenario=planned&notifications=denied');
    await app.openTab('Settings');
    await capture('settings');
    await app.press('Appearance');
    await capture('settings-appearance');
    await app.press('Close', 'Days and streak');
    await capture('settings-streak');
    await app.press('Back', 'Reminders');
    await capture('reminders');
    await app.getControl('Daily reminder', 'switch').click();
    await capture('reminders-denied');
    await app.press('Back');
    await app.pickFile(JSON.stringify(await app.readDocument()));
    await capture('restore-preview');
    await app.press('Close');
    await app.pickFile('{"schemaVersion":1,"activ');
    await capture('restore-error');
    await app.press('Close', 'About');
    await capture('about');
    await app.press('Back', 'Delete all data');
    await capture('delete-data');
  },

  async failures(app, capture) {
    for (const scenario of ['corrupt', 'read-error', 'newer-version']) {
      await app.open(`scenario=${scenario}`);
      await capture(`launch-${scenario}`);
    }
    await app.open('scenario=disk-full');
    await app.press('Weekdays', 'Exam week');
    await app.openTab('Settings');
    await app.press('Export JSON');
    await capture('disk-full');
    await app.open('scenario=crash');
    await app.press('Open timer');
    await capture('crash');
  },
};

import type { Tours } from './tours';

export const AUTO_WEEK_TOURS: Tours = {
  async paywall(app, capture) {
    await app.open('scenario=sample&billing=offline');
    await app.openTab('Auto-Week');
    await capture('paywall-loading', 0);
    await capture('paywall-offline', 1000);
    await app.open('scenario=sample');
    await app.openTab('Auto-Week');
    await capture('paywall', 1000);
    await app.press('Restore purchases');
    await capture('paywall-nothing-to-restore', 1000);
    await app.press('Buy Pro for $4.99');
    await capture('paywall-purchasing', 0);
    await capture('week-empty', 1000);
    await app.press('Plan my week', 'Increase Dishes', 'Increase Guitar', 'Increase Guitar');
    await capture('week-goals');
    await app.press('Next', 'Mornings', 'Weekend', 'Add time on Tuesday');
    await capture('week-window');
    await app.press('From: 1 hour later');
    await capture('week-window-error');
    await app.press('To: 1 hour later', 'Save');
    await capture('week-availability');
    await app.press('Next');
    await capture('week-rules');
    await app.press('Generate');
    await capture('week-draft');
  },

  async week(app, capture) {
    await app.open('scenario=planned');
    await app.press('Start', 'Done', 'Tap to continue');
    await app.openTab('Auto-Week');
    await capture('week', 7500);
    await app.beginDrag(app.getControl(/, Wednesday 8 AM$/), { x: 30, y: 60 }, 500);
    await capture('week-drag');
    await app.page.mouse.up();
    await app.press('See why');
    await capture('week-unplaced');
    await app.press('Close', 'Plan options');
    await capture('week-options');
    await app.press('Close', 'Tuesday, Jan 12');
    await capture('week-day');
    await app.press(/^Move /);
    await capture('week-move');
    await app.press('Close', 'Export to calendar');
    await capture('calendar-exported');
    for (const state of ['denied', 'refuses']) {
      await app.open(`scenario=planned&calendar=${state}`);
      await app.openTab('Auto-Week');
      await app.press('Export to calendar');
      await capture(`calendar-${state}`);
    }
  },
};

import type { PreviewApp } from '../previewApp';

type Capture = (name: string, delayMilliseconds?: number) => Promise<void>;

async function scrollDown(app: PreviewApp, distance = 3000) {
  const { width, height } = app.page.viewportSize()!;
  await app.page.mouse.move(width / 2, height / 2);
  await app.page.mouse.wheel(0, distance);
  await app.page.waitForTimeout(200);
}

/** Each tour visits a group of screens and states, and captures each under its own name. */
export const TOURS: Record<string, (app: PreviewApp, capture: Capture) => Promise<void>> = {
  async firstLaunch(app, capture) {
    await app.open();
    await capture('onboarding-1');
    await app.press('Next');
    await capture('onboarding-2', 900);
    await app.press('Next');
    await capture('onboarding-3', 900);
    await app.press('Let’s go');
    await capture('wheel-empty');
    await app.press('Try a starter set');
    await capture('starter-sets');
    await app.press('Close', 'My wheel', 'All setups');
    await capture('setups-empty');
    await app.press('Back');
    await app.openTab('Activities');
    await capture('activities-empty');
    await app.openTab('Stats');
    await capture('stats-empty');
    await app.press('History');
    await capture('history-empty');
    await app.press('Back');
    await app.openTab('Wheel');
    await app.press('Add your first activity', 'Save');
    await capture('editor-error');
    await app.type('Name', 'Read');
    await app.press('Close');
    await capture('editor-discard');
    await app.press('Keep editing', 'Save');
    await capture('wheel-single');
    await app.pullLever();
    await app.press('Start', 'Done');
    await capture('celebration');
  },

  async wheel(app, capture) {
    await app.open('scenario=planned');
    await capture('wheel');
    await app.press('Weekdays');
    await capture('wheel-switcher');
    await app.press('Close', 'Filter');
    await app.getControl('15 min', 'radio').click();
    await capture('wheel-filter');
    await app.press('Show the wheel');
    await capture('wheel-filtered');
    await app.press('Filter');
    await app.getControl('outside', 'checkbox').click();
    await app.press('Show the wheel');
    await capture('wheel-no-match');
    await app.press('Clear filter');
    await app.pullLever();
    await capture('result');
    await app.press('Skip');
    await capture('wheel-skipped');
    await app.press('Not today', 'Wheel settings');
    await capture('wheel-settings');
    await scrollDown(app);
    await capture('wheel-odds');
    for (const scenario of ['limit-reached', 'all-done']) {
      await app.open(`scenario=${scenario}`);
      await capture(`wheel-${scenario}`);
    }
  },

  async focus(app, capture) {
    await app.open('scenario=timer');
    await capture('wheel-timer');
    await app.press('Open timer');
    await capture('focus');
    await app.press('Pause');
    await capture('focus-paused');
    await app.press('Give up');
    await capture('focus-give-up');
    await app.open('scenario=timer-ended');
    await app.press('Open timer');
    await capture('focus-ended');
  },

  async activities(app, capture) {
    await app.open('scenario=sample');
    await app.openTab('Activities');
    await capture('activities');
    await app.beginDrag(app.getControl('Stretch'), { x: -150, y: 0 });
    await app.page.mouse.up();
    await capture('activities-swipe');
    await app.press('Archive');
    await capture('activities-undo');
    await app.type('Search activities', 'juggling');
    await capture('activities-no-match');
    await app.press('Clear search', 'Walk');
    await capture('editor');
    await scrollDown(app);
    await capture('editor-end');
    await app.press('New tag');
    await capture('editor-tag');
    await app.press('Close', 'Choose icon');
    await capture('editor-icons');
    await app.press('Close', 'Close', 'More');
    await capture('activities-menu');
    await app.press('Archived');
    await capture('archived');
    await app.press('Restore Stretch');
    await capture('archived-empty');
    await app.press('Back', 'More', 'Categories and tags');
    await capture('categories');
    await app.press('Body');
    await capture('category-edit');
    await app.press('Close', 'Back', 'More', 'Add several');
    await app.type('Activity names', '- Juggle\n- Read\n- Bake bread');
    await capture('add-several');
  },

  async setups(app, capture) {
    await app.open('scenario=sample');
    await app.press('Weekdays', 'All setups');
    await capture('setups');
    await app.press('Create from current wheel');
    await capture('setup-new');
    await app.press('Close', 'Options for Exam week');
    await capture('setup-menu');
    await app.press('Edit');
    await capture('setup-editor');
  },

  async largeData(app, capture) {
    await app.open('scenario=many-activities');
    await capture('wheel-500');
    await app.openTab('Activities');
    await capture('activities-500');
    await app.open('scenario=long-names');
    await capture('wheel-long-names');
    await app.press('Wheel settings');
    await app.getControl('Required first', 'switch').click();
    await app.press('Back');
    await app.pullLever();
    await capture('result-long-name');
    await app.press('Start');
    await capture('focus-long-name');
    await app.press('Back to the wheel');
    await app.openTab('Activities');
    await capture('activities-long-names');
  },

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

  async stats(app, capture) {
    for (const scenario of ['one-completion', 'year']) {
      await app.open(`scenario=${scenario}`);
      await app.openTab('Stats');
      await capture(`stats-${scenario}`);
    }
    await scrollDown(app, 550);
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

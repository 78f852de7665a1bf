import type { Tours } from './tours';

export const WHEEL_TOURS: Tours = {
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
    await app.scrollDown();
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
};

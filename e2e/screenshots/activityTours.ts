import type { Tours } from './tours';

export const ACTIVITY_TOURS: Tours = {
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
    await app.scrollDown();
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
};

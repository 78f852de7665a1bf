import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

/** A Monday morning. */
const START_TIME = '2027-01-11T09:41:00Z';

/** The app's own log of a failure that a test causes on purpose. */
const SIMULATED_FAILURE = /The sandbox store is in state|The scenario fails|No source accepts/;

/** expo-notifications warns when it is loaded in a browser, where the preview does not use it. */
const LIBRARY_WARNING = /^\[expo-notifications\] .* not yet fully supported on web/;

/** Drives the preview by role and accessible name. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Shifts `Date` alone, so that animations and timers run in real time. */
  async installClock() {
    await this.page.addInitScript(
      (offset) => {
        const readSystemTime = Date.now;
        Date.now = () => readSystemTime() + offset;
      },
      Date.parse(START_TIME) - Date.now(),
    );
  }

  async open(query = '') {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Opens the preview on the stored data, with `fields` replaced. */
  async reopenWith(fields: Record<string, unknown>) {
    const document = { ...(await this.readDocument()), ...fields };
    await this.page.evaluate(
      (text) => localStorage.setItem('whirligig.json', text),
      JSON.stringify(document),
    );
    await this.open();
  }

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async openTab(name: string) {
    await this.getControl(name, 'tab').click();
  }

  async type(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async addActivity(name: string) {
    await this.openTab('Activities');
    await this.press('Add activity');
    await this.type('Name', name);
    await this.press('Save');
    await this.openTab('Wheel');
  }

  /** Resolves the result card. */
  async pullLever(): Promise<Locator> {
    await this.press('Pull lever');
    const card = this.getControl('Result', 'dialog');
    await card.waitFor();
    return card;
  }

  async completeSpin() {
    await this.pullLever();
    await this.press('Start', 'Done');
    // The message appears when the celebration has ended.
    await this.getControl('Undo').waitFor();
  }

  /** Presses on `target`, waits `holdMilliseconds` and moves by the offset. The caller releases the mouse. */
  async beginDrag(target: Locator, offset: { x: number; y: number }, holdMilliseconds = 0) {
    await target.hover();
    const box = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdMilliseconds);
    await this.page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
      steps: 12,
    });
  }

  async scrollDown(distance = 3000) {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  async pickFile(content: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press('Restore from a file');
    await (
      await chooser
    ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  }

  readDocument() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('whirligig.json') ?? 'null'));
  }

  readCalendarEvents() {
    return this.page.evaluate(
      () => JSON.parse(localStorage.getItem('dev-calendar.json') ?? '{"events":[]}').events,
    );
  }
}

/** Fails a test that logs an unexpected warning or error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' || message.type() === 'warning') problems.push(message.text());
    });
    const app = new PreviewApp(page);
    await app.installClock();
    await runTest(app);
    expect(problems.filter((text) => !SIMULATED_FAILURE.test(text) && !LIBRARY_WARNING.test(text))).toEqual(
      [],
    );
  },
});

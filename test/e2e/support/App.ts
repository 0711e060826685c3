import { expect } from '@playwright/test';

/** Works the app as a clinician does, by the names on its controls. */
export class App {
  constructor(readonly page) {}

  button = (name) => this.page.getByRole('button', { name, exact: true });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  /** Screens under the current one stay in the page, hence the filter. */
  id = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** From the client list to the new client's page. */
  async addClient({ firstName = 'Test', lastName = 'Client', birthYear = '1948', facts = [] } = {}) {
    await this.tap('Add client');
    await this.field('First name').fill(firstName);
    await this.field('Last name').fill(lastName);
    await this.field('Birth year').fill(birthYear);
    for (const fact of facts) await this.addRecord('fact', fact);
    await this.tap('Save');
    await expect(this.button('Start session')).toBeVisible();
  }

  async addRecord(kind, [question, answer]) {
    await this.tap(`Add ${kind}`);
    await this.id(`${kind}-question`).last().fill(question);
    await this.id(`${kind}-answer`).last().fill(answer);
  }

  /** From a client's page to a filled-in setup, with the shortest times unless told otherwise. */
  async setUp(tasks, { presentation = 1, delay = 0, noise = 'none' } = {}) {
    await this.tap('Start session');
    for (const { type, level = 1, mode, count = type === 'cardPair' ? 1 : 5 } of tasks) {
      await this.id(`task-${type}`).click();
      await this.id(`level-${type}-${level}`).click();
      if (mode) await this.id(`mode-${type}-${mode}`).click();
      await this.id(`setup-${type}`).getByTestId('item-count').fill(String(count));
    }
    await this.id('presentation-seconds').fill(String(presentation));
    await this.id('delay-seconds').fill(String(delay));
    await this.id(`noise-${noise}`).click();
  }

  /** Looks on every frame, since a phase can be shorter than the gaps between an assertion's retries. */
  phase(name) {
    return this.page.waitForFunction(
      (testId) => document.querySelector(`[data-testid="${testId}"]`),
      `phase-${name}`,
    );
  }

  /** Taps each scoring button in turn, and waits until its Response is stored. */
  async score(...names) {
    const stored = async () => (await this.sql('SELECT id FROM responses')).length;
    for (const name of names) {
      const before = await stored();
      await this.tap(name);
      await expect.poll(stored).toBeGreaterThan(before);
    }
  }

  sql(query) {
    return this.page.evaluate((sql) => globalThis.preview.database.getAllAsync(sql), query);
  }

  /** Sets which of the dev panel's faults are on. */
  fail(...faults) {
    return this.page.evaluate((on) => globalThis.preview.monitor.set({ faults: on }), faults);
  }

  observed() {
    return this.page.evaluate(() => globalThis.preview.monitor.get());
  }
}

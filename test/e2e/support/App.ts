import { expect, type Locator, type Page } from '@playwright/test';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Fault, monitor } from '../../../dev/panel/monitor';
import type { Phase } from '../../../src/runner/phases';

/** What the dev entry puts on the page. */
declare const preview: { database: SQLiteDatabase; monitor: typeof monitor };

export type QuestionAndAnswer = [question: string, answer: string];

interface NewClient {
  firstName?: string;
  lastName?: string;
  birthYear?: string;
  facts?: QuestionAndAnswer[];
}

interface ChosenTask {
  type: string;
  level?: number;
  mode?: string;
  count?: number;
}

interface SessionChoices {
  presentation?: number;
  delay?: number;
  noise?: string;
  volume?: number;
  randomize?: boolean;
}

/** Shorter than any phase, so that stepping a stopped clock cannot pass over one. */
const CLOCK_STEP_MS = 250;
const OPEN_QUESTION = '[data-testid="phase-recall"] [aria-label="Skip"]:not([aria-disabled="true"])';

/** Works the app as a clinician does, by the names on its controls. */
export class App {
  private isClockStopped = false;

  constructor(readonly page: Page) {}

  button = (name: string | RegExp): Locator => this.page.getByRole('button', { name, exact: true });
  field = (name: string): Locator => this.page.getByRole('textbox', { name, exact: true });
  checkbox = (name: string): Locator => this.page.getByRole('checkbox', { name, exact: true });
  radio = (name: string): Locator => this.page.getByRole('radio', { name, exact: true });
  alerts = (): Locator => this.page.getByRole('alert');
  /** Screens under the current one stay in the page, hence the filter. */
  id = (testId: string | RegExp): Locator => this.page.getByTestId(testId).filter({ visible: true });
  text = (text: string | RegExp): Locator => this.page.getByText(text).filter({ visible: true });

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) await this.field(name).fill(text);
  }

  /** From the client list to the new client's page. */
  async addClient({
    firstName = 'Test',
    lastName = 'Client',
    birthYear = '1948',
    facts = [],
  }: NewClient = {}): Promise<void> {
    await this.tap('Add client');
    await this.fill({ 'First name': firstName, 'Last name': lastName, 'Birth year': birthYear });
    for (const fact of facts) await this.addRecord('fact', fact);
    await this.tap('Save');
    await expect(this.button('Start session')).toBeVisible();
  }

  async addRecord(kind: 'fact' | 'event', [question, answer]: QuestionAndAnswer): Promise<void> {
    await this.tap(`Add ${kind}`);
    await this.id(`${kind}-question`).last().fill(question);
    await this.id(`${kind}-answer`).last().fill(answer);
  }

  /** From a client's page to a filled-in setup, with the shortest times unless told otherwise. */
  async setUp(
    tasks: ChosenTask[],
    { presentation = 1, delay = 0, noise, volume, randomize }: SessionChoices = {},
  ): Promise<void> {
    await this.tap('Start session');
    for (const { type, level, mode, count = type === 'cardPair' ? 1 : 5 } of tasks) {
      await this.id(`task-${type}`).click();
      if (level) await this.id(`level-${type}-${level}`).click();
      if (mode) await this.id(`mode-${type}-${mode}`).click();
      await this.id(`setup-${type}`).getByTestId('item-count').fill(String(count));
    }
    await this.id('presentation-seconds').fill(String(presentation));
    await this.id('delay-seconds').fill(String(delay));
    if (randomize !== undefined) await this.id('randomize').setChecked(randomize);
    if (noise) await this.id(`noise-${noise}`).click();
    if (volume) await this.field('Noise volume').fill(String(volume));
  }

  /** From the client list to the first instruction screen of a new client's session. */
  async startSession(tasks: ChosenTask[], choices?: SessionChoices): Promise<void> {
    await this.addClient();
    await this.setUp(tasks, choices);
    await this.tap('Start');
    await expect(this.button('Begin')).toBeVisible();
  }

  /** From here on the runner's time passes only while a test waits for it, however slow the machine. */
  async stopClock(): Promise<void> {
    // The clock can only be stopped at a time that is still ahead when the request arrives.
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
    this.isClockStopped = true;
  }

  async beginOnStoppedClock(): Promise<void> {
    await expect(this.button('Begin')).toBeVisible();
    await this.stopClock();
    await this.tap('Begin');
  }

  /** The screens outside the runner need it running. */
  async restartClock(): Promise<void> {
    await this.page.clock.resume();
    this.isClockStopped = false;
  }

  wait = (ms: number): Promise<void> => this.page.clock.runFor(ms);

  async phase(name: Phase): Promise<void> {
    await this.until(`[data-testid="phase-${name}"]`);
  }

  /** Waits for a question that takes taps. */
  async question(): Promise<void> {
    await this.until(OPEN_QUESTION);
  }

  /** Taps each button of the scoring bar in turn, and waits until the runner has stored it and moved on. */
  async score(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.question();
      // Watching starts before the tap, since the next question may take taps again before we could look.
      const watch = await this.page.evaluateHandle(
        (selector) => ({
          movedOn: new Promise<void>((resolve) =>
            new MutationObserver((_, observer) => {
              if (document.querySelector(selector)) return;
              observer.disconnect();
              resolve();
            }).observe(document.body, { subtree: true, childList: true, attributes: true }),
          ),
        }),
        OPEN_QUESTION,
      );
      await this.tap(name);
      await watch.evaluate(({ movedOn }) => movedOn);
    }
  }

  /** A headless page is never hidden, so this tells it what the browser would. */
  setVisibility(state: DocumentVisibilityState): Promise<void> {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  sql<Row = Record<string, unknown>>(query: string): Promise<Row[]> {
    return this.page.evaluate((sql) => preview.database.getAllAsync<Row>(sql), query);
  }

  /** One column of a table, oldest row first. */
  async column<Value = string>(name: string, table: string): Promise<Value[]> {
    const rows = await this.sql<{ value: Value }>(`SELECT ${name} AS value FROM ${table} ORDER BY rowid`);
    return rows.map(({ value }) => value);
  }

  /** Sets which of the dev panel's faults are on. */
  fail(...faults: Fault[]): Promise<void> {
    return this.page.evaluate((on) => preview.monitor.set({ faults: on }), faults);
  }

  /** Turns the faults on as soon as the next launch has opened its database. */
  async failAtLaunch(...faults: Fault[]): Promise<void> {
    await this.page.addInitScript((on) => {
      Object.defineProperty(globalThis, 'preview', {
        configurable: true,
        set(value: typeof preview) {
          value.monitor.set({ faults: on });
          Object.defineProperty(globalThis, 'preview', { value, writable: true });
        },
      });
    }, faults);
  }

  observed(): Promise<ReturnType<typeof monitor.get>> {
    return this.page.evaluate(() => preview.monitor.get());
  }

  /** Lets time pass until the page holds a match for a CSS selector. */
  async until(selector: string): Promise<void> {
    if (!this.isClockStopped) {
      // Looks on every frame, since a phase can be shorter than the gaps between an assertion's retries.
      await this.page.waitForFunction((wanted) => document.querySelector(wanted), selector);
      return;
    }
    const lookOrStep = async (): Promise<boolean> => {
      const isThere = (await this.page.locator(selector).count()) > 0;
      if (!isThere) await this.wait(CLOCK_STEP_MS);
      return isThere;
    };
    await expect.poll(lookOrStep, { message: selector, intervals: [0], timeout: 45_000 }).toBe(true);
    await this.layOut();
  }

  /** A view learns its size from a timer that is set in the next real frame, and a stopped clock holds it back. */
  async layOut(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise<void>((resolve) =>
          new ResizeObserver((_, observer) => {
            observer.disconnect();
            resolve();
          }).observe(document.body),
        ),
    );
    await this.wait(1);
  }
}

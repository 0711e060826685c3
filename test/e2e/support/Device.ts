import type { BrowserContext, BrowserType } from '@playwright/test';

import { App } from './App';
import { launchOptions } from './browser';

/** A Chromium of its own, whose profile outlives its process. */
export class Device {
  private running: { context: BrowserContext; processId: number } | null = null;

  constructor(
    private readonly chromium: BrowserType,
    private readonly profile: string,
  ) {}

  async launch(): Promise<App> {
    const context = await this.chromium.launchPersistentContext(this.profile, launchOptions);
    const devTools = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
    this.running = { context, processId: processInfo.find(({ type }) => type === 'browser')!.id };
    const page = context.pages()[0]!;
    await page.goto('/');
    return new App(page);
  }

  async kill(): Promise<void> {
    if (!this.running) return;
    const { context, processId } = this.running;
    this.running = null;
    const closed = context.waitForEvent('close');
    // Playwright gives the browser a process group of its own, so this takes the page and its storage along.
    process.kill(-processId, 'SIGKILL');
    await closed;
  }
}

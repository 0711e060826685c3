import { test as base, expect } from '@playwright/test';

import { App } from './App';

/** Each test gets a fresh install, and fails on any uncaught error. */
export const test = base.extend<{ app: App }>({
  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    // With no voice the preview uses its stand-in, which takes the same time on every machine.
    await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
    await page.goto('/');
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };

import { test as base, expect } from '@playwright/test';

import { App } from './App';

/** Each test gets a fresh install, and fails on any uncaught error. */
export const test = base.extend({
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto('/');
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };

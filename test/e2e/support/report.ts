import { expect, type Locator } from '@playwright/test';

import type { App } from './App';

/** Checks the figure tiles of one task on the report screen, by their labels. */
export async function expectFigures(task: Locator, figures: Record<string, string | number>): Promise<void> {
  for (const [label, value] of Object.entries(figures)) {
    await expect(task.getByText(label, { exact: true }).locator('..')).toHaveText(`${value}${label}`);
  }
}

/** From a filled-in setup to the report of a session that was ended after these scores. */
export async function runToReport(app: App, ...scores: string[]): Promise<void> {
  await app.tap('Start', 'Begin');
  await app.score(...scores);
  await app.tap('End', 'End session');
  await expect(app.button('Done')).toBeVisible();
}

/** The document that the preview shows in place of the system's print dialog or share sheet. */
export const sheetDocument = (app: App): Locator => app.page.frameLocator('[title="Report"]').locator('body');

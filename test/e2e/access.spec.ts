import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/test';
import { tourItems, tourScreens } from './support/tour';

const audit = (page) => async (screen) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      screen,
    )
    .toEqual([]);
};

test('axe finds nothing serious on any screen', async ({ app, page }) => {
  await tourScreens(app, audit(page));
});

test('axe finds nothing serious in any phase', async ({ app, page }) => {
  await page.clock.install();
  await tourItems(app, audit(page));
});

test('a screen reader hears of each phase, and finds nothing of the item in Delay', async ({ app, page }) => {
  await page.clock.install();
  await app.addClient();
  await app.setUp([{ type: 'object' }], { presentation: 30, delay: 300 });
  await app.tap('Start', 'Begin');
  const announcer = page.locator('[aria-live="polite"]');

  await expect(announcer).toHaveText('Remember this');
  await expect(page.getByRole('img', { name: /./ })).toHaveCount(2);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await page.clock.fastForward(30_000);
  await expect(announcer).toHaveText('Wait');
  await expect(page.getByRole('img').or(page.getByRole('checkbox'))).toHaveCount(0);
  await page.clock.fastForward(300_000);
  await expect(announcer).toHaveText('Answer now');
  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test('the runner can be worked from a keyboard', async ({ app, page }) => {
  async function press(control, key = 'Enter') {
    await expect(control).toBeEnabled();
    for (
      let tabs = 0;
      tabs < 40 && !(await control.evaluate((node) => node === document.activeElement));
      tabs++
    )
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }

  await app.addClient();
  await app.setUp([{ type: 'sentences' }]);
  await press(app.button('Start'));
  await press(app.button('Begin'));
  await press(app.button('Peek'));
  const answer = (await app.id('answer-key').innerText()).replace('Answer: ', '');
  await press(page.getByRole('checkbox', { name: answer, exact: true }));
  await press(app.button('Score selection'), 'Space');
  for (const name of ['Pause', 'Resume', 'End', 'End session']) await press(app.button(name));
  await expect(app.id('report-sentences')).toContainText('100%');
});

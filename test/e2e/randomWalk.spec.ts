import { seededRandom } from '../../src/utils/random';
import { expect, test } from './support/test';

const TAPS = Number(process.env.TAPS ?? 120);

/** Runs in the page. Scrolls to one of the controls that could be tapped now, and returns where it is. */
function reachControl(lot) {
  const scope = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const controls = [...scope.querySelectorAll('button, [role=radio], [role=checkbox], [role=switch]')].filter(
    (node) =>
      node.checkVisibility() &&
      !node.closest('[aria-hidden="true"], [aria-disabled="true"], [data-testid="dev-panel"]'),
  );
  // Squaring favors the last controls, which lead onward, so that the walk gets past setup.
  const control = controls[Math.floor((1 - lot ** 2) * controls.length)];
  if (!control) return null;
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

const STARTS = {
  'the client list': async () => {},
  settings: (app) => app.tap('Menu', 'Settings'),
  'a session': async (app) => {
    await app.id('client-card').first().click();
    await app.setUp([{ type: 'cardPair' }, { type: 'personal', level: 5 }, { type: 'words', mode: 'both' }], {
      noise: 'tv',
    });
    await app.tap('Start', 'Begin');
  },
};

for (const [seed, [place, goThere]] of Object.entries(STARTS).entries()) {
  test(`random taps from ${place} raise no error and meet no dead end`, async ({ app, page }) => {
    test.setTimeout(60_000 + TAPS * 1000);
    await expect(app.button('Add client')).toBeVisible();
    await page.clock.install();
    await page.goto('/?demo');
    await goThere(app);
    const random = seededRandom(seed);
    for (let tap = 0; tap < TAPS; tap++) {
      const { x, y } = await (await page.waitForFunction(reachControl, random())).jsonValue();
      await page.mouse.click(x, y, { clickCount: random() < 0.15 ? 2 : 1 });
      await page.clock.fastForward(1500);
      await expect(app.text('Something went wrong')).toHaveCount(0);
    }
  });
}

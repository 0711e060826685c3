import { expect, test } from './support/test';

test('the charts leave a gap for a session without the task, and page back through the history', async ({
  app,
  page,
}) => {
  await expect(app.button('Add client')).toBeVisible();
  await page.goto('/?demo');
  await app.id('client-card').filter({ hasText: 'Margaret' }).click();
  const points = (type) => app.id(`chart-${type}`).getByTestId('chart-point');
  await expect(points('object')).toHaveCount(12);

  await app.setUp([{ type: 'words', level: 4 }]);
  await app.tap('Start', 'Begin');
  await app.score('Incorrect');
  await app.tap('End', 'End session', 'Done');
  await expect(app.text('Sessions 4–15 of 15')).toBeVisible();
  await expect(points('object')).toHaveCount(11);
  await expect(points('words')).toHaveText(['4']);

  await app.tap('Earlier sessions');
  await expect(points('object')).toHaveText(['1', '1', '1']);
  await expect(app.button('Earlier sessions')).toBeDisabled();
});

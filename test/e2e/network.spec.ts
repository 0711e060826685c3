import { App } from './support/App';
import { sheetDocument } from './support/report';
import { expect, test } from './support/test';

test('a whole session and its report ask only for the app’s own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL!, '')}`),
  );
  page.on('websocket', (socket) => requests.push(socket.url()));
  await page.goto('/');

  const app = new App(page);
  await app.startSession([{ type: 'scene' }, { type: 'words', mode: 'both' }], { noise: 'cafe' });
  await app.stopClock();
  for (const score of ['Correct', 'Incorrect']) {
    await app.tap('Begin');
    await app.score(...Array<string>(5).fill(score));
  }
  await app.restartClock();
  await app.tap('View report', 'Print');
  await expect(sheetDocument(app)).toContainText('50%');
  await app.tap('Close', 'Done');
  await expect(app.id('chart-scene')).toBeVisible();

  expect(requests).toContainEqual(expect.stringMatching(/cafe.*\.wav$/));
  expect(
    requests.filter((request) => !/^GET \/((_expo|assets)\/[^?]+|favicon\.ico)?$/.test(request)),
  ).toEqual([]);
});

import { expect, test } from './support/test';

test('search forgives case, accents, one typo and swapped letters', async ({ app }) => {
  for (const [firstName, lastName] of [
    ['Mary', 'Okafor'],
    ['Zoë', 'Lindqvist'],
    ['Luis', 'Herrera'],
  ]) {
    await app.addClient({ firstName, lastName });
    await app.tap('Back');
  }
  const searches = {
    'Mary Okafor': ['MARY', 'okafer', 'mray', 'oakfor'],
    'Zoë Lindqvist': ['zoe', 'lindquist', 'zeo', ' lind  zoë '],
    'Luis Herrera': ['luís', 'herera', 'lius', 'lius hererra'],
  };
  for (const [name, queries] of Object.entries(searches)) {
    for (const query of queries) {
      await app.field('Search clients').fill(query);
      await expect(app.id('client-card'), query).toHaveText([new RegExp(name)]);
      await app.field('Search clients').clear();
      await expect(app.id('client-card')).toHaveCount(3);
    }
  }
  await app.field('Search clients').fill('Whitcomb');
  await expect(app.text('No client has that name.')).toBeVisible();
});

test('an event is recent through day 14, and an older one is asked only if included', async ({ app }) => {
  await app.page.clock.setSystemTime('2026-06-20T12:00');
  await app.addClient();
  await app.tap('Edit');
  for (const day of ['Jun 5', 'Jun 6', 'yesterday']) {
    await app.addRecord('event', [`Who came, ${day}?`, 'Daniel']);
    await app.id('event-date').last().fill(day);
  }
  await expect(app.text('not recent')).toHaveCount(1);
  await app.tap('Save', 'Start session');
  await expect(app.id('task-recent')).toBeDisabled();
  await expect(app.text('Needs at least 3 events from the last 14 days')).toBeVisible();
  await app.page.getByRole('switch', { name: 'Include older events' }).click();
  await app.id('task-recent').click();
  await expect(app.text('There are 3 to ask')).toBeVisible();

  await app.tap('Back', 'Edit');
  await app.addRecord('event', ['Who came, today?', 'Ruth']);
  await app.tap('Save');
  await app.setUp([{ type: 'recent', level: 5 }]);
  await app.tap('Start', 'Begin');
  await app.score('Correct', 'Correct', 'Correct', 'Correct');
  expect(new Set(await app.column('question', 'responses'))).toEqual(
    new Set(['Who came, Jun 6?', 'Who came, yesterday?', 'Who came, today?']),
  );
});

test('a second tab says why it cannot open the records, and opens them once the first is closed', async ({
  app,
  context,
}) => {
  await app.addClient();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Close any other window of Recallwell')).toBeVisible();

  await app.page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByTestId('client-card')).toContainText('Test Client');
});

import dayjs from 'dayjs';

import type { App } from './support/App';
import { enterMailAccount } from './support/mailAccount';
import { expect, test } from './support/test';

type Refusal = [field: string, typed: string, message: string];

/** Types each value, and expects it to stay in its field with the message beside it. */
async function expectRefused(app: App, submit: string | null, refusals: Refusal[]): Promise<void> {
  for (const [name, typed] of refusals) await app.field(name).fill(typed);
  if (submit) await app.tap(submit);
  for (const [name, typed, message] of refusals) {
    await expect(app.field(name).locator('../..').getByRole('alert')).toContainText(message);
    await expect(app.field(name)).toHaveValue(typed);
  }
}

test('setup refuses bad numbers, and reads untidy ones', async ({ app }) => {
  await app.addClient();
  await app.tap('Start session');
  await expect(app.button('Start')).toBeDisabled();
  await app.id('task-words').click();
  await expectRefused(app, 'Start', [
    ['Items', '31', 'from 5 to 30'],
    ['Presentation time', '0', 'from 1 to 30'],
    ['Delay', 'abc', 'from 0 to 300'],
    ['Noise volume', '-1', 'from 0 to 1'],
  ]);
  await expectRefused(app, 'Start', [
    ['Items', '7.5', 'whole number'],
    ['Presentation time', '2.2', 'steps of 0.5'],
    ['Delay', '', 'from 0 to 300'],
  ]);

  await app.fill({ Items: ' ７ ', 'Presentation time': '2,5', Delay: '10 s', 'Noise volume': '40%' });
  await app.button('Start').dblclick();
  await expect(app.button('Begin')).toBeVisible();
  expect((await app.column('settings', 'sessions')).map((json) => JSON.parse(json))).toMatchObject([
    { presentationMs: 2500, delayMs: 10_000, noiseVolume: 0.4, tasks: [{ itemCount: 7 }] },
  ]);
});

test('the client form refuses bad input, and tidies the rest', async ({ app }) => {
  await app.tap('Add client', 'Add event', 'Add wrong choices');
  await expectRefused(app, 'Save', [
    ['First name', '   ', 'Enter a first name.'],
    ['Last name', 'x'.repeat(51), 'at most 50 characters. This has 51.'],
    ['Birth year', '48', 'four digits'],
    ['Diagnosis notes', 'x'.repeat(5001), 'at most 5000'],
    ['Date', 'Feb 30, 2020', 'Enter a date such as'],
    ['Question', '', 'Enter a question.'],
    ['Answer', 'x'.repeat(201), 'at most 200'],
  ]);
  await expectRefused(app, 'Save', [
    ['Birth year', String(dayjs().year() + 2), 'in the future'],
    ['Date', dayjs().add(2, 'day').format('YYYY-MM-DD'), 'in the future'],
  ]);
  await expectRefused(app, 'Save', [['Date', '1/2/2020', 'Jan 2, 2020 or Feb 1, 2020']]);
  await app.fill({ Date: '3rd of march 2020', Question: ' Who  came? ', Answer: 'Zoë' });
  await expectRefused(app, 'Save', [['Wrong choice 2', 'ZOE', 'same as the answer']]);

  await app.fill({
    'First name': '  Mary   Ann ',
    'Last name': '',
    'Birth year': ' 1948 ',
    'Diagnosis notes': '',
    'Wrong choice 2': ' Ruth',
  });
  await app.button('Save').dblclick();
  await expect(app.button('Start session')).toBeVisible();
  expect(await app.sql('SELECT * FROM clients')).toMatchObject([{ firstName: 'Mary Ann', birthYear: 1948 }]);
  expect(await app.sql('SELECT * FROM events')).toMatchObject([
    { eventDate: '2020-03-03', question: 'Who came?', choices: '["Ruth"]' },
  ]);
});

test('Settings stores no refused value, and its defaults reach setup after a restart', async ({ app }) => {
  const stored = (): Promise<unknown> => app.sql('SELECT * FROM settings');
  await app.tap('Menu', 'Settings');
  await app.field('Presentation time').fill('4');
  await expectRefused(app, null, [
    ['Presentation time', '45', 'from 1 to 30'],
    ['Text size', '3', 'from 1 to 2'],
    ['Voice speed', 'fast', 'from 0.5 to 1.5'],
    ['Clinician name', 'x'.repeat(51), 'at most 50'],
  ]);
  await app.radio('Cafe').click();
  await app.field('Delay').fill(' 7,5 ');
  await expect
    .poll(stored)
    .toMatchObject([
      { defaultPresentationMs: 5000, textScale: 1, speechRate: 0.9, clinicianName: '', defaultDelayMs: 7500 },
    ]);

  await app.tap('Menu', 'Clients');
  await app.addClient();
  await app.page.reload();
  await app.tap(/^Test Client/, 'Start session');
  await expect(app.field('Delay')).toHaveValue('7.5');
  await expect(app.radio('Cafe')).toBeChecked();
});

test('the mail form refuses bad input, and tidies the rest', async ({ app }) => {
  await enterMailAccount(app);
  await expectRefused(app, 'Save', [
    ['Server', 'smtps://smtp.example.com:465', 'name alone'],
    ['Port', '70000', 'from 1 to 65535'],
    ['From address', 'a@example.com, b@example.com', 'Enter one address'],
  ]);
  await app.fill({ Server: ' SMTP.Example.com ', Port: ' 465', 'From address': ' Ann@Example.com ' });
  await app.tap('Send a test');
  await expect(app.text('accepted the message for ann@example.com')).toBeVisible();
});

test('leaving a form asks first only when it has unsaved edits', async ({ app }) => {
  await app.addClient();
  await app.tap('Edit', 'Back', 'Edit');
  await app.field('First name').fill('Changed');
  await app.tap('Back');
  await expect(app.text('Leave without saving?')).toBeVisible();
  await app.tap('Keep editing');
  await expect(app.field('First name')).toHaveValue('Changed');
  await app.tap('Back', 'Discard', 'Edit');
  await expect(app.field('First name')).toHaveValue('Test');

  await app.tap('Back', 'Back');
  await enterMailAccount(app);
  await app.tap('Back', 'Discard');
  await expect(app.button(/^Mail account, Not set up/)).toBeVisible();
});

import { expect, it } from '@jest/globals';

import { atQuestion, inSession, settle } from '../../support/Tablet';

it('reopens the question with its time, selection, cue and repeats', async () => {
  const tablet = await atQuestion('words');
  expect(tablet.state.canUndo).toBe(false);
  for (const help of ['cue', 'repeat']) {
    await tablet.runner[help]();
    await tablet.toQuestion();
  }
  tablet.runner.select(tablet.step.question.choices[0]);
  const { draft, help, position } = tablet.state;
  await tablet.score('incorrect');
  await tablet.runner.undo();
  expect(tablet.state).toMatchObject({ phase: 'recall', draft, help, position });
  expect(await tablet.responses()).toEqual([]);
  await tablet.score('correct');
  expect(await tablet.responses()).toMatchObject([
    { result: 'correct', cue: 'hint', repeats: 1, responseMs: 1200, interrupted: false },
  ]);
});

it('goes on from the time that an untapped question had taken', async () => {
  const tablet = await atQuestion('words');
  tablet.clock.advance(1600);
  await tablet.score('incorrect');
  tablet.clock.advance(4000);
  await tablet.runner.undo();
  tablet.clock.advance(1000);
  await tablet.score('correct');
  expect(await tablet.responses()).toMatchObject([{ responseMs: 3000 }]);
});

it('takes back one score on a double tap', async () => {
  const tablet = await inSession('words');
  await tablet.score('correct', 'incorrect');
  await Promise.all([tablet.runner.undo(), tablet.runner.undo()]);
  expect(await tablet.responses()).toMatchObject([{ result: 'correct' }]);
});

it.each([
  ['ready mark', false, () => {}],
  ['Present', true, (tablet) => tablet.waitFor('present')],
  ['Delay', true, (tablet) => tablet.waitFor('delay')],
  ['Recall', true, (tablet) => tablet.toQuestion()],
  ['ready mark of a repeat', true, (tablet) => tablet.toQuestion().then(() => tablet.runner.repeat())],
])('from the next item’s %s leaves that item interrupted: %s', async (_, interrupted, goThere) => {
  const tablet = await inSession('words');
  await tablet.score('incorrect');
  await goThere(tablet);
  await tablet.runner.undo();
  await tablet.score('correct', 'correct', 'correct');
  expect((await tablet.responses()).map((response) => response.interrupted)).toEqual([
    false,
    interrupted,
    false,
  ]);
});

it('does not let the next item show while it is being stored', async () => {
  const tablet = await inSession('words');
  await tablet.score('incorrect');
  tablet.disk.hold();
  void tablet.runner.undo();
  await settle();
  tablet.clock.advance(2000);
  expect(tablet.state.phase).toBe('ready');
});

it('reaches back from the next task’s instructions', async () => {
  const tablet = await inSession(['words', 'object']);
  await tablet.score(...Array(5).fill('correct'));
  await tablet.runner.undo();
  expect([tablet.state.phase, tablet.step.itemRef]).toEqual(['recall', 'words-1-05']);
});

it('reopens a session after its last item, even when the app was away meanwhile', async () => {
  const tablet = await inSession('words');
  await tablet.score(...Array(5).fill('correct'));
  await tablet.runner.pause('background');
  expect((await tablet.session()).status).toBe('completed');
  await tablet.runner.undo();
  expect(await tablet.session()).toMatchObject({ status: 'inProgress', endedAt: null });
  await tablet.score('incorrect');
  expect((await tablet.session()).status).toBe('completed');
  expect(await tablet.reported()).toMatchObject([{ Accuracy: '80%' }]);
});

import { expect, it } from '@jest/globals';

import { FRAME_MS } from '../../support/FakeClock';
import { atQuestion, inSession } from '../../support/Tablet';

const frames = (ms) => Math.round(ms / FRAME_MS);

it('waits at the instructions until Begin', async () => {
  const tablet = await inSession('object');
  tablet.clock.advance(600_000);
  await tablet.runner.score('correct');
  expect(tablet.state).toMatchObject({ stage: 'instructions', phase: null });
  expect(await tablet.responses()).toEqual([]);
});

it.each([
  [{}, {}, 5000, 3000],
  [{}, { presentationMs: 3000, delayMs: 10_000 }, 3000, 10_000],
  [{}, { presentationMs: 1500, delayMs: 300_000 }, 1500, 300_000],
  [{ delayedRecall: true }, { delayMs: 0 }, 5000, 30_000],
  [{ delayedRecall: true }, { delayMs: 45_000 }, 5000, 45_000],
])('lands each phase on its frame with %j %j', async (options, settings, presentMs, delayMs) => {
  const tablet = await inSession({ taskType: 'object', ...options }, settings);
  await tablet.runner.begin();
  expect(tablet.state.phase).toBe('ready');
  const lengths = ['present', 'delay', 'recall'].map((phase) => tablet.waitFor(phase));
  expect(lengths.map(frames)).toEqual([500, presentMs, delayMs].map(frames));
});

it('never shows a delay of zero', async () => {
  const tablet = await inSession('object', { delayMs: 0 });
  const phases = new Set();
  tablet.runner.subscribe(() => phases.add(tablet.state.phase));
  await tablet.toQuestion();
  expect([...phases]).toEqual(['ready', 'present', 'recall']);
});

it.each([
  ['blank', [null, null, null]],
  ['countdown', [3, 2, 1]],
])('shows the seconds of a %s delay as %j', async (delayStyle, shown) => {
  const tablet = await inSession('object', { delayStyle });
  await tablet.runner.begin();
  tablet.waitFor('delay');
  for (const seconds of shown) {
    expect(tablet.state).toMatchObject({ phase: 'delay', secondsLeft: seconds });
    tablet.clock.advance(1001);
  }
});

it('counts a response limit down, and does not score when it runs out', async () => {
  expect((await atQuestion('object')).state.secondsLeft).toBeNull();
  const tablet = await atQuestion('object', { responseLimitMs: 10_000 });
  expect(tablet.state.secondsLeft).toBe(10);
  tablet.clock.advance(60_000);
  expect(tablet.state).toMatchObject({ phase: 'recall', armed: true, secondsLeft: 0 });
  expect(await tablet.responses()).toEqual([]);
});

it('presents an item once, and stores a Response for each of its questions', async () => {
  const tablet = await inSession({ taskType: 'scene', level: 4 });
  await tablet.score('correct');
  expect(tablet.state.phase).toBe('recall');
  expect(tablet.step).toMatchObject({ item: 0, questionIndex: 1, questionCount: 3 });
  await tablet.score('incorrect', 'skipped');
  expect(tablet.state.phase).toBe('ready');
  expect((await tablet.responses()).map(({ itemRef }) => itemRef)).toEqual(Array(3).fill('scene-4-01'));
});

it('follows right and wrong with the same transition', async () => {
  const [right, wrong] = [await inSession('object'), await inSession('object')];
  await right.score('correct');
  await wrong.score('incorrect');
  expect(right.state).toEqual(wrong.state);
});

it('practices on an item outside the run, stores nothing and returns to the instructions', async () => {
  const tablet = await inSession('object');
  await tablet.runner.beginPractice();
  await tablet.toQuestion();
  expect(tablet.state.practicing).toBe(true);
  expect((await tablet.runs())[0].itemRefs).not.toContain(tablet.step.itemRef);
  await tablet.runner.cue();
  await tablet.score('correct');
  expect(tablet.state).toMatchObject({ stage: 'instructions', practicing: false, canUndo: false });
  await tablet.score('incorrect');
  expect(await tablet.responses()).toMatchObject([{ result: 'incorrect', cue: null }]);
});

it('opens each task on its instructions with its own delay, and completes after the last', async () => {
  const tablet = await inSession([{ taskType: 'object', delayedRecall: true }, 'words']);
  await tablet.score(...Array(5).fill('correct'));
  expect(tablet.state.stage).toBe('instructions');
  await tablet.score(...Array(5).fill('correct'));
  expect(tablet.state).toMatchObject({ stage: 'finished', canUndo: true });
  expect(await tablet.session()).toMatchObject({ status: 'completed', endedAt: tablet.clock.date() });
  expect((await tablet.runs()).map(({ responses }) => responses[0].delayMs)).toEqual([30_000, 3000]);
});

it('completes on End, counts nothing that was left and leaves no timer', async () => {
  const tablet = await inSession('object');
  await tablet.score('correct', 'incorrect');
  await tablet.runner.end();
  await tablet.runner.undo();
  await tablet.runner.close();
  expect([tablet.state.stage, tablet.clock.pending]).toEqual(['ended', 0]);
  expect((await tablet.session()).status).toBe('completed');
  expect(await tablet.reported()).toMatchObject([{ Correct: '1', Incorrect: '1', Skipped: '0' }]);
});

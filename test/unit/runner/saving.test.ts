import { expect, it } from '@jest/globals';
import { pick } from 'es-toolkit';

import { atQuestion, inSession, settle } from '../../support/Tablet';

const secondQuestion = (tablet) => tablet.score('correct').then(() => tablet.toQuestion());
const paused = (tablet) => tablet.toQuestion().then(() => tablet.runner.pause());
const onScreen = ({ state }) =>
  pick(state, ['stage', 'phase', 'position', 'help', 'draft', 'showing', 'paused']);

it.each([
  ['begin', undefined, 'object', () => {}],
  ['score', 'correct', 'object', secondQuestion],
  ['cue', undefined, 'object', secondQuestion],
  ['repeat', undefined, 'object', secondQuestion],
  ['undo', undefined, 'object', secondQuestion],
  ['flip', 0, 'cardPair', (tablet) => tablet.toQuestion()],
  ['resume', undefined, 'object', paused],
  ['changeLevel', 2, 'object', paused],
  ['end', undefined, 'object', paused],
])(
  'a failed %s changes nothing and says so, and trying again saves once',
  async (command, argument, task, prepare) => {
    const tablet = await inSession(task);
    const entries = async () => (await tablet.storage.sessions.log(tablet.sessionId)).length;
    const everything = async () => [
      onScreen(tablet),
      await tablet.runs(),
      await tablet.session(),
      await entries(),
    ];
    await prepare(tablet);
    const before = await everything();

    tablet.disk.full = true;
    await tablet.runner[command](argument);
    tablet.clock.advance(1000);
    expect(tablet.state.saveFailed).toBe(true);
    expect(await everything()).toEqual(before);

    tablet.disk.full = false;
    await tablet.runner[command](argument);
    expect(tablet.state.saveFailed).toBe(false);
    expect(await entries()).toBe(before.at(-1) + 1);
  },
);

it('pauses even when the pause cannot be stored', async () => {
  const tablet = await atQuestion('paragraph');
  tablet.disk.full = true;
  await tablet.runner.pause();
  expect(tablet.state).toMatchObject({ paused: true, saveFailed: true });
  expect(tablet.clock.pending).toBe(0);
});

it('stays on the question until its score is committed, and drops impatient taps', async () => {
  const tablet = await atQuestion({ taskType: 'scene', level: 4 });
  const release = tablet.disk.hold();
  void tablet.runner.score('correct');
  await settle();
  tablet.clock.advance(5000);
  const impatient = tablet.runner.score('incorrect');
  expect(tablet.step.questionIndex).toBe(0);
  release();
  await impatient;
  expect(tablet.step.questionIndex).toBe(1);
  expect(await tablet.responses()).toMatchObject([{ result: 'correct', responseMs: 400 }]);
});

it('leaves the paused session as it was when a new one cannot be stored', async () => {
  const tablet = await atQuestion('object');
  await tablet.runner.pause();
  tablet.disk.full = true;
  await expect(tablet.start('words')).rejects.toThrow('disk is full');
  expect(await tablet.storage.sessions.unfinished()).toMatchObject([
    { id: tablet.sessionId, status: 'paused' },
  ]);
});

import { expect, it } from '@jest/globals';

import { play } from '../../support/simulatedClient';
import { atQuestion, inSession } from '../../support/Tablet';

async function changeLevel({ runner, clock }, ...levels) {
  await runner.pause();
  for (const level of levels) await runner.changeLevel(level);
  clock.advance(60_000);
}

it('gives the items left to a new run, ahead of the next task', async () => {
  const tablet = await inSession(['object', 'words']);
  await tablet.score('correct', 'incorrect');
  await tablet.toQuestion();
  await changeLevel(tablet, 2, 3);
  await play(tablet);
  expect(await tablet.reported()).toMatchObject([
    { name: 'Objects', level: 'Level 1', Correct: '1', Incorrect: '1' },
    { name: 'Objects', level: 'Level 3', 'Without help': '3', 'List items recalled': '12 of 12' },
    { name: 'Words', level: 'Level 1', Correct: '5' },
  ]);
});

it('survives a force-quit', async () => {
  const tablet = await atQuestion('object');
  await changeLevel(tablet, 5);
  await tablet.forceQuit();
  expect(tablet.step.question.answer).toHaveLength(6);
});

it('happens only on the pause screen, and never to spaced retrieval', async () => {
  const running = await atQuestion('object');
  await running.runner.changeLevel(2);
  expect(await running.runs()).toHaveLength(1);
  const spaced = await atQuestion({ taskType: 'personal', spacedFactId: 'margaret-fact-1' });
  await changeLevel(spaced, 2);
  expect(await spaced.runs()).toHaveLength(1);
});

it.each([false, true])('goes on with the facts that were left, with randomize %s', async (randomize) => {
  const tablet = await inSession('personal', { randomize });
  const [{ itemRefs }] = await tablet.runs();
  await tablet.score('correct');
  await changeLevel(tablet, 4);
  expect((await play(tablet))[0].answerFormat).toBe('open');
  expect((await tablet.responses()).map(({ itemRef }) => itemRef)).toEqual(itemRefs);
});

it.each([
  ['object', [2, 1], true],
  ['object', [2, 3, 2], false],
  ['personal', [5], true],
])('of %s to %j mid-item counts as a second look: %s', async (task, levels, interrupted) => {
  const tablet = await atQuestion(task);
  await changeLevel(tablet, ...levels);
  await tablet.score('correct', 'correct');
  expect(await tablet.responses()).toMatchObject([{ interrupted }, { interrupted: false }]);
});

import { describe, expect, it } from '@jest/globals';

import { offeredChoices } from '../../../src/runner/answers';
import { atQuestion, inSession } from '../../support/Tablet';

const wrongChoices = ({ question }) => question.choices.filter((choice) => !question.answer.includes(choice));

async function tapAndScore({ runner }, choices) {
  choices.forEach((choice) => runner.select(choice));
  await runner.scoreSelection();
}

async function cue(tablet) {
  await tablet.runner.cue();
  await tablet.toQuestion();
  return tablet.state.help.cue;
}

describe('a tapped choice', () => {
  it('only selects, and can be changed', async () => {
    const tablet = await atQuestion('sentences');
    tablet.runner.select(wrongChoices(tablet.step)[0]);
    expect(await tablet.responses()).toEqual([]);
    await tapAndScore(tablet, tablet.step.question.answer);
    expect(await tablet.responses()).toMatchObject([
      { result: 'correct', answerFormat: 'choices', recalled: null },
    ]);
  });

  it('cannot be scored against the key until the selection is complete', async () => {
    const tablet = await atQuestion('words');
    const [first, second] = tablet.step.question.answer;
    await tapAndScore(tablet, [second, first, second]);
    expect(tablet.state.draft.selection).toEqual([first]);
    expect(await tablet.responses()).toEqual([]);
  });

  it('stays selected through a double tap, and is deselected by a later one', async () => {
    const tablet = await atQuestion('sentences');
    const [choice] = tablet.step.question.choices;
    const selectionAfter = (ms) => {
      tablet.clock.advance(ms);
      tablet.runner.select(choice);
      return tablet.state.draft.selection;
    };
    expect([0, 399, 1].map(selectionAfter)).toEqual([[choice], [choice], []]);
  });

  it('gives way to the clinician’s score', async () => {
    const tablet = await atQuestion('sentences');
    tablet.runner.select(wrongChoices(tablet.step)[0]);
    await tablet.score('correct');
    expect(await tablet.responses()).toMatchObject([{ result: 'correct' }]);
  });

  it('does not exist in an open question', async () => {
    const tablet = await atQuestion({ taskType: 'sentences', answerFormat: 'open' });
    await tapAndScore(tablet, tablet.step.question.answer);
    await tablet.score('incorrect');
    expect(await tablet.responses()).toMatchObject([{ result: 'incorrect', answerFormat: 'open' }]);
  });
});

describe('a list', () => {
  it.each([
    ['any', [1, 2, 0], 'correct'],
    ['same', [0, 1, 2], 'correct'],
    ['same', [2, 1, 0], 'incorrect'],
    ['reverse', [2, 1, 0], 'correct'],
    ['reverse', [0, 1, 2], 'incorrect'],
  ])('asked in %s order and tapped as %j is %s', async (order, taps, result) => {
    const tablet = await atQuestion({ taskType: 'words', level: 2, order });
    await tapAndScore(
      tablet,
      taps.map((index) => tablet.step.study.display.items[index]),
    );
    expect(await tablet.responses()).toMatchObject([{ result, recalled: 3 }]);
  });

  it('is incorrect at 3 of 4 tapped, and stores the 3', async () => {
    const tablet = await atQuestion({ taskType: 'object', level: 3 });
    await tapAndScore(tablet, tablet.step.question.answer.with(0, wrongChoices(tablet.step)[0]));
    expect(await tablet.responses()).toMatchObject([{ result: 'incorrect', recalled: 3 }]);
  });

  it('stores the clinician’s ticks, and no count where nobody made one', async () => {
    const tablet = await atQuestion({ taskType: 'object', level: 3, answerFormat: 'open' });
    [0, 1, 2, 1].forEach((index) => tablet.runner.tick(tablet.step.question.answer[index]));
    await tablet.score('incorrect', 'incorrect');
    expect(await tablet.responses()).toMatchObject([{ recalled: 2 }, { recalled: null }]);
  });
});

describe('Cue', () => {
  it('climbs the ladder and stores the highest rung; a shown answer cannot be correct', async () => {
    const tablet = await atQuestion({ taskType: 'sentences', answerFormat: 'open' });
    for (const rung of ['hint', 'letter', 'choices', 'answer', 'answer'])
      expect(await cue(tablet)).toBe(rung);
    await tablet.score('correct');
    await tapAndScore(tablet, tablet.step.question.answer);
    expect(await tablet.responses()).toEqual([]);
    await tablet.score('incorrect', 'correct');
    expect(await tablet.responses()).toMatchObject([{ cue: 'answer' }, { cue: null }]);
  });

  it('deselects the choices that it takes away', async () => {
    const tablet = await atQuestion('words');
    wrongChoices(tablet.step).forEach((choice) => tablet.runner.select(choice));
    while (['hint', 'letter'].includes(await cue(tablet)));
    expect(tablet.state.draft.selection).toHaveLength(1);
    expect(offeredChoices(tablet.step, 'choices')).toContain(tablet.state.draft.selection[0]);
  });
});

it('Repeat stimulus presents again and returns straight to the same question', async () => {
  const tablet = await inSession({ taskType: 'scene', level: 2 });
  await tablet.score('correct');
  for (const repeats of [1, 2]) {
    await tablet.toQuestion();
    await tablet.runner.repeat();
    tablet.waitFor('present');
    expect(tablet.waitFor('recall')).toBeCloseTo(5000);
    expect([tablet.step.questionIndex, tablet.state.help.repeats]).toEqual([1, repeats]);
  }
  await tablet.score('correct');
  expect(await tablet.responses()).toMatchObject([{ repeats: 0 }, { repeats: 2 }]);
});

describe('response time', () => {
  it('runs from the prompt to the score, whatever the wall clock does', async () => {
    const tablet = await atQuestion('sentences');
    tablet.clock.advance(2100);
    tablet.clock.shiftDate(-3_600_000);
    await tablet.score('correct');
    expect(await tablet.responses()).toMatchObject([{ responseMs: 2500 }]);
  });

  it('ends at the client’s last tap', async () => {
    const tablet = await atQuestion('sentences');
    for (const choice of tablet.step.question.choices.slice(0, 2)) {
      tablet.runner.select(choice);
      tablet.clock.advance(1000);
    }
    await tablet.runner.scoreSelection();
    expect(await tablet.responses()).toMatchObject([{ responseMs: 1400 }]);
  });

  it('leaves out pauses and repeats', async () => {
    const tablet = await atQuestion('sentences');
    await tablet.runner.pause();
    tablet.clock.advance(8000);
    await tablet.runner.resume();
    tablet.clock.advance(600);
    await tablet.runner.repeat();
    tablet.waitFor('recall');
    tablet.clock.advance(2000);
    await tablet.score('correct');
    expect(await tablet.responses()).toMatchObject([{ responseMs: 3000 }]);
  });
});

describe('mis-taps', () => {
  it('count a double tap on Begin, Cue, Repeat and a score once each', async () => {
    const tablet = await inSession({ taskType: 'scene', level: 4 });
    for (const command of ['begin', 'cue', 'repeat', 'score']) {
      await Promise.all([tablet.runner[command]('correct'), tablet.runner[command]('correct')]);
      await tablet.toQuestion();
    }
    expect(await tablet.responses()).toMatchObject([{ cue: 'hint', repeats: 1 }]);
  });

  it('cannot reach a new question in its first 400 ms', async () => {
    const tablet = await inSession({ taskType: 'scene', level: 4 });
    await tablet.score('correct');
    tablet.clock.advance(399);
    tablet.runner.select(tablet.step.question.choices[0]);
    await tablet.runner.score('incorrect');
    expect(tablet.state.draft.selection).toEqual([]);
    tablet.clock.advance(2);
    await tablet.runner.score('skipped');
    expect(await tablet.responses()).toMatchObject([{ result: 'correct' }, { result: 'skipped' }]);
  });
});

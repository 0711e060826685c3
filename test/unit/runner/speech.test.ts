import { describe, expect, it } from '@jest/globals';

import { FRAME_MS } from '../../support/FakeClock';
import { play } from '../../support/simulatedClient';
import { atQuestion, inSession, settle } from '../../support/Tablet';

const LIST = { taskType: 'words', level: 3, modality: 'auditory' };

async function presenting(task, settings = {}, manner = 'works') {
  const tablet = await inSession(task, settings);
  tablet.speech.manner = manner;
  await tablet.runner.begin();
  tablet.waitFor('present');
  return tablet;
}

it('is silent in visual mode', async () => {
  const tablet = await inSession(['scene', 'object', 'words', 'sentences', 'personal', 'recent', 'cardPair']);
  await play(tablet);
  expect(tablet.speech.spoken).toEqual([]);
});

it.each(['auditory', 'both'])(
  'in %s mode says a list word by word, evenly, and then the question',
  async (modality) => {
    const { speech, step } = await atQuestion({ ...LIST, modality }, { speechRate: 0.7 });
    const { title, items } = step.study.display;
    expect(speech.spoken).toEqual([title, ...items, step.question.prompt]);
    expect(new Set(speech.utterances.map(({ rate }) => rate))).toEqual(new Set([0.7]));
    const [a, b, c, d] = speech.utterances.slice(1).map(({ from }) => from);
    expect([c - b, d - c]).toEqual([expect.closeTo(b - a), expect.closeTo(b - a)]);
  },
);

it('says a paragraph sentence by sentence, and Present waits for the last', async () => {
  const tablet = await presenting({ taskType: 'paragraph', level: 5 }, { presentationMs: 1000 });
  tablet.waitFor('delay');
  expect(tablet.speech.spoken).toHaveLength(6);
  const silenceMs = tablet.clock.now() - tablet.speech.utterances.at(-1).to;
  expect(silenceMs).toBeGreaterThanOrEqual(0);
  expect(silenceMs).toBeLessThan(FRAME_MS + 1);
});

it('keeps the presentation time where speech is shorter', async () => {
  expect((await presenting(LIST, { presentationMs: 20_000 })).waitFor('delay')).toBeCloseTo(20_000);
});

it('speaks again on Repeat stimulus', async () => {
  const tablet = await atQuestion(LIST);
  const once = tablet.speech.spoken;
  await tablet.runner.repeat();
  await tablet.toQuestion();
  expect(tablet.speech.spoken).toEqual([...once, ...once]);
});

it.each(['twice', 'late'])('runs just the same with a voice that answers %s', async (manner) => {
  async function run(voice) {
    const tablet = await presenting('paragraph', {}, voice);
    await tablet.runner.pause();
    tablet.clock.advance(500);
    await tablet.score(...Array(10).fill('correct'));
    return [tablet.speech.utterances, await tablet.responses(), tablet.state];
  }
  expect(await run(manner)).toEqual(await run('works'));
});

describe.each([
  ['Pause', (runner) => runner.pause()],
  ['the background', (runner) => runner.pause('background')],
  ['End', (runner) => runner.end()],
  ['leaving', (runner) => runner.close()],
])('after %s, however slow the write', (_, stop) => {
  it.each(['in a word', 'between words'])('%s, nothing more is spoken', async (when) => {
    const { speech, clock, runner, disk } = await presenting(LIST, {}, 'late');
    if (when === 'between words') clock.advanceUntil(() => !speech.speaking);
    disk.hold();
    void stop(runner);
    await settle();
    expect(speech.speaking).toBe(false);
    clock.advance(60_000);
    expect(speech.spoken).toHaveLength(1);
  });
});

it('starts speech that was cut again on Resume, but not speech that had finished', async () => {
  const tablet = await presenting(LIST, { presentationMs: 30_000 });
  const { lines } = tablet.step.study;
  for (const said of [2, 2 + lines.length]) {
    tablet.clock.advanceUntil(() => tablet.speech.spoken.length === said && !tablet.speech.speaking);
    await tablet.runner.pause();
    await tablet.runner.resume();
  }
  tablet.waitFor('delay');
  expect(tablet.speech.spoken).toEqual([...lines.slice(0, 2), ...lines]);
});

describe.each(['fails', 'stalls'])('when the voice %s', (manner) => {
  it('the text is shown for long enough to read', async () => {
    const tablet = await presenting({ taskType: 'paragraph', level: 5 }, { presentationMs: 1000 }, manner);
    expect(tablet.state.unspoken).toBe(false);
    tablet.clock.advanceUntil(() => tablet.state.unspoken);
    const wordsPerMinute =
      tablet.step.study.display.text.split(' ').length / (tablet.waitFor('delay') / 60_000);
    expect(wordsPerMinute).toBeLessThan(130);
  });

  it('the clinician is told once, and each Response has the mode really used', async () => {
    const tablet = await presenting('paragraph', {}, manner);
    await tablet.score('correct', 'correct');
    expect(tablet.state.notices).toEqual(['speech']);
    tablet.runner.dismiss('speech');
    await tablet.score('correct', 'incorrect');
    tablet.speech.manner = 'works';
    await tablet.runner.undo();
    await tablet.score('correct', 'correct');
    expect(tablet.state.notices).toEqual([]);
    expect(await tablet.reported()).toMatchObject([{ Mode: 'Visual (4), Auditory (1)' }]);
  });
});

it.each([
  [4, 'auditory'],
  [5, 'visual'],
])('records a level-%i fact whose question alone went unspoken as %s', async (level, modality) => {
  const tablet = await inSession({ taskType: 'personal', level, modality: 'auditory' });
  await tablet.runner.begin();
  if (tablet.step.study) tablet.waitFor('delay');
  tablet.speech.manner = 'fails';
  await tablet.score('correct');
  expect(await tablet.responses()).toMatchObject([{ modality }]);
});

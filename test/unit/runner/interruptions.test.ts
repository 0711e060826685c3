import { describe, expect, it } from '@jest/globals';

import { aClient, recordsOf } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { atQuestion, inSession, settle } from '../../support/Tablet';

describe('Pause', () => {
  it.each([
    ['present', 'delay', 4000],
    ['delay', 'recall', 2000],
  ])('in %s stops the time, and Resume goes on with what was left', async (phase, next, leftMs) => {
    const tablet = await inSession('object');
    await tablet.runner.begin();
    tablet.waitFor(phase);
    tablet.clock.advance(1000);
    await tablet.runner.pause();
    expect([(await tablet.session()).status, tablet.clock.pending]).toEqual(['paused', 0]);
    tablet.clock.advance(10_000);
    await tablet.runner.resume();
    expect((await tablet.session()).status).toBe('inProgress');
    expect(tablet.waitFor(next)).toBeCloseTo(leftMs);
    await tablet.score('correct');
    expect(await tablet.responses()).toMatchObject([{ interrupted: false }]);
  });

  it('takes no taps', async () => {
    const tablet = await inSession('object');
    await tablet.score('correct');
    await tablet.toQuestion();
    await tablet.runner.pause();
    const before = tablet.state;
    tablet.runner.select(tablet.step.question.choices[0]);
    for (const command of ['score', 'cue', 'repeat', 'undo']) await tablet.runner[command]('correct');
    expect(tablet.state).toEqual(before);
    expect(await tablet.responses()).toHaveLength(1);
  });

  it('holds when the app leaves the screen while Resume is being stored', async () => {
    const tablet = await atQuestion('object');
    await tablet.runner.pause();
    const release = tablet.disk.hold();
    void tablet.runner.resume();
    await settle();
    const paused = tablet.runner.pause('background');
    release();
    await paused;
    expect([tablet.state.paused, tablet.clock.pending, (await tablet.session()).status]).toEqual([
      true,
      0,
      'paused',
    ]);
  });
});

describe.each([
  ['a pause of over 10 s', (tablet) => tablet.runner.pause().then(() => tablet.clock.advance(10_001))],
  ['the background', (tablet) => tablet.runner.pause('background')],
  ['the background during a pause', ({ runner }) => runner.pause().then(() => runner.pause('background'))],
  ['a force-quit', (tablet) => tablet.forceQuit()],
])('after %s', (_, interrupt) => {
  it.each(['present', 'delay', 'recall'])('in %s, the item starts again', async (phase) => {
    const tablet = await inSession('object', { randomize: true });
    await tablet.score('correct');
    tablet.waitFor(phase);
    const { step } = tablet;
    await interrupt(tablet);
    expect(tablet.state.paused).toBe(true);
    expect(await tablet.storage.sessions.unfinished()).toMatchObject([{ status: 'paused' }]);
    await tablet.runner.resume();
    expect([tablet.state.phase, tablet.step]).toEqual(['ready', step]);
    tablet.waitFor('present');
    expect(tablet.waitFor('recall')).toBeCloseTo(8000);
  });

  it('scores and help are kept, and only the item’s later Responses are interrupted', async () => {
    const tablet = await inSession({ taskType: 'scene', level: 4 });
    await tablet.score('correct');
    for (const help of ['cue', 'repeat']) {
      await tablet.toQuestion();
      await tablet.runner[help]();
    }
    await interrupt(tablet);
    await tablet.score('correct', 'correct', 'correct');
    expect(await tablet.responses()).toMatchObject([
      { interrupted: false, cue: null, repeats: 0 },
      { interrupted: true, cue: 'hint', repeats: 1 },
      { interrupted: true, cue: null, repeats: 0 },
      { interrupted: false, cue: null, repeats: 0 },
    ]);
    expect(await tablet.reported()).toMatchObject([{ Correct: '4', 'Without help': '2' }]);
  });
});

describe('a paused session', () => {
  async function editFacts(tablet, edit) {
    await tablet.runner.close();
    await tablet.storage.clients.save(aClient(), { ...recordsOf(), facts: edit(recordsOf().facts) });
    await tablet.reopen();
  }
  const answers = async (tablet) => (await tablet.responses()).flatMap(({ answer }) => answer);

  it('is abandoned by the client’s next one, and is not in another client’s way', async () => {
    const tablet = await inSession('object');
    const { sessions, clients } = tablet.storage;
    const first = tablet.sessionId;
    await clients.save(aClient({ id: 'sam' }), recordsOf('sam'));
    await tablet.start('object', {}, 'sam');
    expect((await sessions.get(first)).status).toBe('paused');
    await tablet.start('words');
    expect((await sessions.get(first)).status).toBe('abandoned');
    expect(await sessions.unfinished()).toMatchObject([{ clientId: 'margaret' }, { clientId: 'sam' }]);
  });

  it('asks an edited fact as it now stands, and rewrites no Response', async () => {
    const tablet = await inSession('personal');
    await tablet.score('correct');
    await editFacts(tablet, ([first, ...rest]) => [{ ...first, answer: 'Helen' }, ...rest]);
    await play(tablet);
    expect(await answers(tablet)).toEqual(['Helena', 'Juniper', 'Pepper', 'Helen', 'Juniper']);
  });

  it.each([
    [
      [0, 2],
      ['Helena', 'Pepper', 'Helena'],
    ],
    [[2], ['Helena', 'Pepper']],
    [[0], ['Helena']],
    [[], ['Helena']],
  ])('left with facts %j asks %j, and completes', async (kept, asked) => {
    const tablet = await inSession('personal');
    await tablet.score('correct');
    await editFacts(tablet, (facts) => kept.map((index) => facts[index]));
    await play(tablet);
    expect(await answers(tablet)).toEqual(asked);
    expect(await tablet.reported()).toMatchObject([{ 'Without help': String(asked.length) }]);
    expect((await tablet.session()).status).toBe('completed');
  });

  it('drops a deleted fact even when a level is changed before Resume', async () => {
    const tablet = await atQuestion(['object', 'personal']);
    await editFacts(tablet, (facts) => facts.slice(1));
    await tablet.runner.changeLevel(2);
    await play(tablet);
    expect(await answers(tablet)).not.toContain('Helena');
  });

  it('never climbs down the cue ladder when an edit takes a rung away', async () => {
    const tablet = await inSession({ taskType: 'personal', level: 4 });
    const cue = () => tablet.toQuestion().then(() => tablet.runner.cue());
    await cue().then(cue);
    expect(tablet.state.help.cue).toBe('choices');
    await editFacts(tablet, (facts) => facts.map((fact) => ({ ...fact, choices: [] })));
    await cue();
    expect(tablet.state.help.cue).toBe('answer');
  });
});

import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { aClient, recordsOf } from '../../support/clients';
import { openMemoryDatabase } from '../../support/sqlite';
import { settle, Tablet } from '../../support/Tablet';
import { randomSession } from './randomSessions';
import { Tally } from './Tally';

const RESULTS = ['correct', 'correct', 'correct', 'incorrect', 'skipped'];
const WAITS_MS = [16, 399, 600, 1500, 4000, 10_001, 60_000];
const VOICES = ['works', 'fails', 'stalls', 'twice', 'late'];
const ON_SCORING_BAR = ['score', 'scoreSelection', 'cue', 'repeat'];

const nth = (values, pick) => values[pick % values.length];

function watch(tablet, tally) {
  tally.watch(tablet.state);
  tablet.runner.subscribe(() => tally.watch(tablet.state));
}

function wait(tablet, ms) {
  const { state, speech, noise } = tablet;
  const said = speech.utterances.length;
  const isStopped = state.paused || state.stage === 'ended';
  if (state.armed)
    assert(state.stage === 'item' && state.phase === 'recall' && !state.paused, 'Taps count outside Recall');
  if (isStopped) assert(!speech.speaking && noise.heard === 0, 'Sound goes on while stopped');
  tablet.clock.advance(ms);
  if (!isStopped) return;
  for (const part of ['phase', 'position', 'secondsLeft']) assert.equal(tablet.state[part], state[part]);
  assert(speech.utterances.length === said && noise.heard === 0, 'Sound began while stopped');
}

async function forceQuit(tablet, tally) {
  await tablet.forceQuit();
  watch(tablet, tally);
  tally.checkResponses(await tablet.responses());
}

/** Makes an event into a call on the runner that suits the screen. */
function aim({ step, runner }, command, pick) {
  if (command === 'background') return ['pause', 'background'];
  if (command === 'changeLevel') return [command, 1 + (pick % 5)];
  if (step?.kind === 'board' && ON_SCORING_BAR.includes(command) && pick % 7 > 0) {
    const partner = step.cards.findIndex(
      (name, card) => card !== step.open && name === step.cards[step.open],
    );
    return ['flip', partner >= 0 && pick % 7 > 3 ? partner : pick % step.cards.length];
  }
  if (command === 'scoreSelection' && step?.kind === 'question') {
    const { answer, choices } = step.question;
    answer.forEach((part, index) => runner.select(pick % 2 ? part : nth(choices, pick + index)));
  }
  return [command, command === 'score' ? nth(RESULTS, pick) : undefined];
}

async function tap(tablet, tally, { command, pick, write, meanwhile }) {
  const { runner, disk } = tablet;
  const [method, argument] = aim(tablet, command, pick);
  const entry = tally.entryFor(tablet.state, method, argument);
  disk.full = write === 'fails';
  const release = write === 'slow' && disk.hold();
  const taps = [runner[method](argument)];
  if (release) {
    await settle();
    wait(tablet, nth(WAITS_MS, pick));
    if (meanwhile === 'forceQuit') return forceQuit(tablet, tally);
    if (meanwhile === 'pause') taps.push(runner.pause());
    if (meanwhile === 'background') taps.push(runner.pause('background'));
    if (meanwhile === 'sameTap' && entry) taps.push(runner[method](argument));
    if (meanwhile === 'score' && entry) taps.push(runner.score('incorrect'));
    release();
  }
  await Promise.all(taps);
  if (entry) assert.equal(tablet.state.saveFailed, disk.full);
  if (entry && !disk.full) entry();
  if (method === 'pause' || (release && ['pause', 'background'].includes(meanwhile)))
    assert(tablet.state.paused || tablet.isOver, 'A pause did not hold');
  disk.full = false;
}

async function act(tablet, tally, event) {
  const { command, pick, patient } = event;
  if (patient && ON_SCORING_BAR.includes(command)) await tablet.toQuestion();
  if (patient && command === 'changeLevel') await tablet.runner.pause();
  if (command === 'forceQuit') await forceQuit(tablet, tally);
  else if (command === 'changeVoice') tablet.speech.manner = nth(VOICES, pick);
  else if (command !== 'wait') await tap(tablet, tally, event);
  wait(tablet, command === 'wait' ? nth(WAITS_MS, pick) : 0);
}

/** Throws with the shortest sequence that breaks a rule. Returns the tasks that were scored along the way. */
export async function playRandomSessions(numRuns, seed) {
  const database = await openMemoryDatabase();
  await database.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE;');
  const scoredTasks = new Set();

  const property = fc.asyncProperty(
    randomSession,
    async ({ tasks, settings, seed, voice, noiseFails, events }) => {
      const tablet = await new Tablet(database).launch();
      const tally = new Tally();
      await tablet.storage.clients.remove('margaret');
      await tablet.storage.clients.save(aClient(), recordsOf());
      tablet.seed = seed;
      tablet.speech.manner = voice;
      tablet.noise.failsToLoad = noiseFails;
      await tablet.start(tasks, settings);
      watch(tablet, tally);

      for (const event of events) await act(tablet, tally, event);
      // Whatever happened, the session can go on, and can be ended.
      await tablet.toQuestion();
      await tablet.runner.end();
      wait(tablet, 60_000);

      const responses = await tablet.responses();
      const report = await tablet.report();
      tally.checkResponses(responses);
      tally.checkReport(report, responses);
      assert.equal((await tablet.session()).status, 'completed');
      assert.equal(tablet.clock.pending, 0);
      for (const { taskType, level, figures } of report.runs)
        if (figures[0].value !== '—') scoredTasks.add(level === 'Spaced retrieval' ? level : taskType);
    },
  );

  await fc.assert(property, { seed, numRuns, includeErrorInReport: true });
  database.close();
  return scoredTasks;
}

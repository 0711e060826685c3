import { expect, it } from '@jest/globals';

import { play } from '../../support/simulatedClient';
import { atQuestion, inSession } from '../../support/Tablet';

const CAFE = { noiseType: 'cafe', noiseVolume: 0.37 };
const FADE_MS = 200;

it('opens no player without noise', async () => {
  expect((await atQuestion('object')).noise.players).toEqual([]);
});

it('plays in Present and Recall only, with short fades', async () => {
  const tablet = await inSession('object', CAFE);
  await tablet.runner.begin();
  const heard = ['ready', 'present', 'delay', 'recall'].map((phase) => {
    tablet.waitFor(phase);
    tablet.clock.advance(FADE_MS);
    return tablet.noise.heard;
  });
  expect(heard).toEqual([0, 0.37, 0, 0.37]);
  const [{ volumes }] = tablet.noise.players;
  expect(
    Math.max(...volumes.slice(1).map((volume, index) => Math.abs(volume - volumes[index]))),
  ).toBeLessThan(0.1);
});

it('stays ducked through a whole list, and returns to exactly the set volume', async () => {
  const tablet = await inSession(
    { taskType: 'words', level: 5, modality: 'auditory' },
    { ...CAFE, presentationMs: 30_000 },
  );
  const { clock, speech, noise } = tablet;
  await tablet.runner.begin();
  tablet.waitFor('present');
  clock.advance(FADE_MS);
  const ducked = noise.heard;
  expect(ducked).toBeGreaterThan(0);
  expect(ducked).toBeLessThan(0.37 / 2);
  for (; speech.spoken.length < 7 || speech.speaking; clock.advance(100)) expect(noise.heard).toBe(ducked);
  clock.advance(FADE_MS);
  expect(noise.heard).toBe(0.37);
});

it.each(['clinician', 'background'])('stops at once on a pause by the %s, and comes back', async (cause) => {
  const tablet = await atQuestion('object', CAFE);
  void tablet.runner.pause(cause);
  expect(tablet.noise.players).toMatchObject([{ playing: false }]);
  await tablet.toQuestion();
  expect(tablet.noise.heard).toBe(0.37);
});

it('uses one player for the session, silent at the end and released on leaving', async () => {
  const tablet = await inSession(['object', 'paragraph', 'cardPair'], CAFE);
  await play(tablet);
  tablet.clock.advance(FADE_MS);
  expect(tablet.noise.heard).toBe(0);
  await tablet.runner.close();
  expect(tablet.noise.players).toMatchObject([{ loop: 'cafe', playing: false, released: true }]);
});

it('goes on with a notice when the loop will not load', async () => {
  const tablet = await inSession('object');
  tablet.noise.failsToLoad = true;
  await tablet.start('object', CAFE);
  await play(tablet);
  expect(tablet.state).toMatchObject({ stage: 'finished', notices: ['noise'] });
});

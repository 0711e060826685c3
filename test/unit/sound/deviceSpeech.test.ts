import { beforeEach, describe, expect, it, jest } from '@jest/globals';

import { createDeviceSpeech } from '../../../src/services/speech/deviceSpeech';
import { setAudioModeAsync } from './fakeExpoAudio';
import { engine, resetEngine, voice, VoiceQuality } from './fakeExpoSpeech';

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio'));
jest.mock('expo-speech', () => jest.requireActual('./fakeExpoSpeech'));
jest.useFakeTimers();

const AGES = 600_000;
const wait = jest.advanceTimersByTimeAsync;
const last = () => engine.requests.at(-1)!;

/** Returns the callbacks that the utterance gets, as they come. */
async function say(speech = createDeviceSpeech(), text = 'milk', rate = 1): Promise<string[]> {
  const outcomes: string[] = [];
  speech.speak(text, { rate, onDone: () => outcomes.push('done'), onError: () => outcomes.push('error') });
  expect(outcomes).toEqual([]);
  await wait(0);
  return outcomes;
}

beforeEach(() => {
  jest.clearAllMocks().clearAllTimers();
  resetEngine();
});

describe('an utterance', () => {
  it('always names its rate, language and voice', async () => {
    const speech = createDeviceSpeech();
    await say(speech, 'milk', 0.6);
    await say(speech, 'eggs', 1);
    expect(engine.requests).toMatchObject([
      { text: 'milk', rate: 0.6, language: 'en-US', voice: 'en-us-x-sfg-local' },
      { text: 'eggs', rate: 1, language: 'en-US', voice: 'en-us-x-sfg-local' },
    ]);
  });

  it('ends once, however often the engine reports', async () => {
    const outcomes = await say();
    for (const callback of ['onStart', 'onDone', 'onDone', 'onError'] as const) last()[callback]();
    await wait(AGES);
    expect(outcomes).toEqual(['done']);
  });

  it.each(['onError', 'onStopped'] as const)('fails when cut short by %s', async (callback) => {
    const outcomes = await say();
    last().onStart();
    last()[callback]();
    await wait(AGES);
    expect(outcomes).toEqual(['error']);
  });

  it('asks to be heard in silent mode, and is still spoken if that is refused', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('session busy'));
    await say();
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
    expect(engine.queue).toHaveLength(1);
  });

  it('is never spoken if stopped while the voices are being listed', async () => {
    engine.listVoices = () => new Promise((resolve) => setTimeout(resolve, 1000, [voice('slow')]));
    const speech = createDeviceSpeech();
    const outcomes = await say(speech);
    speech.stop();
    await wait(AGES);
    expect([outcomes, engine.requests]).toEqual([[], []]);
  });

  it('is stopped again if it starts after its stop', async () => {
    const speech = createDeviceSpeech();
    await say(speech);
    speech.stop();
    engine.queue.push(last());
    last().onStart();
    expect(engine.queue).toEqual([]);
  });
});

describe.each(['onStopped', 'onDone', 'onError'] as const)('where a stop arrives as %s', (callback) => {
  beforeEach(() => void (engine.stopArrivesAs = callback));

  it('a stopped utterance falls silent and reports nothing', async () => {
    const speech = createDeviceSpeech();
    const outcomes = await say(speech);
    speech.stop();
    expect(engine.queue).toEqual([]);
    await wait(AGES);
    expect(outcomes).toEqual([]);
  });

  it('a new utterance replaces the old and is not ended by its stop', async () => {
    const speech = createDeviceSpeech();
    const outcomes = [await say(speech, 'milk'), await say(speech, 'eggs')];
    await wait(100);
    expect(engine.queue).toMatchObject([{ text: 'eggs' }]);
    expect(outcomes).toEqual([[], []]);
    last().onDone();
    expect(outcomes).toEqual([[], ['done']]);
  });
});

describe('the watchdog', () => {
  const SENTENCE = 'Your neighbor will bring the ladder back on Thursday morning.';

  it('gives up after four seconds on speech that never starts', async () => {
    const outcomes = await say(undefined, SENTENCE);
    await wait(4000);
    expect([outcomes, engine.queue]).toEqual([['error'], []]);
  });

  it('lets slow speech run, and gives up on speech that never ends', async () => {
    const outcomes = await say(undefined, SENTENCE, 0.5);
    last().onStart();
    await wait(20_000);
    expect(outcomes).toEqual([]);
    await wait(10_000);
    expect([outcomes, engine.queue]).toEqual([['error'], []]);
  });
});

describe('the voice', () => {
  it.each([
    ['local over network', voice('en-gb-x-gba-local', { language: 'en-GB' }), voice('en-us-x-sfg-network')],
    [
      'ordinary over novelty',
      voice('Karen', { language: 'en-AU' }),
      voice('com.apple.speech.synthesis.voice.Bubbles'),
    ],
    ['American over British', voice('Zira'), voice('Hazel', { language: 'en-GB' })],
    ['enhanced over stock', voice('Ava', { quality: VoiceQuality.Enhanced }), voice('Samantha')],
  ])('is %s', async (_, better, worse) => {
    engine.listVoices = async () => [worse, better];
    await say();
    expect(last().voice).toBe(better.identifier);
  });

  it.each<[string, typeof engine.listVoices]>([
    ['is empty', async () => []],
    ['has only an Android network voice', async () => [voice('en-us-x-sfg-network')]],
    ['has only a browser network voice', async () => [voice('Google US English', { localService: false })]],
    ['has no English', async () => [voice('fr-fr-x-frc-local', { language: 'fr-FR' })]],
    ['fails', () => Promise.reject(new Error('no engine'))],
    ['hangs', () => new Promise(() => {})],
  ])('is missing, so nothing is spoken, when the listing %s', async (_, listVoices) => {
    engine.listVoices = listVoices;
    const outcomes = await say();
    await wait(4000);
    expect(outcomes).toEqual(['error']);
    await wait(AGES);
    expect([outcomes, engine.requests]).toEqual([['error'], []]);
  });

  it('is found without a restart once installed', async () => {
    engine.listVoices = async () => [];
    const speech = createDeviceSpeech();
    await say(speech);
    engine.listVoices = async () => [voice('new')];
    await say(speech);
    expect(engine.requests).toMatchObject([{ voice: 'new' }]);
  });

  it('gives way to the next if it cannot start, but not if it was interrupted', async () => {
    engine.listVoices = async () => [voice('not-downloaded'), voice('working')];
    const speech = createDeviceSpeech();
    await say(speech);
    last().onError();
    await say(speech);
    last().onStart();
    last().onStopped();
    await say(speech);
    expect(engine.requests.map((request) => request.voice)).toEqual(['not-downloaded', 'working', 'working']);
  });
});

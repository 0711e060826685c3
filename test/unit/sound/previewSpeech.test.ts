import { beforeEach, expect, it, jest } from '@jest/globals';

import { createPreviewSpeech } from '../../../dev/sound/previewSpeech';
import { engine, resetEngine } from './fakeExpoSpeech';

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio'));
jest.mock('expo-speech', () => jest.requireActual('./fakeExpoSpeech'));
jest.useFakeTimers();

const wait = jest.advanceTimersByTimeAsync;
const options = { rate: 1, onDone: jest.fn(), onError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks().clearAllTimers();
  resetEngine();
});

it("uses the browser's voice where it has one", async () => {
  const speech = createPreviewSpeech();
  await wait(0);
  speech.speak('milk', options);
  await wait(0);
  expect(engine.requests).toMatchObject([{ text: 'milk' }]);
});

it('otherwise takes as long as speech would, without waiting for a listing that hangs', async () => {
  engine.listVoices = () => new Promise(() => {});
  createPreviewSpeech().speak('Please water the plants today.', options);
  await wait(1500);
  expect(options.onDone).not.toHaveBeenCalled();
  await wait(1000);
  expect(options.onDone).toHaveBeenCalledTimes(1);
});

it('reports nothing for a stand-in utterance that was replaced or stopped', async () => {
  engine.listVoices = async () => [];
  const speech = createPreviewSpeech();
  speech.speak('milk', options);
  speech.speak('eggs', options);
  speech.stop();
  await wait(60_000);
  expect(options.onDone).not.toHaveBeenCalled();
  expect(options.onError).not.toHaveBeenCalled();
});

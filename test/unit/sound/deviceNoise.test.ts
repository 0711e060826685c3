import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { delay } from 'es-toolkit';
import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceNoise } from '../../../src/services/noise/deviceNoise';
import type { NoisePlayer } from '../../../src/services/noise/Noise';
import { createAudioPlayer, type FakePlayer, setAudioModeAsync } from './fakeExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio'));

const appListeners = new Set<(state: AppStateStatus) => void>();
const appBecomes = (state: AppStateStatus) => appListeners.forEach((listener) => listener(state));
const refuse = (): never => {
  throw new Error('refused');
};

function open() {
  const onFailure = jest.fn();
  const player = createDeviceNoise().open('cafe', onFailure);
  return { player, onFailure, native: createAudioPlayer.mock.results.at(-1)!.value as FakePlayer };
}

function playing() {
  const opened = open();
  opened.player.setVolume(0.5);
  opened.player.play();
  return opened;
}

function callEverything(player: NoisePlayer) {
  player.play();
  player.setVolume(1);
  player.pause();
  player.release();
}

beforeEach(() => {
  jest.clearAllMocks();
  appListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

it('opens looping, paused and at volume 0', () => {
  expect(open().native).toMatchObject({ loop: true, playing: false, volume: 0 });
});

it('plays in silent mode, and leaves the audio session open for speech', () => {
  open();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { playsInSilentMode: true, shouldPlayInBackground: false },
  ]);
  expect(createAudioPlayer.mock.lastCall?.[1]).toEqual({ keepAudioSessionActive: true });
});

it('follows the volume, and keeps it across a pause', () => {
  const { player, native } = playing();
  player.setVolume(0.2);
  expect(native.heard).toBe(0.2);
  player.pause();
  expect(native.playing).toBe(false);
  player.play();
  expect(native.heard).toBe(0.2);
});

it('keeps an overshooting fade in range, since a browser throws outside it', () => {
  const { player, native } = playing();
  player.setVolume(-1e-9);
  expect(native.volume).toBe(0);
});

it('frees everything on release, and then ignores calls', async () => {
  const { player, native, onFailure } = playing();
  player.release();
  callEverything(player);
  await delay(0);
  expect(native).toMatchObject({ playing: false, removed: true, released: true });
  expect([...native.listeners, ...appListeners]).toEqual([]);
  expect(onFailure).not.toHaveBeenCalled();
});

describe('a player that resumes by itself', () => {
  it.each(['inactive', 'background'] as const)('is not heard after the app was %s, until asked', (state) => {
    const { player, native } = playing();
    appBecomes(state);
    expect(native.playing).toBe(false);
    player.setVolume(0.4);
    native.play();
    expect(native.heard).toBe(0);
    appBecomes('active');
    expect(native.playing).toBe(false);
    player.play();
    expect(native.heard).toBe(0.4);
  });

  it('is paused again when no app event tells of it, as after a call', () => {
    const { player, native } = playing();
    native.report();
    expect(native.heard).toBe(0.5);
    player.pause();
    native.play();
    expect(native.heard).toBe(0);
    native.report();
    expect(native.playing).toBe(false);
  });
});

describe('a failure', () => {
  it('in the status is reported once, and the player stays silent', async () => {
    const { player, native, onFailure } = playing();
    native.report('Source error');
    native.report('Source error');
    player.play();
    await delay(0);
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(native).toMatchObject({ playing: false, released: true });
  });

  it('to create the player is reported after `open` returns', async () => {
    createAudioPlayer.mockImplementationOnce(refuse);
    const { player, onFailure } = open();
    expect(onFailure).not.toHaveBeenCalled();
    await delay(0);
    callEverything(player);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  it('to play is reported, not thrown', async () => {
    const { player, native, onFailure } = open();
    native.play = refuse;
    player.play();
    await delay(0);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  it('is not reported after release', async () => {
    const { player, native, onFailure } = open();
    native.report('Source error');
    player.release();
    await delay(0);
    expect(onFailure).not.toHaveBeenCalled();
  });
});

import { clamp, once } from 'es-toolkit';
import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';

import cafe from '../../../assets/noise/cafe.wav';
import crowd from '../../../assets/noise/crowd.wav';
import traffic from '../../../assets/noise/traffic.wav';
import tv from '../../../assets/noise/tv.wav';
import white from '../../../assets/noise/white.wav';
import type { NoiseLoop } from '../../types/noise';
import { applyAudioMode } from '../audioMode';
import type { Noise, NoisePlayer } from './Noise';

const SOURCES: Record<NoiseLoop, number> = { cafe, crowd, traffic, tv, white };

export function createDeviceNoise(): Noise {
  void applyAudioMode();
  return { open };
}

function open(loop: NoiseLoop, onFailure: () => void): NoisePlayer {
  /** Unset once failed or released, since any use of a released native player throws. */
  let native: AudioPlayer | undefined;
  let wanted = false;
  let volume = 0;
  let released = false;
  const subscriptions: { remove(): void }[] = [];

  const fail = once(() => {
    dispose();
    void Promise.resolve().then(() => released || onFailure());
  });

  function control(action: (player: AudioPlayer) => void): void {
    try {
      if (native) action(native);
    } catch {
      fail();
    }
  }

  /** Also mutes: the player resumes by itself on foreground and after a call, before we can object. */
  function pause(): void {
    wanted = false;
    control((player) => {
      player.volume = 0;
      player.pause();
    });
  }

  function dispose(): void {
    control((player) => {
      native = undefined;
      subscriptions.forEach((subscription) => subscription.remove());
      // `remove` only takes the player off the list of those to resume; `release` stops and frees it.
      player.remove();
      player.release();
    });
  }

  try {
    // Otherwise a pause ends the iOS audio session, and cuts off speech with it.
    native = createAudioPlayer(SOURCES[loop], { keepAudioSessionActive: true });
    native.loop = true;
    native.volume = 0;
    subscriptions.push(
      native.addListener('playbackStatusUpdate', ({ error, playing }) => {
        if (error) fail();
        else if (playing && !wanted) pause();
      }),
      AppState.addEventListener('change', (state) => {
        if (state !== 'active' || !wanted) pause();
      }),
    );
  } catch {
    fail();
  }

  return {
    play() {
      wanted = true;
      control((player) => {
        player.volume = volume;
        player.play();
      });
    },
    pause,
    setVolume(next) {
      volume = clamp(next, 0, 1);
      if (wanted) control((player) => (player.volume = volume));
    },
    release() {
      released = true;
      pause();
      dispose();
    },
  };
}

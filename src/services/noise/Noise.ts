import type { NoiseLoop } from '../../types/noise';

/** One looping sound. It starts paused, at volume 0. No call throws, even after `release`. */
export interface NoisePlayer {
  play(): void;
  pause(): void;
  /** From 0 to 1. */
  setVolume(volume: number): void;
  release(): void;
}

export interface Noise {
  /** `onFailure` is called at most once, and never during `open`, if the loop cannot be loaded. */
  open(loop: NoiseLoop, onFailure: () => void): NoisePlayer;
}

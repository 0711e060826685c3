import { jest } from '@jest/globals';
import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';

type Listener = (status: Partial<AudioStatus>) => void;

export class FakePlayer {
  loop = false;
  volume = 1;
  playing = false;
  removed = false;
  released = false;
  readonly listeners = new Set<Listener>();

  /** The volume that reaches the room. */
  get heard(): number {
    return this.playing ? this.volume : 0;
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  /** Does not stop the sound. */
  remove(): void {
    this.removed = true;
  }

  release(): void {
    this.pause();
    this.released = true;
  }

  addListener(_event: string, listener: Listener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  report(error: string | null = null): void {
    this.listeners.forEach((listener) => listener({ playing: this.playing, error }));
  }

  private setPlaying(playing: boolean): void {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    this.playing = playing;
  }
}

export const createAudioPlayer = jest.fn(
  (_source: unknown, _options?: AudioPlayerOptions) => new FakePlayer(),
);
export const setAudioModeAsync = jest.fn(async (_mode: Partial<AudioMode>) => {});

import type { NoisePlayer } from '../services/noise/Noise';
import type { Clock } from './clock';
import { Timer } from './Timer';

const FADE_STEPS = 5;
const FADE_STEP_MS = 30;
/** About −8 dB under the voice. */
const DUCKED_SHARE = 0.4;

/** A session's background noise, with its fades and ducking. */
export class Ambience {
  private readonly timer: Timer;
  private volume = 0;

  constructor(
    private readonly player: NoisePlayer,
    private readonly fullVolume: number,
    clock: Clock,
  ) {
    this.timer = new Timer(clock);
  }

  fadeTo(level: 'silent' | 'ducked' | 'full'): void {
    const target = this.fullVolume * { silent: 0, ducked: DUCKED_SHARE, full: 1 }[level];
    const step = (stepsLeft: number): void => {
      if (this.volume === target) return this.timer.cancel();
      this.timer.after(FADE_STEP_MS, () => {
        this.setVolume(stepsLeft === 1 ? target : this.volume + (target - this.volume) / stepsLeft);
        step(stepsLeft - 1);
      });
    };
    step(FADE_STEPS);
  }

  /** At once, since timers may not run in the background. */
  stop(): void {
    this.timer.cancel();
    if (this.volume > 0) this.setVolume(0);
  }

  release(): void {
    this.stop();
    this.player.release();
  }

  private setVolume(volume: number): void {
    this.player.setVolume(volume);
    if (volume === 0) this.player.pause();
    else if (this.volume === 0) this.player.play();
    this.volume = volume;
  }
}

import type { Speech } from '../services/speech/Speech';
import type { Clock } from './clock';
import { Timer } from './Timer';

/** From the start of one line to the start of the next, at normal speed. It evens out the words of a list. */
const PACE_MS = 1400;
/** The breath after a line that outlasts the pace, as a sentence does. */
const GAP_MS = 350;

/** Speaks lines one at a time. */
export class Narrator {
  private readonly timer: Timer;
  /** Identifies the one utterance whose callback still counts. */
  private utterance: symbol | null = null;

  constructor(
    private readonly speech: Speech,
    private readonly rate: number,
    private readonly clock: Clock,
  ) {
    this.timer = new Timer(clock);
  }

  say([line = '', ...rest]: string[], onEnd: (outcome: 'spoken' | 'failed') => void): void {
    this.stop();
    const utterance = (this.utterance = Symbol());
    const nextAt = this.clock.now() + PACE_MS / this.rate;
    const settle = (outcome: 'spoken' | 'failed'): void => {
      if (this.utterance !== utterance) return;
      this.utterance = null;
      if (outcome === 'failed' || rest.length === 0) onEnd(outcome);
      else this.timer.after(Math.max(GAP_MS, nextAt - this.clock.now()), () => this.say(rest, onEnd));
    };
    this.speech.speak(line, {
      rate: this.rate,
      onDone: () => settle('spoken'),
      onError: () => settle('failed'),
    });
  }

  stop(): void {
    this.timer.cancel();
    if (!this.utterance) return;
    this.utterance = null;
    this.speech.stop();
  }
}

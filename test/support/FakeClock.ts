import type { Clock } from '../../src/runner/clock';

export const FRAME_MS = 1000 / 60;

/** A clock that moves only when told to, with a 60 Hz display. */
export class FakeClock implements Clock {
  private ms = 0;
  /** Soonest first. */
  private timers = [];

  constructor(private epoch: number) {}

  now = () => this.ms;
  date = () => Math.round(this.epoch + this.ms);
  after = (ms, callback) => this.at(this.ms + ms, callback);
  nextFrame = (callback) => this.at((Math.floor(this.ms / FRAME_MS + 1e-6) + 1) * FRAME_MS, callback);

  get pending() {
    return this.timers.length;
  }

  advance(ms) {
    const until = this.ms + ms;
    while (this.timers[0]?.due <= until) this.fireNext();
    this.ms = until;
  }

  /** Returns how long it took. */
  advanceUntil(isDone) {
    const from = this.ms;
    while (!isDone()) {
      if (this.pending === 0) throw new Error('Stuck: no timer is left to wait for');
      this.fireNext();
    }
    return this.ms - from;
  }

  /** Moves the wall clock alone, as setting the device's time does. */
  shiftDate(ms) {
    this.epoch += ms;
  }

  dropTimers() {
    this.timers = [];
  }

  private at(due, callback) {
    const timer = { due, callback };
    this.timers.splice(this.timers.findLastIndex((other) => other.due <= due) + 1, 0, timer);
    return () => void (this.timers = this.timers.filter((other) => other !== timer));
  }

  private fireNext() {
    const { due, callback } = this.timers.shift();
    this.ms = due;
    callback(due);
  }
}

export type Cancel = () => void;

export interface Clock {
  /** Monotonic milliseconds, for lengths of time. */
  now(): number;
  /** Milliseconds since the epoch, for dates. */
  date(): number;
  after(ms: number, callback: () => void): Cancel;
  /** `frameAt` is on the scale of `now`. */
  nextFrame(callback: (frameAt: number) => void): Cancel;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  date: () => Date.now(),
  after(ms, callback) {
    const id = setTimeout(callback, ms);
    return () => clearTimeout(id);
  },
  nextFrame(callback) {
    const id = requestAnimationFrame(callback);
    return () => cancelAnimationFrame(id);
  },
};

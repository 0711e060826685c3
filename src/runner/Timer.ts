import type { Cancel, Clock } from './clock';

/** Timers fire late on a busy device, so the last stretch before a deadline is walked by frames. */
const FRAME_WALK_MS = 120;
const LONGEST_FRAME_MS = 1000 / 60;

/** Holds at most one pending callback: setting another cancels the first. */
export class Timer {
  private cancelPending: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  after(ms: number, callback: () => void): void {
    this.cancel();
    this.cancelPending = this.clock.after(Math.max(0, ms), callback);
  }

  /** Calls back inside the frame nearest to `deadline`, so that what it changes is drawn in that frame. */
  onFrameAt(deadline: number, callback: (frameAt: number) => void): void {
    const walk = (previousAt: number): void => {
      this.cancelPending = this.clock.nextFrame((frameAt) => {
        const frameMs = Math.min(frameAt - previousAt, LONGEST_FRAME_MS);
        if (frameAt + frameMs / 2 >= deadline) callback(frameAt);
        else walk(frameAt);
      });
    };
    this.after(deadline - FRAME_WALK_MS - this.clock.now(), () => walk(-Infinity));
  }

  cancel(): void {
    this.cancelPending?.();
    this.cancelPending = null;
  }
}

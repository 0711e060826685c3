import type { Noise } from '../services/noise/Noise';
import type { Speech } from '../services/speech/Speech';
import type { SessionSettings } from '../types/session';
import { readingMs } from '../utils/text';
import { Ambience } from './Ambience';
import type { Clock } from './clock';
import { Narrator } from './Narrator';
import type { Phase, PhasePlan } from './phases';
import { Timer } from './Timer';

/** How long a new question ignores taps, so that a double tap cannot reach it. */
export const TAP_GUARD_MS = 400;

export interface PlaybackState {
  /** Null between tasks and after the last. */
  phase: Phase | null;
  /** Recall is on screen and takes taps. */
  armed: boolean;
  /** The voice failed on this item, so its text is shown. */
  unspoken: boolean;
  /** Of a countdown or a response limit. */
  secondsLeft: number | null;
}

export interface PlaybackServices {
  clock: Clock;
  speech: Speech;
  noise: Noise;
}

export type SoundFailure = 'speech' | 'noise';

interface Listener {
  onChange: () => void;
  onFailure: (failure: SoundFailure) => void;
}

/** Plays a list of phases with their time, voice and noise. It knows nothing of scores. */
export class Playback {
  state: PlaybackState = { phase: null, armed: false, unspoken: false, secondsLeft: null };

  private readonly clock: Clock;
  private readonly narrator: Narrator;
  private readonly ambience: Ambience | null;
  private readonly timers: Record<'deadline' | 'guard' | 'second', Timer>;
  /** The current phase, then those still to come. */
  private plan: PhasePlan[] = [];
  private playing = false;
  /** Time spent in the current phase before `startedAt`. */
  private bankedMs = 0;
  private startedAt = 0;

  constructor(
    { speechRate, noiseType, noiseVolume }: SessionSettings,
    { clock, speech, noise }: PlaybackServices,
    private readonly listener: Listener,
  ) {
    this.clock = clock;
    this.narrator = new Narrator(speech, speechRate, clock);
    this.ambience =
      noiseType === 'none'
        ? null
        : new Ambience(
            noise.open(noiseType, () => listener.onFailure('noise')),
            noiseVolume,
            clock,
          );
    this.timers = { deadline: new Timer(clock), guard: new Timer(clock), second: new Timer(clock) };
  }

  /** Time in the current phase, less any pauses. */
  get elapsedMs(): number {
    return this.bankedMs + (this.playing ? this.clock.now() - this.startedAt : 0);
  }

  /** Replaces whatever was playing. While paused, the first phase waits for `play`. */
  load(plan: PhasePlan[], unspoken = false): void {
    this.state = { ...this.state, unspoken };
    this.enter(plan, this.clock.now());
  }

  play(): void {
    this.playing = true;
    this.run(this.clock.now());
  }

  pause(): void {
    this.bankedMs = this.elapsedMs;
    this.playing = false;
    this.halt();
    this.ambience?.stop();
    this.update({ armed: false });
  }

  release(): void {
    this.pause();
    this.ambience?.release();
  }

  guardTaps(): void {
    this.update({ armed: false });
    if (this.playing) this.timers.guard.after(TAP_GUARD_MS, () => this.update({ armed: true }));
  }

  private enter(plan: PhasePlan[], at: number): void {
    this.halt();
    this.plan = plan;
    this.bankedMs = plan[0]?.spentMs ?? 0;
    this.update({ phase: plan[0]?.phase ?? null, armed: false, secondsLeft: null });
    if (this.playing) this.run(at);
  }

  private run(at: number): void {
    this.startedAt = at;
    this.mixNoise();
    const [current] = this.plan;
    if (!current) return;
    if (current.phase === 'recall') this.guardTaps();
    if (current.countdownMs) this.countDown(current.countdownMs);
    if (current.lines)
      this.narrator.say(current.lines, (outcome) => this.onSpeechEnd(current, outcome === 'failed'));
    else this.awaitDeadline(current);
  }

  /** A phase with speech sets its deadline only now, so the timer never cuts the voice. */
  private onSpeechEnd({ lines = [], ...silent }: PhasePlan, failed: boolean): void {
    const rest = this.plan.slice(1);
    if (failed) this.listener.onFailure('speech');
    if (failed && silent.speaksStimulus) this.update({ unspoken: true });
    if (failed && silent.durationMs) {
      return this.enter(
        [{ ...silent, durationMs: Math.max(silent.durationMs, readingMs(lines)) }, ...rest],
        this.clock.now(),
      );
    }
    this.plan = [silent, ...rest];
    this.mixNoise();
    this.awaitDeadline(silent);
  }

  private awaitDeadline({ durationMs }: PhasePlan): void {
    if (durationMs === undefined) return;
    this.timers.deadline.onFrameAt(this.startedAt + durationMs - this.bankedMs, (frameAt) =>
      this.enter(this.plan.slice(1), frameAt),
    );
  }

  private countDown(totalMs: number): void {
    const leftMs = Math.max(0, Math.round(totalMs - this.elapsedMs));
    this.update({ secondsLeft: Math.ceil(leftMs / 1000) });
    if (leftMs > 0) this.timers.second.after(leftMs % 1000 || 1000, () => this.countDown(totalMs));
  }

  private mixNoise(): void {
    const [current] = this.plan;
    const isNoisy = current?.phase === 'present' || current?.phase === 'recall';
    this.ambience?.fadeTo(!isNoisy ? 'silent' : current.lines ? 'ducked' : 'full');
  }

  private halt(): void {
    Object.values(this.timers).forEach((timer) => timer.cancel());
    this.narrator.stop();
  }

  private update(change: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...change };
    this.listener.onChange();
  }
}

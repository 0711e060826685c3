import type { Move } from '../types/log';
import type { Flip, QuestionStep } from '../types/material';
import type { SessionSettings } from '../types/session';
import { EMPTY_DRAFT } from './answers';
import { itemKey, movesOf, NO_HELP, questionKey, undoable } from './history';
import type { Journal } from './Journal';
import { type Approach, planPhases } from './phases';
import { Playback, type PlaybackServices, type SoundFailure } from './Playback';
import type { LiveState, RunnerState } from './RunnerState';
import { Timer } from './Timer';

/** How long a mismatch, or a board's last pair, stays face up. */
const LINGER_MS = 1500;

/** Puts a journal's position on screen, and publishes the state that views draw. It stores nothing. */
export class Presenter {
  state: RunnerState;
  /** A practice item runs on a journal of its own. */
  practice: Journal | null = null;

  private readonly listeners = new Set<() => void>();
  private readonly noticed = new Set<SoundFailure>();
  private readonly playback: Playback;
  private readonly linger: Timer;
  private live: LiveState = { paused: true, draft: EMPTY_DRAFT, showing: [], saveFailed: false, notices: [] };
  /** Time in Recall when a board's last turn ended. */
  private turnEndedMs = 0;

  constructor(
    private readonly session: Journal,
    private readonly settings: SessionSettings,
    services: PlaybackServices,
  ) {
    this.playback = new Playback(settings, services, {
      onChange: () => this.update(),
      onFailure: (failure) => this.notice(failure),
    });
    this.linger = new Timer(services.clock);
    this.state = this.derive();
  }

  get journal(): Journal {
    return this.practice ?? this.session;
  }

  /** Time spent on the current question, or on a board's current turn. */
  get recallMs(): number {
    return this.playback.elapsedMs - this.turnEndedMs;
  }

  /** Whether the client has met the current item, beyond its first ready mark or the backs of its cards. */
  get isItemSeen(): boolean {
    const { underWay, history } = this.journal;
    if (!underWay) return false;
    if (history.interruptedItems.includes(itemKey(underWay))) return true;
    return underWay.step.kind === 'board'
      ? movesOf(history, underWay.run).at(-1)?.item === underWay.step.item
      : this.state.phase !== 'ready' || this.state.help.repeats > 0;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Keeps a change back, so that no view draws a new position in the old one's phase. */
  withNextUpdate(change?: Partial<LiveState>): void {
    this.live = { ...this.live, ...change };
  }

  update(change?: Partial<LiveState>): void {
    this.withNextUpdate(change);
    this.state = this.derive();
    this.listeners.forEach((listener) => listener());
  }

  /** Shows the journal's position; after Undo, as it stood at the move taken back. */
  show(approach: Exclude<Approach, 'repeat'>, undone?: Move): void {
    if (this.practice && !this.practice.position) this.practice = null;
    const step = this.journal.underWay?.step;
    const unspoken = undone
      ? undone.responses[0]?.modality === 'visual'
      : approach === 'question' && this.state.unspoken;
    this.linger.cancel();
    this.turnEndedMs = 0;
    this.withNextUpdate({ draft: undone?.draft ?? EMPTY_DRAFT, showing: [] });
    this.playback.load(step ? planPhases(step, approach, this.settings, undone?.recallMs) : [], unspoken);
  }

  repeat(step: QuestionStep): void {
    this.playback.load(planPhases(step, 'repeat', this.settings, this.recallMs), this.state.unspoken);
  }

  guardTaps(): void {
    this.playback.guardTaps();
  }

  /** Lets go of the cards that are showing, and moves on if they completed the board. */
  settleBoard({ endsTurn = true, lingers = false }: Partial<Flip> = {}): void {
    const { position: shown, showing, paused } = this.state;
    if (showing.length === 0) return;
    if (lingers && !paused) return this.linger.after(LINGER_MS, () => this.settleBoard());
    const next = this.journal.position;
    if (!shown || !next || itemKey(shown) !== itemKey(next)) return this.show('whole');
    if (endsTurn) this.turnEndedMs = this.playback.elapsedMs;
    this.update({ showing: [] });
  }

  play(): void {
    this.playback.play();
    this.update({ paused: false });
  }

  pause(): void {
    this.linger.cancel();
    this.playback.pause();
    this.update({ paused: true });
  }

  /** Stops time and sound, without the pause screen, during work that leads away from the current item. */
  async holdDuring(work: () => Promise<void>): Promise<void> {
    this.playback.pause();
    try {
      await work();
    } finally {
      if (!this.live.paused) this.playback.play();
    }
  }

  release(): void {
    this.playback.release();
  }

  private notice(failure: SoundFailure): void {
    if (this.noticed.has(failure)) return;
    this.noticed.add(failure);
    this.update({ notices: [...this.live.notices, failure] });
  }

  private derive(): RunnerState {
    const { history } = this.journal;
    // While cards are showing, the board that they belong to stays, even if it is complete.
    const position = this.live.showing.length > 0 ? this.state.position : this.journal.position;
    const isBegun = position !== null && history.begunRuns.includes(position.run.id);
    return {
      ...this.live,
      ...this.playback.state,
      stage: history.ended ? 'ended' : !position ? 'finished' : isBegun ? 'item' : 'instructions',
      position,
      help: (position && history.help[questionKey(position)]) ?? NO_HELP,
      practicing: this.practice !== null,
      canUndo: undoable(history) !== null && !(isBegun && position.step.kind === 'board'),
    };
  }
}

import { xor } from 'es-toolkit';
import pLimit from 'p-limit';

import type { LogEntry, Move, SessionChange } from '../types/log';
import type { Item, QuestionStep, Run } from '../types/material';
import type { Result, SessionSettings, TaskOptions } from '../types/session';
import type { Level } from '../types/stimulus';
import { EMPTY_DRAFT, judgeSelection, nextCue, offeredChoices, withChoice } from './answers';
import { type History, itemKey, NO_HELP, type Position, questionKey, undoable } from './history';
import { Journal } from './Journal';
import { flipMove, type Moment, scoreMove } from './moves';
import { type Approach, planPhases } from './phases';
import { Playback, type PlaybackServices, type SoundFailure } from './Playback';
import type { LiveState, RunnerState } from './RunnerState';
import { Timer } from './Timer';

/** After a longer pause the delay is no longer what was set, so the item starts again. */
const SHORT_PAUSE_MS = 10_000;
const LINGER_MS = 1500;

export interface RunnerServices extends PlaybackServices {
  newId: () => string;
  store: (change: SessionChange) => Promise<void>;
  drawRun: (options: TaskOptions) => Promise<Run>;
  /** The items, by run id, of the runs whose material may have changed since they were drawn. */
  revise: (history: History) => Record<string, Item[]>;
}

/**
 * Runs one session. Commands take their turn, check that they still apply, store their entry and only then
 * change what is on screen, so a double tap or a failed write cannot score twice or lose a score.
 */
export class SessionRunner {
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);
  private readonly noticed = new Set<SoundFailure>();
  private readonly playback: Playback;
  private readonly linger: Timer;
  private readonly session: Journal;
  /** A practice item runs on a journal of its own, which stores nothing. */
  private practice: Journal | null = null;
  private live: LiveState = { paused: true, draft: EMPTY_DRAFT, showing: [], saveFailed: false, notices: [] };
  private state: RunnerState;
  /** Until when Resume may go on with the time that was left. */
  private resumableUntil = -Infinity;
  /** Time in Recall when a board's last turn ended. */
  private turnEndedMs = 0;
  private pauses = 0;

  /** Opens paused, as a session does after a force-quit. A new session calls `start`. */
  constructor(
    readonly settings: SessionSettings,
    log: LogEntry[],
    private readonly services: RunnerServices,
  ) {
    this.session = new Journal(log, settings.delayMs, services.clock, services.store);
    this.playback = new Playback(settings, services, {
      onChange: () => this.update(),
      onFailure: (failure) => this.notice(failure),
    });
    this.linger = new Timer(services.clock);
    this.state = this.derive();
  }

  readonly getState = (): RunnerState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    this.playback.play();
    this.update({ paused: false });
  }

  begin(): Promise<void> {
    return this.atInstructions(async ({ id }) => {
      await this.append({ type: 'begin', runId: id });
      this.goOn('whole');
    });
  }

  beginPractice(): Promise<void> {
    return this.atInstructions(async (run) => {
      if (!run.practice) return;
      const log: LogEntry[] = [
        { type: 'start', runs: [{ ...run, items: [run.practice] }] },
        { type: 'begin', runId: run.id },
      ];
      this.practice = new Journal(log, this.settings.delayMs, this.services.clock, async () => {});
      this.goOn('whole');
    });
  }

  select(choice: string): void {
    const { armed, position, help, draft } = this.state;
    if (
      !armed ||
      position?.step.kind !== 'question' ||
      !offeredChoices(position.step, help.cue).includes(choice)
    )
      return;
    this.update({
      draft: {
        ...draft,
        selection: withChoice(position.step, draft.selection, choice),
        tapMs: this.playback.elapsedMs,
      },
    });
  }

  tick(part: string): void {
    const { armed, draft } = this.state;
    if (armed) this.update({ draft: { ...draft, ticks: xor(draft.ticks, [part]) } });
  }

  score(result: Result): Promise<void> {
    return this.atRecall(async (position) => {
      const { step } = position;
      const refused =
        step.kind === 'board'
          ? result !== 'skipped'
          : result === 'correct' && this.state.help.cue === 'answer';
      if (refused) return;
      await this.append({ type: 'move', move: scoreMove(this.moment(position), result) });
      const next = this.journal.position;
      this.goOn(next && itemKey(next) === itemKey(position) ? 'question' : 'whole');
    });
  }

  async scoreSelection(): Promise<void> {
    const { position, draft } = this.state;
    const result = position?.step.kind === 'question' && judgeSelection(position.step, draft.selection);
    if (result) await this.score(result);
  }

  cue(): Promise<void> {
    return this.atQuestion(async (step, key) => {
      const cue = nextCue(step, this.state.help.cue);
      if (!cue) return;
      await this.append({ type: 'cue', questionKey: key, cue: cue.kind });
      const { draft } = this.live;
      const selection = draft.selection.filter((choice) => offeredChoices(step, cue.kind).includes(choice));
      this.update({ draft: { ...draft, selection, tapMs: selection.length > 0 ? draft.tapMs : null } });
      this.playback.guardTaps();
    });
  }

  repeat(): Promise<void> {
    return this.atQuestion(async (step, key) => {
      if (!step.study) return;
      await this.append({ type: 'repeat', questionKey: key });
      this.playback.load(
        planPhases(step, 'repeat', this.settings, this.playback.elapsedMs),
        this.state.unspoken,
      );
    });
  }

  flip(card: number): Promise<void> {
    return this.atRecall(async (position) => {
      const flip = position.step.kind === 'board' && position.step.flip(card);
      if (!flip) return;
      const move = flipMove(this.moment(position), card, flip);
      this.update({ showing: [card] });
      await this.append({ type: 'move', move });
      if (!flip.lingers || this.live.paused) this.settleBoard(flip.endsTurn);
      else this.linger.after(LINGER_MS, () => this.settleBoard(true));
    });
  }

  undo(): Promise<void> {
    return this.command(async () => {
      const { canUndo, paused, phase, armed } = this.state;
      const undone = undoable(this.journal.history);
      if (!undone || !canUndo || paused || (phase === 'recall' && !armed)) return;
      const { position } = this.journal;
      const movedOn = position?.run.id !== undone.runId || position.step.item !== undone.item;
      await this.append({
        type: 'undo',
        interruptedItem: movedOn && phase !== 'ready' ? this.studiedItem() : null,
      });
      this.goOn('question', undone);
    });
  }

  /** Stops everything at once. After the app has left the screen, the item starts again however short the pause. */
  pause(cause: 'clinician' | 'background' = 'clinician'): Promise<void> {
    this.pauses += 1;
    if (cause === 'background') this.resumableUntil = -Infinity;
    else if (!this.live.paused) this.resumableUntil = this.services.clock.now() + SHORT_PAUSE_MS;
    this.linger.cancel();
    this.playback.pause();
    this.update({ paused: true });
    return this.command(async () => {
      if (this.live.showing.length > 0) this.settleBoard(true);
      // A finished session has nothing to pause, and must stay open to Undo.
      if (!this.session.position) this.start();
      else if (!this.session.history.paused) await this.append({ type: 'pause' }, this.session);
    });
  }

  resume(): Promise<void> {
    const { pauses } = this;
    return this.command(async () => {
      if (!this.live.paused || this.session.history.ended) return;
      const restarts = this.services.clock.now() > this.resumableUntil;
      const interruptedItem = restarts && !this.practice ? this.studiedItem() : null;
      await this.append(
        {
          type: 'resume',
          interruptedItem,
          revised: restarts ? this.services.revise(this.session.history) : {},
        },
        this.session,
      );
      if (restarts) this.goOn('whole');
      // The app may have left the screen again while the entry was being stored.
      if (pauses === this.pauses) this.start();
    });
  }

  /** Gives the items left, the current one included, to a new run at another level. */
  changeLevel(level: Level): Promise<void> {
    return this.command(async () => {
      const { position } = this.session;
      if (!this.live.paused || !position || position.run.options.level === level) return;
      const { run, step } = position;
      const options = {
        ...run.options,
        level,
        itemCount: run.items.length - step.item,
        startItem: run.options.startItem + step.item,
      };
      await this.append(
        { type: 'level', replaces: run.id, run: await this.services.drawRun(options) },
        this.session,
      );
      this.practice = null;
      // The client has yet to see the new item, so no pause is too long for it.
      this.resumableUntil = Infinity;
      this.goOn('whole');
    });
  }

  end(): Promise<void> {
    return this.command(async () => {
      if (this.session.history.ended) return;
      await this.append({ type: 'end' }, this.session);
      this.practice = null;
      this.goOn('whole');
    });
  }

  dismiss(notice: SoundFailure): void {
    this.update({ notices: this.live.notices.filter((other) => other !== notice) });
  }

  /** Leaves an unfinished session paused. */
  close(): Promise<void> {
    const paused = this.pause('background');
    this.playback.release();
    return paused;
  }

  private get journal(): Journal {
    return this.practice ?? this.session;
  }

  /** Puts the journal's position on screen; after Undo, as it stood at the move taken back. */
  private goOn(approach: Approach, undone?: Move): void {
    if (this.practice && !this.practice.position) this.practice = null;
    const step = this.journal.underWay?.step;
    const unspoken = undone
      ? undone.responses[0]?.modality === 'visual'
      : approach === 'question' && this.state.unspoken;
    this.linger.cancel();
    this.turnEndedMs = 0;
    this.live = { ...this.live, draft: undone?.draft ?? EMPTY_DRAFT, showing: [] };
    this.playback.load(step ? planPhases(step, approach, this.settings, undone?.recallMs) : [], unspoken);
  }

  private settleBoard(turnEnded: boolean): void {
    const [shown, next] = [this.state.position, this.journal.position];
    if (!shown || !next || itemKey(shown) !== itemKey(next)) return this.goOn('whole');
    if (turnEnded) this.turnEndedMs = this.playback.elapsedMs;
    this.update({ showing: [] });
  }

  /** The current item, if starting it again would give the client a second look. */
  private studiedItem(): string | null {
    const position = this.journal.underWay;
    return position?.step.kind === 'question' && position.step.study ? itemKey(position) : null;
  }

  private moment(position: Position): Moment {
    const { clock, newId } = this.services;
    const { draft, unspoken } = this.state;
    return {
      history: this.journal.history,
      position,
      draft,
      unspoken,
      recallMs: this.playback.elapsedMs - this.turnEndedMs,
      date: clock.date(),
      newId,
    };
  }

  private async append(entry: LogEntry, journal = this.journal): Promise<void> {
    await journal.append(entry);
    this.live = { ...this.live, saveFailed: false };
  }

  private command(act: () => Promise<void>): Promise<void> {
    return this.inTurn(() =>
      act().then(
        () => this.update(),
        () => this.update({ saveFailed: true, showing: [] }),
      ),
    );
  }

  private atInstructions(act: (run: Run) => Promise<void>): Promise<void> {
    return this.command(async () => {
      const { stage, paused, position } = this.state;
      if (stage === 'instructions' && !paused && position) await act(position.run);
    });
  }

  private atRecall(act: (position: Position) => Promise<void>): Promise<void> {
    return this.command(async () => {
      const { armed, showing, position } = this.state;
      if (armed && showing.length === 0 && position) await act(position);
    });
  }

  private atQuestion(act: (step: QuestionStep, key: string) => Promise<void>): Promise<void> {
    return this.atRecall(async (position) => {
      if (position.step.kind === 'question') await act(position.step, questionKey(position));
    });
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

  private update(change?: Partial<LiveState>): void {
    this.live = { ...this.live, ...change };
    this.state = this.derive();
    this.listeners.forEach((listener) => listener());
  }
}

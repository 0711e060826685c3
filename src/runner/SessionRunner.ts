import { xor } from 'es-toolkit';
import pLimit from 'p-limit';

import { hasLevels } from '../tasks/options';
import type { LogEntry, SessionChange } from '../types/log';
import type { Item, QuestionStep, Run } from '../types/material';
import type { Result, SessionSettings } from '../types/session';
import type { Level } from '../types/stimulus';
import { judgeSelection, nextCue, offeredChoices, withChoice } from './answers';
import { type History, itemKey, type Position, questionKey, undoable } from './history';
import { Journal } from './Journal';
import { flipMove, type Moment, scoreMove } from './moves';
import { type PlaybackServices, type SoundFailure, TAP_GUARD_MS } from './Playback';
import { Presenter } from './Presenter';
import type { RunnerState } from './RunnerState';

/** After a longer pause the delay is no longer what was set, so the item starts again. */
const SHORT_PAUSE_MS = 10_000;

export interface RunnerServices extends PlaybackServices {
  newId: () => string;
  store: (change: SessionChange) => Promise<void>;
  /** A run at another level for the items left, the current one included. */
  redraw: (position: Position, level: Level) => Promise<Run>;
  /** The items, by run id, of the runs whose material may have changed since they were drawn. */
  revise: (history: History) => Record<string, Item[]>;
}

/**
 * Runs one session. Commands take their turn, check that they still apply, store their entry and only then
 * change what is on screen, so a double tap or a failed write cannot score twice or lose a score.
 */
export class SessionRunner {
  private readonly inTurn = pLimit(1);
  private readonly session: Journal;
  private readonly presenter: Presenter;
  /** Until when Resume may go on with the time that was left. */
  private resumableUntil = -Infinity;
  private pauses = 0;
  private lastTap: { choice: string; at: number } | null = null;
  /** The client's records cannot change while a runner is open, so only its first Resume looks at them. */
  private hasStarted = false;

  /** Opens paused, as a session does after a force-quit. A new session calls `start`. */
  constructor(
    readonly settings: SessionSettings,
    log: LogEntry[],
    private readonly services: RunnerServices,
  ) {
    this.session = new Journal(log, settings.delayMs, services.clock, services.store);
    this.presenter = new Presenter(this.session, settings, services);
  }

  readonly getState = (): RunnerState => this.presenter.state;

  readonly subscribe = (listener: () => void): (() => void) => this.presenter.subscribe(listener);

  start(): void {
    this.hasStarted = true;
    this.presenter.play();
  }

  begin(): Promise<void> {
    return this.atInstructions(async ({ id }) => {
      await this.append({ type: 'begin', runId: id });
      this.presenter.show('whole');
    });
  }

  beginPractice(): Promise<void> {
    return this.atInstructions(async (run) => {
      if (!run.practice) return;
      const log: LogEntry[] = [
        { type: 'start', runs: [{ ...run, items: [run.practice] }] },
        { type: 'begin', runId: run.id },
      ];
      this.presenter.practice = new Journal(log, this.settings.delayMs, this.services.clock, async () => {});
      this.presenter.show('whole');
    });
  }

  select(choice: string): void {
    const { armed, position, help, draft } = this.getState();
    const step = position?.step;
    if (!armed || step?.kind !== 'question' || !offeredChoices(step, help.cue).includes(choice)) return;
    // A hand with a tremor taps twice, and would deselect what it has just chosen.
    const at = this.services.clock.now();
    if (choice === this.lastTap?.choice && at - this.lastTap.at < TAP_GUARD_MS) return;
    this.lastTap = { choice, at };
    const selection = withChoice(step, draft.selection, choice);
    this.presenter.update({ draft: { ...draft, selection, tapMs: this.presenter.recallMs } });
  }

  tick(part: string): void {
    const { armed, draft } = this.getState();
    if (armed) this.presenter.update({ draft: { ...draft, ticks: xor(draft.ticks, [part]) } });
  }

  score(result: Result): Promise<void> {
    return this.atRecall(async (position) => {
      const refused =
        position.step.kind === 'board'
          ? result !== 'skipped'
          : result === 'correct' && this.getState().help.cue === 'answer';
      if (refused) return;
      await this.append({ type: 'move', move: scoreMove(this.moment(position), result) });
      const next = this.presenter.journal.position;
      this.presenter.show(next && itemKey(next) === itemKey(position) ? 'question' : 'whole');
    });
  }

  async scoreSelection(): Promise<void> {
    const { position, draft } = this.getState();
    const result = position?.step.kind === 'question' && judgeSelection(position.step, draft.selection);
    if (result) await this.score(result);
  }

  cue(): Promise<void> {
    return this.atQuestion(async (step, key) => {
      const cue = nextCue(step, this.getState().help.cue);
      if (!cue) return;
      await this.append({ type: 'cue', questionKey: key, cue: cue.kind });
      const { draft } = this.getState();
      const selection = draft.selection.filter((choice) => offeredChoices(step, cue.kind).includes(choice));
      this.presenter.update({
        draft: { ...draft, selection, tapMs: selection.length > 0 ? draft.tapMs : null },
      });
      this.presenter.guardTaps();
    });
  }

  repeat(): Promise<void> {
    return this.atQuestion(async (step, key) => {
      if (!step.study) return;
      await this.append({ type: 'repeat', questionKey: key });
      this.presenter.repeat(step);
    });
  }

  flip(card: number): Promise<void> {
    return this.atRecall(async (position) => {
      const flip = position.step.kind === 'board' && position.step.flip(card);
      if (!flip) return;
      const move = flipMove(this.moment(position), card, flip);
      this.presenter.update({ showing: [card] });
      await this.append({ type: 'move', move }).then(
        () => this.presenter.settleBoard(flip),
        () => this.presenter.update({ showing: [], saveFailed: true }),
      );
    });
  }

  undo(): Promise<void> {
    return this.command(async ({ canUndo, paused, phase, armed, position }) => {
      const undone = undoable(this.presenter.journal.history);
      if (!undone || !canUndo || paused || (phase === 'recall' && !armed)) return;
      const movedOn = position?.run.id !== undone.runId || position.step.item !== undone.item;
      const interruptedItem = movedOn && this.presenter.isItemSeen ? this.studiedItem() : null;
      await this.presenter.holdDuring(async () => {
        await this.append({ type: 'undo', interruptedItem });
        this.presenter.show('question', undone);
      });
    });
  }

  /** Stops everything at once. After the app has left the screen, the item starts again however short the pause. */
  pause(cause: 'clinician' | 'background' = 'clinician'): Promise<void> {
    const pauses = ++this.pauses;
    if (cause === 'background') this.resumableUntil = -Infinity;
    else if (!this.getState().paused) this.resumableUntil = this.services.clock.now() + SHORT_PAUSE_MS;
    this.presenter.pause();
    return this.command(async () => {
      this.presenter.settleBoard();
      // A finished session has nothing to pause, and must stay open to Undo.
      if (!this.session.position) this.startUnlessPausedSince(pauses);
      else if (!this.session.history.paused) await this.append({ type: 'pause' }, this.session);
    });
  }

  resume(): Promise<void> {
    const { pauses } = this;
    return this.command(async ({ paused, stage, practicing }) => {
      if (!paused || stage === 'ended') return;
      const restarts = this.services.clock.now() > this.resumableUntil;
      const interruptedItem = restarts && !practicing ? this.studiedItem() : null;
      const revised = this.hasStarted ? {} : this.services.revise(this.session.history);
      await this.append({ type: 'resume', interruptedItem, revised }, this.session);
      if (restarts) this.presenter.show('whole');
      this.startUnlessPausedSince(pauses);
    });
  }

  /** Gives the items left, the current one included, to a new run at another level. */
  changeLevel(level: Level): Promise<void> {
    return this.command(async ({ paused, practicing }) => {
      const { position } = this.session;
      if (!paused || !position || !hasLevels(position.run.options) || position.run.options.level === level)
        return;
      const seenRef = !practicing && this.presenter.isItemSeen ? position.step.itemRef : null;
      const run = await this.services.redraw(position, level);
      await this.append({ type: 'level', replaces: position.run.id, run, seenRef }, this.session);
      // The new item has yet to start, so no pause is too long for it.
      this.resumableUntil = Infinity;
      this.presenter.practice = null;
      this.presenter.show('whole');
    });
  }

  end(): Promise<void> {
    return this.command(async ({ stage }) => {
      if (stage === 'ended') return;
      await this.presenter.holdDuring(async () => {
        await this.append({ type: 'end' }, this.session);
        this.presenter.practice = null;
        this.presenter.show('whole');
      });
    });
  }

  dismiss(notice: SoundFailure): void {
    this.presenter.update({ notices: this.getState().notices.filter((other) => other !== notice) });
  }

  /** Leaves an unfinished session paused. */
  close(): Promise<void> {
    const paused = this.pause('background');
    this.presenter.release();
    return paused;
  }

  /** The app may leave the screen again while a command waits for its turn or its write. */
  private startUnlessPausedSince(pauses: number): void {
    if (pauses === this.pauses) this.start();
  }

  /** The current item, if starting it again would give the client a second look. */
  private studiedItem(): string | null {
    const position = this.presenter.journal.underWay;
    return position?.step.kind === 'question' && position.step.study ? itemKey(position) : null;
  }

  private moment(position: Position): Moment {
    const { clock, newId } = this.services;
    const { journal, recallMs } = this.presenter;
    const { draft, unspoken } = this.getState();
    return { history: journal.history, position, draft, unspoken, recallMs, date: clock.date(), newId };
  }

  private async append(entry: LogEntry, journal = this.presenter.journal): Promise<void> {
    await journal.append(entry);
    this.presenter.withNextUpdate({ saveFailed: false });
  }

  private command(act: (state: RunnerState) => Promise<void>): Promise<void> {
    return this.inTurn(() =>
      act(this.getState()).then(
        () => this.presenter.update(),
        () => this.presenter.update({ saveFailed: true }),
      ),
    );
  }

  private atInstructions(act: (run: Run) => Promise<void>): Promise<void> {
    return this.command(async ({ stage, paused, position }) => {
      if (stage === 'instructions' && !paused && position) await act(position.run);
    });
  }

  private atRecall(act: (position: Position) => Promise<void>): Promise<void> {
    return this.command(async ({ armed, showing, position }) => {
      if (armed && showing.length === 0 && position) await act(position);
    });
  }

  private atQuestion(act: (step: QuestionStep, key: string) => Promise<void>): Promise<void> {
    return this.atRecall(async (position) => {
      if (position.step.kind === 'question') await act(position.step, questionKey(position));
    });
  }
}

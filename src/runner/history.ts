import { TASKS } from '../tasks';
import type { LogEntry, Move } from '../types/log';
import type { Run, Step } from '../types/material';
import type { Response } from '../types/session';

export type Help = Pick<Response, 'cue' | 'repeats'>;

/** What a session's log adds up to. */
export interface History {
  entries: number;
  runs: Run[];
  begunRuns: string[];
  /** Runs cut short by a change of level. */
  closedRuns: string[];
  moves: Move[];
  /** By question key. Undo leaves it alone: help once given stays given. */
  help: Record<string, Help>;
  interruptedItems: string[];
  /** Items that the client had met when a change of level took them away. */
  setAsideRefs: string[];
  paused: boolean;
  ended: boolean;
}

export interface Position {
  run: Run;
  step: Step;
}

export const NO_HELP: Help = { cue: null, repeats: 0 };

const EMPTY_HISTORY: History = {
  entries: 0,
  runs: [],
  begunRuns: [],
  closedRuns: [],
  moves: [],
  help: {},
  interruptedItems: [],
  setAsideRefs: [],
  paused: false,
  ended: false,
};

const keyOf = (run: Run, item: number, ref: string): string => `${run.id}/${item}/${ref}`;

export const itemKey = ({ run, step }: Position): string => keyOf(run, step.item, step.itemRef);

export const questionKey = (position: Position): string =>
  `${itemKey(position)}/${position.step.kind === 'question' ? position.step.questionIndex : 0}`;

export const movesOf = ({ moves }: History, run: Run): Move[] =>
  moves.filter(({ runId }) => runId === run.id);

export const itemsAsked = (history: History, run: Run): number =>
  (movesOf(history, run).at(-1)?.item ?? -1) + 1;

function effectOf(history: History, entry: LogEntry): Partial<History> {
  const { runs, begunRuns, closedRuns, moves, help, interruptedItems } = history;
  switch (entry.type) {
    case 'start':
      return { runs: entry.runs };
    case 'begin':
      return { begunRuns: [...begunRuns, entry.runId] };
    case 'cue':
    case 'repeat': {
      const given = help[entry.questionKey] ?? NO_HELP;
      const more = entry.type === 'cue' ? { cue: entry.cue } : { repeats: given.repeats + 1 };
      return { help: { ...help, [entry.questionKey]: { ...given, ...more } } };
    }
    case 'move':
      return { moves: [...moves, entry.move] };
    case 'undo':
      return {
        moves: moves.slice(0, -1),
        interruptedItems: interruptedItems.concat(entry.interruptedItem ?? []),
      };
    case 'level': {
      const setAsideRefs = history.setAsideRefs.concat(entry.seenRef ?? []);
      const seenAgain = setAsideRefs.find((ref) => ref === entry.run.items[0]?.ref);
      return {
        setAsideRefs,
        interruptedItems: interruptedItems.concat(seenAgain ? keyOf(entry.run, 0, seenAgain) : []),
        runs: runs.flatMap((run) =>
          run.id === entry.replaces
            ? [{ ...run, items: run.items.slice(0, itemsAsked(history, run)) }, entry.run]
            : run,
        ),
        closedRuns: [...closedRuns, entry.replaces],
        begunRuns: begunRuns.includes(entry.replaces) ? [...begunRuns, entry.run.id] : begunRuns,
      };
    }
    case 'pause':
      return { paused: true };
    case 'resume':
      return {
        paused: false,
        runs: runs.map((run) => ({ ...run, items: entry.revised[run.id] ?? run.items })),
        interruptedItems: interruptedItems.concat(entry.interruptedItem ?? []),
      };
    case 'end':
      return { ended: true };
  }
}

export const applyEntry = (history: History, entry: LogEntry): History => ({
  ...history,
  ...effectOf(history, entry),
  entries: history.entries + 1,
});

export const replay = (log: LogEntry[]): History => log.reduce(applyEntry, EMPTY_HISTORY);

/** The step that the session stands at, or null when it is over. */
export function locate(history: History, delayMs: number): Position | null {
  if (history.ended) return null;
  for (const run of history.runs) {
    if (history.closedRuns.includes(run.id)) continue;
    const step = TASKS[run.options.taskType].nextStep(run, movesOf(history, run), delayMs);
    if (step) return { run, step };
  }
  return null;
}

/** The move that Undo would take back. */
export function undoable({ moves, closedRuns, ended }: History): Move | null {
  const last = moves.at(-1);
  return last && last.responses.length > 0 && !closedRuns.includes(last.runId) && !ended ? last : null;
}

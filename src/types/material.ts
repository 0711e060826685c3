import type { ClientRecords } from './client';
import type { AnswerFormat, CueKind, Modality, RecallOrder, Result, TaskOptions } from './session';

export type Display =
  | { kind: 'pictures' | 'words'; title: string; items: string[] }
  | { kind: 'scene'; title: string; backdrop: string; items: string[]; places: string[] }
  | { kind: 'text'; title?: string; text: string };

export interface Question {
  prompt: string;
  /** More than one for a list. */
  answer: string[];
  choices: string[];
  pictured?: boolean;
  hint?: string;
  /** The start of the answer, where the level gives it unasked. */
  lead?: string;
}

/** One presentation and what is asked about it. */
export interface Item {
  ref: string;
  display: Display;
  /** What the voice says, an utterance at a time. */
  lines: string[];
  questions: Question[];
  /** A board's cards in their places. */
  cards?: string[];
}

/** A task run with its material. */
export interface Run {
  id: string;
  options: TaskOptions;
  items: Item[];
  practice: Item | null;
}

/** What one client has met of one task. */
export interface Exposure {
  lastSeenAt: Record<string, number>;
  /** The item refs of the last two runs. */
  lastOrders: string[][];
}

export interface MaterialSource {
  records: ClientRecords;
  now: number;
}

export interface Cue {
  kind: CueKind;
  text?: string;
  choices?: string[];
}

interface StepPlace {
  /** Counted from 0. */
  item: number;
  itemRef: string;
}

export interface QuestionStep extends StepPlace {
  kind: 'question';
  /** What Present shows and says, or null where the question comes without it. */
  study: Pick<Item, 'display' | 'lines'> | null;
  delayMs: number;
  modality: Modality;
  /** Its answer stands in the order asked for. */
  question: Question;
  questionIndex: number;
  questionCount: number;
  answerFormat: AnswerFormat;
  order: RecallOrder;
  cues: Cue[];
}

export interface Flip {
  endsTurn: boolean;
  outcome: { result: Result; card: string } | null;
  /** The board stays as it is for a moment before play goes on. */
  lingers: boolean;
}

export interface BoardStep extends StepPlace {
  kind: 'board';
  title: string;
  cards: string[];
  /** The length of the grid's shorter side. */
  shortSide: number;
  matched: number[];
  /** The first card of a turn that is under way. */
  open: number | null;
  /** One name for each pair still to find. */
  pairsLeft: string[];
  /** What turning this card would do, or null where it cannot be turned. */
  flip: (card: number) => Flip | null;
}

export type Step = QuestionStep | BoardStep;

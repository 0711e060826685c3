import type { NoiseType } from './noise';
import type { Level } from './stimulus';

export const TASK_TYPES = [
  'scene',
  'object',
  'words',
  'sentences',
  'paragraph',
  'personal',
  'recent',
  'cardPair',
] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const STRATEGIES = ['none', 'repeat', 'group', 'picture', 'link', 'ask'] as const;
export type Strategy = (typeof STRATEGIES)[number];

export type Modality = 'visual' | 'auditory' | 'both';
export type AnswerFormat = 'choices' | 'open';
export type RecallOrder = 'any' | 'same' | 'reverse';
export type DelayStyle = 'blank' | 'countdown';
export type CueKind = 'hint' | 'letter' | 'choices' | 'answer';
export type Result = 'correct' | 'incorrect' | 'skipped';
export type SessionStatus = 'inProgress' | 'paused' | 'completed' | 'abandoned';

export interface TaskOptions {
  taskType: TaskType;
  level: Level;
  itemCount: number;
  modality: Modality;
  answerFormat: AnswerFormat;
  order: RecallOrder;
  delayedRecall: boolean;
  strategy: Strategy;
  /** Where the bundled order starts when randomize is off, counted from 1. */
  startItem: number;
  includeOlder: boolean;
  /** The one fact practiced by spaced retrieval, or null for ordinary practice. */
  spacedFactId: string | null;
}

export interface SessionSettings {
  presentationMs: number;
  delayMs: number;
  delayStyle: DelayStyle;
  responseLimitMs: number | null;
  noiseType: NoiseType;
  noiseVolume: number;
  randomize: boolean;
  speechRate: number;
  tasks: TaskOptions[];
}

export interface Session {
  id: string;
  clientId: string;
  startedAt: number;
  endedAt: number | null;
  status: SessionStatus;
  settings: SessionSettings;
  seed: number;
  note: string;
}

/** One task at one level. Changing the level midway starts another. */
export interface TaskRun {
  id: string;
  taskType: TaskType;
  level: Level;
  itemCount: number;
  order: number;
  options: TaskOptions;
  itemRefs: string[];
  /** Pairs of cards turned over. */
  turns: number;
}

export interface Response {
  id: string;
  taskRunId: string;
  itemRef: string;
  result: Result;
  responseMs: number;
  repeats: number;
  answeredAt: number;
  question: string;
  answer: string[];
  answerFormat: AnswerFormat;
  /** The mode really used, which is visual where speech failed. */
  modality: Modality;
  delayMs: number;
  /** The highest rung given. */
  cue: CueKind | null;
  /** The item had a second look after an interruption. */
  interrupted: boolean;
  /** How many of a list were recalled, where that was recorded. */
  recalled: number | null;
}

export interface ScoredRun extends TaskRun {
  responses: Response[];
}

export type Counts = Record<Result, number>;

/** A session as the history and the chart need it. */
export interface SessionListing extends Pick<Session, 'id' | 'clientId' | 'startedAt' | 'status'> {
  /** Those with a Response. The level is null for spaced retrieval. */
  runs: (Counts & { taskType: TaskType; level: Level | null })[];
}

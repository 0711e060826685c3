export interface Range {
  min: number;
  max: number;
  /** What a stepper's buttons add. */
  step: number;
  /** What a typed value must be a multiple of, where that is finer than the step. */
  grain?: number;
}

export const PRESENTATION_SECONDS: Range = { min: 1, max: 30, step: 0.5 };
export const DELAY_SECONDS: Range = { min: 0, max: 300, step: 1, grain: 0.5 };
export const RESPONSE_LIMIT_SECONDS: Range = { min: 5, max: 120, step: 5, grain: 1 };
export const ITEM_COUNT: Range = { min: 5, max: 30, step: 1 };
export const BOARD_COUNT: Range = { min: 1, max: 10, step: 1 };
export const NOISE_VOLUME: Range = { min: 0, max: 1, step: 0.1, grain: 0.01 };
export const TEXT_SCALE: Range = { min: 1, max: 2, step: 0.25, grain: 0.05 };
export const SPEECH_RATE: Range = { min: 0.5, max: 1.5, step: 0.1, grain: 0.05 };

export const MAX_NAME_LENGTH = 50;
export const MAX_RECORD_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_WRONG_CHOICES = 3;
export const MAX_FACTS = 500;
export const MAX_EVENTS = 5000;
export const EARLIEST_YEAR = 1900;

/** The personal and recent tasks need this many records. */
export const MIN_RECORDS = 3;
export const RECENT_DAYS = 14;
export const DELAYED_RECALL_MS = 30_000;

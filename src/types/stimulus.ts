export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];

export type BundledTaskType = 'scene' | 'object' | 'words' | 'sentences' | 'paragraph' | 'cardPair';

export interface StimulusQuestion {
  prompt: string;
  /** An array for a list, in the order it was presented. */
  answer: string | string[];
  /** Includes the answer. */
  choices: string[];
  /** Set when the choices are picture names, to be shown as pictures. */
  pictured?: boolean;
  /** The meaning cue. */
  hint: string;
}

/** One entry of `assets/stimuli/<taskType>.json`. Responses refer to its id, so ids never change. */
export interface Stimulus {
  id: string;
  taskType: BundledTaskType;
  level: Level;
  /** A scene's backdrop. */
  imageAsset?: string;
  /** A sentence or paragraph; the purpose of a list ("For the picnic"); the name of a scene or card board. */
  text: string;
  /** `text` with whatever a voice would misread spelled out. */
  audioText?: string;
  /** What kind of everyday message a paragraph is. */
  kind?: string;
  /** The words or picture names shown. */
  items?: string[];
  /** In a scene, the id of the place where each of `items` stands. */
  places?: string[];
  questions: StimulusQuestion[];
}

import type { Draft } from '../types/log';
import type { Help, Position } from './history';
import type { PlaybackState, SoundFailure } from './Playback';

/** What the runner holds that is not in the log. */
export interface LiveState {
  paused: boolean;
  draft: Draft;
  /** Cards face up beyond those of the step: one being stored, or a pair that lingers. */
  showing: number[];
  saveFailed: boolean;
  /** Each is raised once a session, and stays until dismissed. */
  notices: SoundFailure[];
}

/** All that a view may know of a running session. */
export interface RunnerState extends LiveState, PlaybackState {
  stage: 'instructions' | 'item' | 'finished' | 'ended';
  position: Position | null;
  help: Help;
  practicing: boolean;
  canUndo: boolean;
}

import type { Step } from '../types/material';
import type { SessionSettings } from '../types/session';

const READY_MS = 500;

export type Phase = 'ready' | 'present' | 'delay' | 'recall';

export interface PhasePlan {
  phase: Phase;
  /** Without one, the phase lasts until something else is loaded. */
  durationMs?: number;
  /** What is still to be spoken. */
  lines?: string[];
  /** Whether the lines are the stimulus itself, so that a failed voice changes the mode used. */
  speaksStimulus?: boolean;
  /** A time to count down on screen. Running out does nothing. */
  countdownMs?: number | null;
  /** Time already spent in the phase, when coming back to it. */
  spentMs?: number;
}

/** How a step is reached: from its start, by Repeat stimulus, or straight at its question. */
export type Approach = 'whole' | 'repeat' | 'question';

export function planPhases(
  step: Step,
  approach: Approach,
  settings: SessionSettings,
  recallMs = 0,
): PhasePlan[] {
  if (step.kind === 'board') return [{ phase: 'recall' }];

  const { study, delayMs, modality, question } = step;
  const spoken = (lines: string[]): string[] | undefined => (modality === 'visual' ? undefined : lines);
  const plan: PhasePlan[] = [];
  if (approach !== 'question') {
    plan.push({ phase: 'ready', durationMs: READY_MS });
    if (study)
      plan.push({
        phase: 'present',
        durationMs: settings.presentationMs,
        lines: spoken(study.lines),
        speaksStimulus: true,
      });
  }
  if (approach === 'whole' && delayMs > 0) {
    plan.push({
      phase: 'delay',
      durationMs: delayMs,
      countdownMs: settings.delayStyle === 'countdown' ? delayMs : null,
    });
  }
  return [
    ...plan,
    {
      phase: 'recall',
      lines: spoken([question.prompt]),
      speaksStimulus: !study,
      countdownMs: settings.responseLimitMs,
      spentMs: recallMs,
    },
  ];
}

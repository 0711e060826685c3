import type { PersonalFact } from '../types/client';
import type { Item } from '../types/material';
import type { AnswerFormat } from '../types/session';
import type { Level } from '../types/stimulus';
import { firstLetters } from './cues';
import { nextQuestion } from './questions';
import type { TaskModule } from './TaskModule';

interface Support {
  studied: boolean;
  format: AnswerFormat;
  wrongChoices: number;
  /** How much of the answer is given where there are no choices. */
  letters: number | 'half';
}

const SUPPORT: Record<Level, Support> = {
  1: { studied: true, format: 'choices', wrongChoices: 1, letters: 'half' },
  2: { studied: true, format: 'choices', wrongChoices: 3, letters: 2 },
  3: { studied: true, format: 'open', wrongChoices: 3, letters: 1 },
  4: { studied: true, format: 'open', wrongChoices: 3, letters: 0 },
  5: { studied: false, format: 'open', wrongChoices: 3, letters: 0 },
};

export function recordItem(
  { id, question, answer, choices }: PersonalFact,
  level: Level,
  hint?: string,
): Item {
  const { format, wrongChoices, letters } = SUPPORT[level];
  const hasChoices = format === 'choices' && choices.length > 0;
  return {
    ref: id,
    display: { kind: 'text', title: question, text: answer },
    lines: [question, answer],
    questions: [
      {
        prompt: question,
        answer: [answer],
        // Alphabetical, so that with randomize off the answer is not always first.
        choices: [answer, ...choices.slice(0, wrongChoices)].sort((a, b) => a.localeCompare(b)),
        hint,
        lead: hasChoices ? undefined : firstLetters(answer, letters),
      },
    ],
  };
}

/** What the tasks on a client's own facts and events share. */
export const ownRecordsTask: Omit<TaskModule, 'pool' | 'source'> = {
  modes: ['visual', 'auditory'],
  unit: 'item',
  offers: ({ level }) =>
    SUPPORT[level].studied ? ['level', 'delayedRecall', 'strategy'] : ['level', 'strategy'],
  nextStep(run, moves, delayMs) {
    const { studied, format } = SUPPORT[run.options.level];
    const step = nextQuestion(run, moves, delayMs, format);
    return step && !studied ? { ...step, study: null, delayMs: 0 } : step;
  },
};

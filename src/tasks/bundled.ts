import type { Item } from '../types/material';
import type { Stimulus } from '../types/stimulus';
import { nextQuestion } from './questions';
import type { TaskModule } from './TaskModule';

/** What the tasks on bundled stimuli share. The bank's shape is held by its test, not checked at launch. */
export function bundledTask(
  bank: unknown[],
  present: (stimulus: Stimulus) => Omit<Item, 'ref' | 'questions'>,
): TaskModule {
  const stimuli = bank as Stimulus[];
  const asksForLists = Array.isArray(stimuli[0]?.questions[0]?.answer);
  return {
    modes: ['visual'],
    unit: 'item',
    source: 'bundled',
    offers: () => [
      'level',
      'answerFormat',
      ...(asksForLists ? (['order'] as const) : []),
      'delayedRecall',
      'strategy',
      'startItem',
    ],
    pool: ({ level }) =>
      stimuli
        .filter((stimulus) => stimulus.level === level)
        .map((stimulus) => ({
          ref: stimulus.id,
          questions: stimulus.questions.map((question) => ({
            ...question,
            answer: [question.answer].flat(),
          })),
          ...present(stimulus),
        })),
    nextStep: nextQuestion,
  };
}

export const presentProse = ({ text, audioText = text }: Stimulus): Pick<Item, 'display' | 'lines'> => ({
  display: { kind: 'text', text },
  lines: audioText.split(/(?<=[.?!])(?<!\b(?:Mr|Mrs|Ms|Dr)\.)\s+/),
});

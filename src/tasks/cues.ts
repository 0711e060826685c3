import { sortBy } from 'es-toolkit';

import type { Cue, Question } from '../types/material';
import type { AnswerFormat } from '../types/session';
import { folded } from '../utils/text';

/** "on the table" is cued as "on the t…", since "o…" would help nobody. */
const SMALL_WORDS =
  /^(?:(?:a|an|the|on|in|at|by|to|of|for|under|near|next|beside|behind|his|her|their|my|your)\s+)*["“‘(]*/i;
const CLOSING_MARKS = /[\s.,!?"”’)]+$/;

function splitAnswer(answer: string): { opening: string; letters: string[] } {
  const opening = SMALL_WORDS.exec(answer)?.[0] ?? '';
  return { opening, letters: [...answer.slice(opening.length).replace(CLOSING_MARKS, '')] };
}

/** The start of an answer, never all of it; undefined where the answer is too short to have one. */
export function firstLetters(answer: string, count: number | 'half'): string | undefined {
  const { opening, letters } = splitAnswer(answer);
  const shown = Math.min(count === 'half' ? Math.ceil(letters.length / 2) : count, letters.length - 1);
  return shown > 0 ? `${opening}${letters.slice(0, shown).join('').trimEnd()}…` : undefined;
}

/** All that the letter cue gives away, which includes the small words before the letter. */
const initial = (answer: string): string => folded(firstLetters(answer, 1) ?? answer);

/** The rungs that Cue climbs, less those that are empty or would leave one possible choice. */
export function cueLadder({ answer, choices, hint, lead }: Question, format: AnswerFormat): Cue[] {
  const initials = answer.map(initial);
  const wrong = choices
    .filter((choice) => !answer.includes(choice))
    .map((choice) => ({ choice, ruledOutByLetter: !initials.includes(initial(choice)) }));
  const letters = answer.map((part) => firstLetters(part, 1));
  const letterLeavesAChoice = format === 'open' || wrong.some(({ ruledOutByLetter }) => !ruledOutByLetter);
  const keep = format === 'open' ? wrong.length : Math.floor(wrong.length / 2);
  const dropped = sortBy(wrong, ['ruledOutByLetter'])
    .slice(keep)
    .map(({ choice }) => choice);

  const ladder: Cue[] = [];
  if (hint) ladder.push({ kind: 'hint', text: hint });
  if (!lead && letters.every(Boolean) && letterLeavesAChoice)
    ladder.push({ kind: 'letter', text: letters.join('  ') });
  if (keep > 0)
    ladder.push({ kind: 'choices', choices: choices.filter((choice) => !dropped.includes(choice)) });
  return [...ladder, { kind: 'answer', text: answer.join(', ') }];
}

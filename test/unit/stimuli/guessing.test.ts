import { describe, expect, it } from '@jest/globals';
import { countBy, groupBy, meanBy, range, uniq, windowed } from 'es-toolkit';

import { QUESTION_TASKS, questionsOf, stimuliOf, TASKS, type BankQuestion } from './bank';

const EIGHT_POINTS = 0.08;

/** A client who remembers nothing picks the choices that rank lowest. */
type Rank = (choice: string, position: number) => number;

const HABITS: [string, Rank][] = [
  ['first', (_, position) => position],
  ['longest', (choice) => -choice.length],
  ['shortest', (choice) => choice.length],
];

const chance = ({ answers, choices }: BankQuestion) => answers.length / choices.length;

/** The share of the answers that a habit is expected to pick, when ties are broken at random. */
function sharePicked({ answers, choices }: BankQuestion, rank: Rank): number {
  const ranks = choices.map(rank);
  return meanBy(answers, (answer) => {
    const own = rank(answer, choices.indexOf(answer));
    const picksLeft = Math.max(0, answers.length - ranks.filter((other) => other < own).length);
    return Math.min(1, picksLeft / ranks.filter((other) => other === own).length);
  });
}

describe.each(QUESTION_TASKS)('guessing at %s questions', (task) => {
  it.each(HABITS)('by always picking the %s choice scores within 8 points of chance', (_, rank) => {
    const edge = meanBy(questionsOf(task), (question) => sharePicked(question, rank) - chance(question));
    expect(Math.abs(edge)).toBeLessThanOrEqual(EIGHT_POINTS);
  });

  it('finds the right answers spread evenly over the positions', () => {
    const bySize = groupBy(questionsOf(task), ({ choices }) => choices.length);
    const positions = Object.entries(bySize).flatMap(([size, questions]) =>
      range(Number(size)).map((position) => {
        const right = questions.filter(({ answers, choices }) => answers.includes(choices[position] ?? ''));
        return { size, position, edge: right.length / questions.length - meanBy(questions, chance) };
      }),
    );
    expect(positions.filter(({ edge }) => Math.abs(edge) > 0.05)).toEqual([]);
  });
});

describe.each(TASKS)('the wording of the %s stimuli', (task) => {
  it('has no run of five words in more than 3% of the texts', () => {
    const stimuli = stimuliOf(task);
    const runs = stimuli.flatMap(({ text }) => {
      const words = text.toLowerCase().match(/[\p{L}\d'’]+/gu) ?? [];
      return uniq(windowed(words, 5).map((run) => run.join(' ')));
    });
    const counts = Object.entries(countBy(runs, (run) => run));
    expect(counts.filter(([, count]) => count / stimuli.length > 0.03)).toEqual([]);
  });
});

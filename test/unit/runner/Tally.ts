import assert from 'node:assert/strict';

const itemOf = ({ run, step }) => `${run.id}/${step.item}`;
const questionOf = (position) => `${itemOf(position)}/${position.step.questionIndex}`;

/**
 * An onlooker's score sheet. From the screen and the taps alone it works out what should have been stored,
 * without the log or any of the app's own counting.
 */
export class Tally {
  private marks = [];
  private help = {};
  /** By item: presentations, less those that Repeat stimulus asked for. */
  private looks = {};
  /** Items that a pause, a force-quit or Undo fell on. No other may count as interrupted. */
  private disturbed = new Set();
  private phase = null;

  /** Sees every state that a view would draw. */
  watch({ phase, position, practicing, paused }) {
    if (position && !practicing) {
      if (phase === 'present' && this.phase !== 'present') this.look(position, 1);
      if (paused) this.disturbed.add(itemOf(position));
    }
    this.phase = phase;
  }

  /** How to write down a tap on this screen once it is acknowledged; nothing where it must not count. */
  entryFor({ armed, paused, phase, position, practicing, showing, canUndo, draft }, command, argument) {
    if (practicing || paused) return null;
    if (command === 'undo') return canUndo && (armed || phase !== 'recall') && (() => this.undo(position));
    if (!armed || showing.length > 0) return null;

    const { step } = position;
    if (step.kind === 'board') return this.boardEntry(position, command, argument);
    const help = (this.help[questionOf(position)] ??= { rung: -1, repeats: 0 });
    const cue = step.cues[help.rung]?.kind ?? null;
    const score = (result) =>
      !(result === 'correct' && cue === 'answer') &&
      (() => {
        const question = questionOf(position);
        assert(!this.marks.some((mark) => mark.question === question), 'A question was scored twice');
        this.mark(position, [result], { question, cue, repeats: help.repeats });
      });
    const inOrder = (list) => String(step.order === 'any' ? list.toSorted() : list);
    switch (command) {
      case 'cue':
        return cue !== 'answer' && (() => help.rung++);
      case 'repeat':
        return step.study && (() => [help.repeats++, this.look(position, -1)]);
      case 'score':
        return score(argument);
      case 'scoreSelection':
        return (
          draft.selection.length === step.question.answer.length &&
          score(inOrder(draft.selection) === inOrder(step.question.answer) ? 'correct' : 'incorrect')
        );
      default:
        return null;
    }
  }

  checkResponses(responses) {
    const line = ({ taskRunId, itemRef, result, cue, repeats }) =>
      `${taskRunId} ${itemRef} ${result} ${cue} ${repeats}`;
    assert.equal(responses.map(line).join('\n'), this.rows.map(line).join('\n'));
    this.rows.forEach(({ secondLook, disturbed }, index) => {
      if (responses[index].interrupted) assert(disturbed, 'An undisturbed item counts as interrupted');
      else assert(!secondLook, 'A second look went unrecorded');
    });
  }

  checkReport(report, responses) {
    const rows = this.rows.map((row, index) => ({ ...row, interrupted: responses[index].interrupted }));
    for (const { id, figures } of [...report.runs, { figures: report.totals }]) {
      const scored = (result) => rows.filter((row) => row.result === result && (!id || row.taskRunId === id));
      const [right, wrong, skipped] = ['correct', 'incorrect', 'skipped'].map(
        (result) => scored(result).length,
      );
      const unaided = scored('correct').filter((row) => !row.cue && !row.repeats && !row.interrupted).length;
      const percent = right + wrong > 0 ? `${Math.round((right * 100) / (right + wrong))}%` : '—';
      assert.equal(
        String(figures.slice(0, 5).map(({ value }) => value)),
        String([percent, right, wrong, skipped, unaided]),
      );
    }
    assert(
      rows.every((row) => report.runs.some(({ id }) => id === row.taskRunId)),
      'A scored run is not reported',
    );
  }

  private get rows() {
    return this.marks.flatMap((mark) => mark.results.map((result) => ({ ...mark, result })));
  }

  private boardEntry(position, command, card) {
    const { cards } = position.step;
    const flips = this.marks.filter(({ item }) => item === itemOf(position));
    const found = flips.filter(({ results }) => results[0] === 'correct').map((flip) => cards[flip.card]);
    if (command === 'score')
      return (
        card === 'skipped' &&
        (() => this.mark(position, Array(cards.length / 2 - found.length).fill('skipped')))
      );

    const first = flips.length % 2 === 1 ? flips.at(-1).card : null;
    if (command !== 'flip' || card === first || found.includes(cards[card])) return null;
    const knewPartner = flips.some((flip) => flip.card !== first && cards[flip.card] === cards[first]);
    const results = cards[card] === cards[first] ? ['correct'] : knewPartner ? ['incorrect'] : [];
    return () => this.mark(position, results, { card });
  }

  private mark(position, results, more = {}) {
    const item = itemOf(position);
    this.marks.push({
      item,
      results,
      taskRunId: position.run.id,
      itemRef: position.step.itemRef,
      secondLook: this.looks[item] > 1,
      disturbed: this.disturbed.has(item),
      cue: null,
      repeats: 0,
      ...more,
    });
  }

  private undo(position) {
    if (position) this.disturbed.add(itemOf(position));
    assert(this.marks.pop().results.length > 0, 'Undo took back something other than a score');
  }

  private look(position, count) {
    this.looks[itemOf(position)] = (this.looks[itemOf(position)] ?? 0) + count;
  }
}

/** Fills every level of a list task from its pools. */
import { range, xor } from 'es-toolkit';

import { LEVELS, type Stimulus } from '../../src/types/stimulus';
import { shuffled, type Random } from '../../src/utils/random';
import { firstDrawn, repeatsNeighbor, stimulusId } from './drawing';
import { drawList, type DrawnList, type Pool } from './drawList';
import { hasLookAlikes } from './lookAlikes';

const LISTS_PER_LEVEL = 60;
const MAX_HINT_LENGTH = 80;

const QUESTIONS = {
  object: { prompt: 'Which things did you see?', pictured: true },
  words: { prompt: 'Which words were on the list?' },
};

/** Which choice positions hold an item. Each layout comes with its opposite, so no position is favored. */
function balancedLayouts(length: number, random: Random): boolean[][] {
  const layouts = range(LISTS_PER_LEVEL / 2).flatMap(() => {
    const layout = shuffled(range(length * 2), random).map((rank) => rank < length);
    return [layout, layout.map((holdsItem) => !holdsItem)];
  });
  return shuffled(layouts, random);
}

function layOut({ items, wrong }: DrawnList, layout: boolean[], random: Random): string[] {
  const itemsLeft = shuffled(items, random);
  const wrongLeft = [...wrong];
  return layout.flatMap((holdsItem) => (holdsItem ? itemsLeft : wrongLeft).splice(0, 1));
}

function hasUsableHint({ items, wrong, hint }: DrawnList): boolean {
  return hint.length <= MAX_HINT_LENGTH && ![...items, ...wrong].some((name) => hint.includes(name));
}

export function makeLists(taskType: keyof typeof QUESTIONS, pools: Pool[], random: Random): Stimulus[] {
  // The purposes take turns across all levels, so each is used about equally often.
  const turns = shuffled(pools, random);
  const nextPool = (): Pool => {
    const pool = turns.shift();
    if (!pool) throw new Error(`There are no pools for ${taskType}`);
    turns.push(pool);
    return pool;
  };

  return LEVELS.flatMap((level) => {
    const stimuli: Stimulus[] = [];
    const fits = (list: DrawnList) =>
      hasUsableHint(list) &&
      !(taskType === 'object' && hasLookAlikes([...list.items, ...list.wrong])) &&
      !repeatsNeighbor(list.items, stimuli, LISTS_PER_LEVEL) &&
      stimuli.every(({ items = [] }) => xor(items, list.items).length > 0);

    for (const layout of balancedLayouts(level + 1, random)) {
      const pool = nextPool();
      const list = firstDrawn(`"${pool.purpose}" at level ${level}`, () => {
        const drawn = drawList(pool, level, random);
        return drawn && fits(drawn) ? drawn : undefined;
      });
      stimuli.push({
        id: stimulusId({ taskType, level }, stimuli.length),
        taskType,
        level,
        text: pool.purpose,
        items: list.items,
        questions: [
          {
            ...QUESTIONS[taskType],
            answer: list.items,
            choices: layOut(list, layout, random),
            hint: list.hint,
          },
        ],
      });
    }
    return stimuli;
  });
}

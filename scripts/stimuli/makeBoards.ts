/** Draws one matching-card board for each theme at each level. */
import catalog from '../../assets/pictures/catalog.json';
import { LEVELS, type Level, type Stimulus } from '../../src/types/stimulus';
import { shuffled, type Random } from '../../src/utils/random';
import { firstDrawn, repeatsNeighbor, stimulusId } from './drawing';
import { hasLookAlikes } from './lookAlikes';

const PAIRS: Record<Level, number> = { 1: 2, 2: 3, 3: 6, 4: 8, 5: 10 };

/** Each theme, with the catalog categories that it draws on. */
const THEMES: Record<string, string[]> = {
  'The fruit stand': ['fruit'],
  'In the kitchen': ['kitchen'],
  'Getting around': ['transport'],
  'In the closet': ['clothing', 'accessories'],
  'In the workshop': ['tools'],
  'The vegetable patch': ['vegetables'],
  'Around the house': ['household', 'furniture', 'electronics'],
  'In the garden': ['garden'],
  'At the desk': ['office'],
  'Something to eat': ['food', 'bakery'],
  'In the bathroom': ['bathroom'],
  Animals: ['animals'],
  'Hobbies and games': ['leisure', 'music'],
};

function withoutLookAlikes(names: string[]): string[] {
  const kept: string[] = [];
  for (const name of names) if (!hasLookAlikes([...kept, name])) kept.push(name);
  return kept;
}

export function makeBoards(random: Random): Stimulus[] {
  const taskType = 'cardPair';
  const themes = Object.entries(THEMES);

  return LEVELS.flatMap((level) => {
    const boards: Stimulus[] = [];
    for (const [text, categories] of themes) {
      const names = catalog.filter(({ category }) => categories.includes(category)).map(({ name }) => name);
      const items = firstDrawn(`"${text}" at level ${level}`, () => {
        const drawn = withoutLookAlikes(shuffled(names, random)).slice(0, PAIRS[level]);
        const fits = drawn.length === PAIRS[level] && !repeatsNeighbor(drawn, boards, themes.length);
        return fits ? drawn : undefined;
      });
      boards.push({
        id: stimulusId({ taskType, level }, boards.length),
        taskType,
        level,
        text,
        items,
        questions: [],
      });
    }
    return boards;
  });
}

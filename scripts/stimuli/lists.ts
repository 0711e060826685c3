/**
 * Writes the object, word and card stimuli from the model-written pools: `npx tsx scripts/stimuli/lists.ts`.
 * The same pools and catalog always give the same files. After a change to either, existing ids get new lists.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { seededRandom } from '../../src/utils/random';
import { makeBoards } from './makeBoards';
import { makeLists } from './makeLists';
import objectPools from './pools/object.json';
import wordPools from './pools/words.json';

const banks = {
  object: makeLists('object', objectPools, seededRandom(1)),
  words: makeLists('words', wordPools, seededRandom(2)),
  cardPair: makeBoards(seededRandom(3)),
};

for (const [taskType, stimuli] of Object.entries(banks)) {
  const lines = stimuli.map((stimulus) => JSON.stringify(stimulus)).join(',\n');
  writeFileSync(path.join(__dirname, `../../assets/stimuli/${taskType}.json`), `[\n${lines}\n]\n`);
  console.log(`Wrote ${stimuli.length} ${taskType} stimuli`);
}

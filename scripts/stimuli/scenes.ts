/**
 * Writes `assets/stimuli/scene.json`. Run it with `npx tsx scripts/stimuli/scenes.ts`.
 * The same rooms, places and picture catalog always give the same file.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { LEVELS } from '../../src/types/stimulus';
import { seededRandom } from '../../src/utils/random';
import { composeLevel } from './scene/composeLevel';

const SEED = 4100;

const stimuli = LEVELS.flatMap((level) => composeLevel(level, seededRandom(SEED + level)));
const lines = stimuli.map((stimulus) => JSON.stringify(stimulus));
writeFileSync(path.join(__dirname, '../../assets/stimuli/scene.json'), `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${stimuli.length} scenes`);

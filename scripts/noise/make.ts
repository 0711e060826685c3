// Makes the loops in assets/noise, the same on every run. Needs flite: npx tsx scripts/noise/make.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { loudness } from './loudness';
import { RECIPES } from './recipes';
import { amplify, fromDecibels } from './signal';
import { encodeWav } from './wav';

const TARGET_LUFS = -23;
const SEED = 1;

for (const [name, recipe] of Object.entries(RECIPES)) {
  const generator = mersenne(SEED);
  const loop = recipe((min, max) => min + (max - min) * uniformFloat64(generator));
  const file = join(__dirname, '../../assets/noise', `${name}.wav`);
  writeFileSync(file, encodeWav(amplify(loop, fromDecibels(TARGET_LUFS - loudness(loop)))));
  console.log(file);
}

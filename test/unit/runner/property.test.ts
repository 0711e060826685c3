import { expect, it } from '@jest/globals';

import { TASK_TYPES } from '../../../src/types/session';
import { playRandomSessions } from './playRandomSessions';

const RUNS = Number(process.env.RUNS ?? 200);
const SEED = Number(process.env.SEED ?? 1948);

it(
  `stores and reports what an onlooker tallies, over ${RUNS} random sessions`,
  async () => {
    expect(await playRandomSessions(RUNS, SEED)).toEqual(new Set([...TASK_TYPES, 'Spaced retrieval']));
  },
  60_000 + RUNS * 200,
);

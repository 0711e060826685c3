import { expect, it } from '@jest/globals';

import { adviseLevel } from '../../../src/tasks/levelAdvice';

const ANSWERS = {
  right: {},
  wrong: { result: 'incorrect' },
  skipped: { result: 'skipped' },
  cued: { cue: 'hint' },
  repeated: { repeats: 1 },
  interrupted: { interrupted: true },
};

const run = (level, counts) => ({
  level,
  responses: Object.entries(counts).flatMap(([kind, count]) =>
    Array(count).fill({ result: 'correct', cue: null, repeats: 0, interrupted: false, ...ANSWERS[kind] }),
  ),
});
const strong = (level) => run(level, { right: 8, wrong: 2 });

it.each([
  ['two runs at 80%', 3, 'up', [strong(2), strong(2)]],
  ['80% with skips left out', 3, 'up', [run(2, { right: 12, wrong: 3, skipped: 9 }), strong(2)]],
  ['one such run', 2, 'stay', [strong(2)]],
  ['79%', 2, 'stay', [run(2, { right: 23, wrong: 6 }), strong(2)]],
  ['a weaker run before', 2, 'stay', [strong(2), run(2, { right: 2, wrong: 8 })]],
  ['runs at different levels', 2, 'stay', [strong(2), strong(1)]],
  ['nine scored answers', 2, 'stay', [run(2, { right: 9, skipped: 1 }), strong(2)]],
  ['too much help', 2, 'stay', [run(2, { right: 7, cued: 1, repeated: 1, interrupted: 1 }), strong(2)]],
  ['the top level', 5, 'stay', [strong(5), strong(5)]],
  ['exactly 50%', 2, 'stay', [run(2, { right: 5, wrong: 5 })]],
  ['under 50% without help', 1, 'down', [run(2, { right: 5, cued: 6 }), strong(2)]],
  ['nine misses', 2, 'stay', [run(2, { wrong: 9 })]],
  ['the bottom level', 1, 'stay', [run(1, { wrong: 10 })]],
])('after %s suggests level %i', (_, level, reason, newestFirst) => {
  expect(adviseLevel(newestFirst)).toMatchObject({ level, reason });
});

it('suggests nothing for a task that was never run', () => {
  expect(adviseLevel([])).toBeNull();
});

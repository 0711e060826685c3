import { describe, expect, it } from '@jest/globals';
import { countBy, maxBy, mean, meanBy, minBy, range, uniq, uniqBy, zip } from 'es-toolkit';
import { parse } from 'react-native-svg';

import catalog from '../../assets/pictures/catalog.json';
import bank from '../../assets/stimuli/scene.json';
import { visibleBounds } from '../../scripts/pictures/visibleBounds';
import { hasLookAlikes } from '../../scripts/stimuli/lookAlikes';
import { ROOMS, thingsAt } from '../../scripts/stimuli/scene/rooms';
import type { Bounds } from '../../src/types/picture';
import { LEVELS } from '../../src/types/stimulus';
import { backdropArt, pictureArt } from '../../src/utils/pictureArt';
import { describeScene, SCENE_SIZE, sceneSvg } from '../../src/utils/sceneArt';
import { placeOf, PLACES, placeThing } from '../../src/utils/sceneLayout';

const scenes = bank.map((stimulus) => ({ ...stimulus, backdrop: stimulus.imageAsset }));
type BankScene = (typeof scenes)[number];

const atLevel = (level: number): BankScene[] => scenes.filter((scene) => scene.level === level);

/** Every thing at every place where it may be put. */
const allowed = ROOMS.flatMap((room) =>
  Object.entries(PLACES[room.backdrop] ?? {}).flatMap(([id, place]) =>
    thingsAt(room, id).map((name) => ({
      backdrop: room.backdrop,
      place,
      claim: `${name} ${place.phrase}`,
      ...placeThing(name, place),
    })),
  ),
);

/** What picking a choice asserts: "teapot on the table". */
function claimOf(prompt: string, choice: string): string {
  const [, phrase, name] = /^(?:What was (.+)|Where (?:was|were) the (.+))\?$/.exec(prompt) ?? [];
  return phrase ? `${choice} ${phrase}` : `${name} ${choice}`;
}

function drawn({ backdrop, items, places }: BankScene): [name: string, phrase: string][] {
  return zip(items, places).map(([name, id]) => [name, placeOf(backdrop, id).phrase]);
}

function overlap([ax, ay, aw, ah]: Bounds, [bx, by, bw, bh]: Bounds): boolean {
  return ax < bx + bw && bx < ax + aw && ay < by + bh && by < ay + ah;
}

describe.each(Object.entries(PLACES))('the %s backdrop', (id, places) => {
  it('has at least seven places, each with a short phrase of its own', () => {
    const phrases = Object.values(places).map(({ phrase }) => phrase);
    expect(phrases.length).toBeGreaterThanOrEqual(7);
    expect(uniq(phrases).filter(({ length }) => length <= 20)).toEqual(phrases);
  });

  it('is a small drawing of plain shapes', () => {
    const tags = backdropArt(id).match(/(?<=<)\w+/g) ?? [];
    expect(tags.length).toBeLessThanOrEqual(120);
    expect(['circle', 'ellipse', 'path', 'rect']).toEqual(expect.arrayContaining(uniq(tags)));
    expect(backdropArt(id)).not.toMatch(/\b(style|class|filter)=/);
  });
});

describe('placing things', () => {
  it('keeps each inside the canvas and large enough to see', () => {
    const misplaced = allowed.filter(
      ({ box: [x, y, width, height] }) =>
        Math.min(x, y) < 0 ||
        x + width > SCENE_SIZE.width ||
        y + height > SCENE_SIZE.height ||
        Math.max(width, height) < 105,
    );
    expect(misplaced.map(({ claim }) => claim)).toEqual([]);
  });

  it('never lets things at two places overlap', () => {
    const clashes = allowed.flatMap((a) =>
      allowed
        .filter((b) => a.backdrop === b.backdrop && a.place !== b.place && overlap(a.box, b.box))
        .map((b) => `${a.backdrop}: ${a.claim}, ${b.claim}`),
    );
    expect(clashes).toEqual([]);
  });

  it('knows the visible shape of each thing as it is turned', () => {
    for (const { claim, art } of uniqBy(allowed, ({ art }) => art.body)) {
      expect({ claim, bounds: art.bounds }).toEqual({ claim, bounds: visibleBounds(art.body) });
    }
  });

  it('leaves nothing floating', () => {
    for (const { place, box } of allowed) {
      const [, top, , height] = box;
      if (place.mount === 'inside') expect(top + height).toBeGreaterThan(place.y);
      else expect(place.mount === 'hang' ? top : top + height).toBeCloseTo(place.y);
    }
  });
});

describe('drawing a scene', () => {
  it('gives markup that react-native-svg reads, with every thing and no id twice', () => {
    for (const scene of scenes) {
      const svg = sceneSvg(scene);
      const ids = svg.match(/ id="[^"]+"/g) ?? [];
      expect(parse(svg)?.props.viewBox).toBe('0 0 1200 800');
      expect(scene.items.filter((name) => svg.includes(pictureArt(name).body))).toEqual(scene.items);
      expect(uniq(ids)).toEqual([...ids]);
    }
  });

  it('says what is where', () => {
    const scene = { backdrop: 'kitchen', items: ['teapot', 'bucket'], places: ['stove', 'under-table'] };
    expect(describeScene(scene)).toBe('Teapot on the stove. Bucket under the table.');
  });

  it('refuses a place that the room lacks', () => {
    expect(() => sceneSvg({ backdrop: 'garden', items: ['hat'], places: ['stove'] })).toThrow('no place');
  });
});

describe('the scene bank', () => {
  it('uses ten rooms, and never the same one twice in a row', () => {
    expect(uniq(scenes.map(({ backdrop }) => backdrop))).toHaveLength(10);
    for (const level of LEVELS) {
      const rooms = atLevel(level).map(({ backdrop }) => backdrop);
      expect(rooms.filter((room, index) => room === rooms.at(index - 1))).toEqual([]);
    }
  });

  it('has as its answer the one choice that is drawn', () => {
    for (const scene of scenes) {
      const facts = drawn(scene).map((fact) => fact.join(' '));
      for (const { prompt, choices, answer } of scene.questions) {
        expect(choices.filter((choice) => facts.includes(claimOf(prompt, choice)))).toEqual([answer]);
      }
    }
  });

  it('offers only choices that could have been drawn', () => {
    const possible = new Set(allowed.map(({ backdrop, claim }) => `${backdrop}: ${claim}`));
    const offered = scenes.flatMap(({ backdrop, questions }) =>
      questions.flatMap(({ prompt, choices }) =>
        choices.map((one) => `${backdrop}: ${claimOf(prompt, one)}`),
      ),
    );
    expect(offered.filter((claim) => !possible.has(claim))).toEqual([]);
  });

  it('keeps look-alikes apart', () => {
    const confusing = scenes.filter(({ items, questions }) =>
      questions.some(({ prompt, choices }) =>
        hasLookAlikes([...items, ...(/^What/.test(prompt) ? choices : [])]),
      ),
    );
    expect(confusing).toEqual([]);
  });

  it('gives no answer away in a hint or in another question', () => {
    for (const scene of scenes) {
      for (const question of scene.questions) {
        const subject = drawn(scene).filter(
          (fact) => fact.join(' ') === claimOf(question.prompt, question.answer),
        );
        const others = scene.questions.filter((other) => other !== question);
        for (const part of subject.flat()) {
          expect(others.flatMap(({ choices }) => choices)).not.toContain(part);
          expect(others.map(({ prompt, hint }) => `${prompt} ${hint}`).join(' ')).not.toMatch(
            RegExp(`\\b${part}\\b`),
          );
        }
        expect(question.hint).not.toContain(question.answer.replace(/^\w+ the /, ''));
      }
    }
  });

  it('brings wrong pictures closer with each level', () => {
    const category = new Map(catalog.map((picture) => [picture.name, picture.category]));
    const closeness = LEVELS.map((level) =>
      mean(
        atLevel(level).flatMap(({ items, questions }) =>
          questions.flatMap(({ answer, choices }) =>
            choices
              .filter((choice) => choice !== answer && category.has(choice))
              .map(
                (choice) =>
                  Number(category.get(choice) === category.get(answer)) + Number(items.includes(choice)),
              ),
          ),
        ),
      ),
    );
    expect(uniq(closeness).sort((a, b) => a - b)).toEqual(closeness);
  });
});

describe.each([
  { level: 1, things: 2, questionCount: 1, choiceCount: 3 },
  { level: 2, things: 3, questionCount: 2, choiceCount: 3 },
  { level: 3, things: 4, questionCount: 2, choiceCount: 4 },
  { level: 4, things: 5, questionCount: 3, choiceCount: 4 },
  { level: 5, things: 6, questionCount: 3, choiceCount: 4 },
])('scenes at level $level', ({ level, things, questionCount, choiceCount }) => {
  const asked = atLevel(level).flatMap(({ questions }) =>
    questions.map(({ prompt, choices, answer }) => ({ prompt, choices, answer })),
  );

  it('follow the level table', () => {
    expect(atLevel(level).map(({ id }) => id)).toEqual(
      range(1, 41).map((number) => `scene-${level}-${String(number).padStart(2, '0')}`),
    );
    for (const { items, places, questions } of atLevel(level)) {
      expect([items, places, uniq(items), uniq(places)].map(({ length }) => length)).toEqual(
        Array(4).fill(things),
      );
      expect(questions.map(({ choices }) => uniq(choices).length)).toEqual(
        Array(questionCount).fill(choiceCount),
      );
    }
  });

  it('ask both what and where', () => {
    const { What, Where } = countBy(asked, ({ prompt }) => prompt.replace(/ .*/, ''));
    expect(What).toBeGreaterThanOrEqual(asked.length / 3);
    expect(Where).toBeGreaterThanOrEqual(asked.length / 3);
  });

  it('cannot be answered by position or length', () => {
    const strategies: ((choices: string[]) => string | undefined)[] = [
      ...range(choiceCount).map((position) => (choices: string[]) => choices[position]),
      (choices) => maxBy(choices, ({ length }) => length),
      (choices) => minBy(choices, ({ length }) => length),
    ];
    for (const pick of strategies) {
      const score = meanBy(asked, ({ choices, answer }) => Number(pick(choices) === answer));
      expect(Math.abs(score - 1 / choiceCount)).toBeLessThan(0.08);
    }
  });
});

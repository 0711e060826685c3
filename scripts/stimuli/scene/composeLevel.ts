import { compact, minBy, range } from 'es-toolkit';

import type { Level, Stimulus } from '../../../src/types/stimulus';
import { type Random, shuffled } from '../../../src/utils/random';
import { stimulusId } from '../drawing';
import { arrange } from './arrange';
import { costOf, type Draft } from './cost';
import { LEVEL_RULES } from './levels';
import { askAbout } from './questions';
import { ROOMS } from './rooms';

const SCENES_PER_ROOM = 4;
const TRIES_PER_SCENE = 600;

/** Deals every value once, in a shuffled order, before dealing any again. */
function* evenly<T>(values: readonly T[], random: Random): Generator<T, never> {
  for (;;) yield* shuffled(values, random);
}

function toStimulus({ room, placed, asked }: Draft, level: Level, index: number): Stimulus {
  return {
    id: stimulusId({ taskType: 'scene', level }, index),
    taskType: 'scene',
    level,
    imageAsset: room.backdrop,
    text: room.name,
    items: placed.map(({ thing }) => thing),
    places: placed.map(({ place }) => place),
    questions: asked.map(({ question }) => question),
  };
}

/** Goes around the rooms, and keeps the best of many random arrangements for each scene. */
export function composeLevel(level: Level, random: Random): Stimulus[] {
  const rule = LEVEL_RULES[level];
  const patterns = evenly(rule.patterns, random);
  const slots = range(rule.closeness.length + 1);
  const positions = { what: evenly(slots, random), where: evenly(slots, random) };

  const kept: Draft[] = [];
  for (const room of range(SCENES_PER_ROOM).flatMap(() => ROOMS)) {
    const plans = patterns.next().value.map((kind) => ({
      kind,
      position: positions[kind].next().value,
      closeness: shuffled(rule.closeness, random),
    }));
    const drafts = range(TRIES_PER_SCENE).map(() => {
      const placed = arrange(room, rule.things, random);
      const asked = askAbout(room, placed, plans, random);
      return asked && { room, placed, asked };
    });
    const best = minBy(compact(drafts), (draft) => costOf(draft, kept));
    if (!best) throw new Error(`${room.name} allows no fair questions at level ${level}`);
    // A screen reader lists the things in order, and the ones asked about must not always come first.
    kept.push({ ...best, placed: shuffled(best.placed, random) });
  }
  return kept.map((draft, index) => toStimulus(draft, level, index));
}

import { minBy, zip } from 'es-toolkit';

import type { StimulusQuestion } from '../../../src/types/stimulus';
import { type Random, shuffled } from '../../../src/utils/random';
import { placeOf } from '../../../src/utils/sceneLayout';
import type { Placed } from './arrange';
import type { QuestionKind } from './levels';
import { placeHint } from './placeHints';
import { placesFor, type Room, thingsAt } from './rooms';
import { isPlural, pictureOf, standsApart } from './things';

/** What is settled about a question before its scene is arranged. */
export interface QuestionPlan {
  kind: QuestionKind;
  /** Where the answer stands among the choices. */
  position: number;
  closeness: number[];
}

export interface Asked {
  question: StimulusQuestion & { answer: string };
  /** How far the wrong choices are from the closeness that was planned. */
  misfit: number;
}

interface Setting {
  room: Room;
  placed: Placed[];
  /** What any question is about, or already offers. Nothing is named twice, so nothing can be ruled out. */
  spent: { things: string[]; places: string[] };
  random: Random;
}

/** Places whose anchors are nearer than this count as neighbors. */
const NEIGHBOR_DISTANCE = 400;

function pickChoices(
  answer: string,
  candidates: string[],
  plan: QuestionPlan,
  closenessOf: (candidate: string) => number,
  canJoin: (candidate: string, picked: string[]) => boolean,
): { choices: string[]; misfit: number } | undefined {
  const choices: string[] = [];
  let misfit = 0;
  for (const wanted of plan.closeness) {
    const gap = (candidate: string): number => Math.abs(closenessOf(candidate) - wanted);
    const open = candidates.filter((candidate) => canJoin(candidate, choices));
    const best = minBy(open, gap);
    if (!best) return undefined;
    choices.push(best);
    misfit += gap(best);
  }
  choices.splice(plan.position, 0, answer);
  return { choices, misfit };
}

/** A wrong thing is closer if it is of the same kind, and closer if it stood elsewhere in the scene. */
function askWhat({ thing, place }: Placed, plan: QuestionPlan, setting: Setting): Asked | undefined {
  const { room, placed, spent, random } = setting;
  const { category, hint } = pictureOf(thing);
  const shown = placed.map((other) => other.thing);
  const candidates = thingsAt(room, place).filter((name) => shown.includes(name) || standsApart(name, shown));
  const picked = pickChoices(
    thing,
    shuffled(candidates, random),
    plan,
    (name) => Number(pictureOf(name).category === category) + Number(shown.includes(name)),
    (name, others) => !spent.things.includes(name) && standsApart(name, others),
  );
  if (!picked) return undefined;

  const { choices, misfit } = picked;
  spent.things.push(...choices);
  const prompt = `What was ${placeOf(room.backdrop, place).phrase}?`;
  return { question: { prompt, answer: thing, choices, pictured: true, hint }, misfit };
}

/** A wrong place is closer if it is a neighbor, and closer if something else stood there. */
function askWhere({ thing, place }: Placed, plan: QuestionPlan, setting: Setting): Asked | undefined {
  const { room, placed, spent, random } = setting;
  const here = placeOf(room.backdrop, place);
  const isNeighbor = (id: string): boolean => {
    const { x, y } = placeOf(room.backdrop, id);
    return Math.hypot(x - here.x, y - here.y) < NEIGHBOR_DISTANCE;
  };
  const picked = pickChoices(
    place,
    shuffled(placesFor(room, thing), random),
    plan,
    (id) => Number(isNeighbor(id)) + Number(placed.some((other) => other.place === id)),
    (id, others) => !spent.places.includes(id) && !others.includes(id),
  );
  if (!picked) return undefined;

  spent.places.push(...picked.choices);
  return {
    question: {
      prompt: `Where ${isPlural(thing) ? 'were' : 'was'} the ${thing}?`,
      answer: here.phrase,
      choices: picked.choices.map((id) => placeOf(room.backdrop, id).phrase),
      hint: placeHint(place),
    },
    misfit: picked.misfit,
  };
}

/** A hint such as "A bag for a wallet and keys" would mislead, or give away another question. */
function hintsNameAChoice(asked: Asked[], { spent }: Setting): boolean {
  const names = [...spent.things, ...spent.places];
  return asked.some(({ question }) => names.some((name) => question.hint.toLowerCase().includes(name)));
}

/** Asks about the first of the placed things, or gives nothing if they allow no fair set of questions. */
export function askAbout(
  room: Room,
  placed: Placed[],
  plans: QuestionPlan[],
  random: Random,
): Asked[] | undefined {
  const subjects = placed.slice(0, plans.length);
  const spent = { things: subjects.map(({ thing }) => thing), places: subjects.map(({ place }) => place) };
  const setting = { room, placed, spent, random };
  const asked: Asked[] = [];
  for (const [subject, plan] of zip(subjects, plans)) {
    const next = (plan.kind === 'what' ? askWhat : askWhere)(subject, plan, setting);
    if (!next) return undefined;
    asked.push(next);
  }
  return hintsNameAChoice(asked, setting) ? undefined : asked;
}

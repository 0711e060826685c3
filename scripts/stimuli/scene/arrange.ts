import { type Random, shuffled } from '../../../src/utils/random';
import { PLACES } from '../../../src/utils/sceneLayout';
import { type Room, thingsAt } from './rooms';
import { standsApart } from './things';

export interface Placed {
  thing: string;
  place: string;
}

/** Puts `count` things in the room, one to a place, each where it could really be. */
export function arrange(room: Room, count: number, random: Random): Placed[] {
  const placed: Placed[] = [];
  for (const place of shuffled(Object.keys(PLACES[room.backdrop] ?? {}), random)) {
    const taken = placed.map(({ thing }) => thing);
    const thing = shuffled(thingsAt(room, place), random).find((name) => standsApart(name, taken));
    if (thing) placed.push({ thing, place });
    if (placed.length === count) return placed;
  }
  throw new Error(`${room.name} has too few things to fill ${count} places`);
}

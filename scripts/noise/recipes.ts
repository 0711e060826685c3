import type { NoiseLoop } from '../../src/types/noise';
import { crockery } from './crockery';
import { BROADCAST } from './lines';
import { bandPass, hiss, LOOP_SECONDS, mix, type Random, reverberation, type Signal } from './signal';
import { babble, monologue } from './talkers';
import { vehicle } from './vehicle';

const VEHICLES = 7;

/** Bass is cut throughout: a tablet's speaker loses it, and the loop would sound softer than it measures. */
export const RECIPES: Record<NoiseLoop, (random: Random) => Signal> = {
  cafe(random) {
    const room = mix([bandPass(babble(6, random), 550, 7000), 0], [crockery(random), -9]);
    return mix([room, 0], [reverberation(room, 0.7, random), -2]);
  },

  traffic(random) {
    const vehicles = Array.from({ length: VEHICLES }, (_, index): [Signal, number] => [
      vehicle(((index + random(0, 0.7)) * LOOP_SECONDS) / VEHICLES, random),
      random(-5, 0),
    ]);
    return mix(...vehicles, [bandPass(hiss(random), 150, 400), -6]);
  },

  tv(random) {
    const presenter = monologue(BROADCAST, { voice: 'rms', speed: 1.05, pause: 0, start: 0 });
    // Rounding off the peaks does what a broadcast compressor and a small loudspeaker would.
    const compressed = mix([bandPass(presenter, 500, 5000), -8]).map(Math.tanh);
    const set = bandPass(compressed, 400, 4500);
    return mix([set, 0], [reverberation(set, 0.4, random), -10], [bandPass(hiss(random), 300, 4000), -36]);
  },

  crowd(random) {
    const hall = bandPass(babble(32, random), 600, 4000);
    return mix([hall, -6], [reverberation(hall, 1.8, random), 0]);
  },

  white: hiss,
};

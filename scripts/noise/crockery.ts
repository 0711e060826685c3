import { sumBy } from 'es-toolkit';

import { addTo, LOOP_SECONDS, type Random, render, samplesIn, type Signal, silence, sine } from './signal';

/** China rings at overtones that are not whole multiples of its pitch. */
const OVERTONES = [1, 1.58, 2.32, 3.07];

function clink(random: Random): Signal {
  const pitch = random(1700, 3300);
  const ringSeconds = random(0.02, 0.09);
  const partials = OVERTONES.map((ratio) => ({
    ratio: ratio * random(0.96, 1.04),
    gain: random(0.4, 1) / ratio,
  }));
  return render(8 * ringSeconds, (time) =>
    sumBy(
      partials,
      ({ ratio, gain }) => gain * sine(pitch * ratio, time) * Math.exp((-time * ratio) / ringSeconds),
    ),
  );
}

/** Cups set down and stirred: runs of one to five clinks, each fainter than the last. */
export function crockery(random: Random): Signal {
  const loop = silence();
  for (let time = random(0.2, 1); time < LOOP_SECONDS; time += random(0.3, 1.7)) {
    const sound = clink(random);
    const [strikes, interval, gain] = [random(0, 5), random(0.07, 0.22), random(0.4, 1)];
    for (let strike = 0; strike < strikes; strike++) {
      addTo(loop, sound, samplesIn(time + interval * (strike + random(0, 0.2))), gain * 0.75 ** strike);
    }
  }
  return loop;
}

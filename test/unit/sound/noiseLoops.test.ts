import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from '@jest/globals';
import { mean, range, sum, sumBy } from 'es-toolkit';

import { loudness } from '../../../scripts/noise/loudness';
import {
  fromDecibels,
  render,
  rms,
  SAMPLE_RATE,
  samplesIn,
  type Signal,
  sine,
} from '../../../scripts/noise/signal';
import { decodeWav } from '../../../scripts/noise/wav';
import { NOISE_TYPES } from '../../../src/types/noise';

/** The power of the component that fits `cycles` times into the signal. */
function powerAt(signal: Signal, cycles: number): number {
  const step = (2 * Math.PI * cycles) / signal.length;
  const along = (wave: (angle: number) => number) =>
    signal.reduce((total, value, index) => total + value * wave(step * index), 0) / signal.length;
  return 2 * (along(Math.cos) ** 2 + along(Math.sin) ** 2);
}

const slices = (signal: Signal, length: number, every = length): Signal[] =>
  range(0, signal.length - length + 1, every).map((start) => signal.subarray(start, start + length));

/** The power centroid, in hertz. */
function brightness(signal: Signal): number {
  const size = 128;
  const frames = slices(signal, size, samplesIn(0.1)).map((frame) =>
    frame.map((value, index) => value * Math.sin((Math.PI * index) / size) ** 2),
  );
  const powers = range(size / 2).map((bin) => sumBy(frames, (frame) => powerAt(frame, bin)));
  return ((sum(powers.map((power, bin) => power * bin)) / sum(powers)) * SAMPLE_RATE) / size;
}

/** How deeply the level rises and falls at these rates, as a share of its mean. */
function modulation(signal: Signal, fromHertz: number, toHertz: number): number {
  const levels = slices(signal, samplesIn(0.025)).map(rms);
  const envelope = Float64Array.from(levels);
  const cycles = (hertz: number) => Math.round((hertz * signal.length) / SAMPLE_RATE);
  return (
    Math.sqrt(sumBy(range(cycles(fromHertz), cycles(toHertz)), (n) => powerAt(envelope, n))) / mean(levels)
  );
}

const loops = NOISE_TYPES.filter((name) => name !== 'none').map((name) => {
  const { signal, sampleRate } = decodeWav(
    readFileSync(join(__dirname, `../../../assets/noise/${name}.wav`)),
  );
  const traits = {
    brightness: brightness(signal),
    syllables: modulation(signal, 2, 8),
    swells: modulation(signal, 0.05, 0.5),
  };
  return { name, signal, sampleRate, traits };
});

it("measures the standard's reference tone at -3.01 LUFS, and leaves silence out", () => {
  expect(loudness(render(2, (time) => sine(997, time)))).toBeCloseTo(-3.01, 1);
  expect(loudness(render(8, (time) => (time < 4 ? sine(997, time) : 0)))).toBeCloseTo(-3.01, 0);
});

describe.each(loops)('$name', ({ name, signal, sampleRate, traits }) => {
  it('lasts at least 30 s', () => {
    expect(sampleRate).toBe(SAMPLE_RATE);
    expect(signal.length / sampleRate).toBeGreaterThanOrEqual(30);
  });

  it('is at -23 ±1 LUFS, and peaks at -3 dBFS at most', () => {
    expect(Math.abs(loudness(signal) + 23)).toBeLessThanOrEqual(1);
    const ceiling = fromDecibels(-3);
    expect(signal.find((value) => value > ceiling || value < -ceiling)).toBeUndefined();
  });

  it('has no step in wave or level at the seam', () => {
    const span = samplesIn(0.02);
    const [before, after] = [signal.subarray(-span), signal.subarray(0, span)];
    const joined = Float64Array.of(...before, ...after);
    const steps = joined.subarray(1).map((value, index) => value - joined[index]!);
    expect(Math.abs(steps[span - 1]!)).toBeLessThan(3 * rms(steps));
    expect(Math.abs(20 * Math.log10(rms(after) / rms(before)))).toBeLessThan(4);
  });

  it('differs from every other loop by half as much again in brightness or rhythm', () => {
    const isAlike = (other: typeof traits) =>
      (['brightness', 'syllables', 'swells'] as const).every(
        (trait) => Math.abs(Math.log(traits[trait] / other[trait])) < Math.log(1.5),
      );
    expect(loops.filter((loop) => isAlike(loop.traits)).map((loop) => loop.name)).toEqual([name]);
  });
});

it('has the rhythm of syllables where people talk, the clearer the fewer they are', () => {
  const bySyllables = [...loops].sort((a, b) => b.traits.syllables - a.traits.syllables);
  expect(bySyllables.slice(0, 3).map((loop) => loop.name)).toEqual(['tv', 'cafe', 'crowd']);
});

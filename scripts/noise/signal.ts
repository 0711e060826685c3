// Every operation treats its signal as a circle, so a loop's end runs into its start without a seam.

export type Signal = Float64Array;
/** Draws evenly from `min` up to `max`. */
export type Random = (min: number, max: number) => number;
type Coefficients = readonly [number, number, number];

export const SAMPLE_RATE = 24_000;
export const LOOP_SECONDS = 30;

export const samplesIn = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
export const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);
export const sine = (hertz: number, time: number): number => Math.sin(2 * Math.PI * hertz * time);

export const render = (seconds: number, valueAt: (time: number) => number): Signal =>
  new Float64Array(samplesIn(seconds)).map((_, index) => valueAt(index / SAMPLE_RATE));

export const silence = (): Signal => new Float64Array(samplesIn(LOOP_SECONDS));
export const hiss = (random: Random): Signal => render(LOOP_SECONDS, () => random(-1, 1));
export const amplify = (signal: Signal, gain: number): Signal => signal.map((value) => value * gain);

export const rms = (signal: Signal): number =>
  Math.sqrt(signal.reduce((total, value) => total + value * value, 0) / signal.length);

/** Adds `sound` to `loop` in place, from the sample `start`. What runs past the end lands on the start. */
export function addTo(loop: Signal, sound: Signal, start: number, gain = 1): void {
  for (let index = 0; index < sound.length; index++) {
    loop[(start + index) % loop.length]! += sound[index]! * gain;
  }
}

/** Sums the layers, each brought to its own average level. */
export function mix(...layers: [signal: Signal, decibels: number][]): Signal {
  const loop = silence();
  for (const [signal, decibels] of layers) addTo(loop, signal, 0, fromDecibels(decibels) / rms(signal));
  return loop;
}

/** A second-order filter. A first lap settles its state, so that the second ends as it begins. */
export function biquad(signal: Signal, [b0, b1, b2]: Coefficients, [a0, a1, a2]: Coefficients): Signal {
  let [next, afterNext] = [0, 0];
  const step = (input: number): number => {
    const output = (b0 * input + next) / a0;
    next = b1 * input - a1 * output + afterNext;
    afterNext = b2 * input - a2 * output;
    return output;
  };
  signal.forEach(step);
  return signal.map(step);
}

/** The bilinear transform's warped frequency, `k`, and the poles of a filter at it. */
export function resonance(hertz: number, q = Math.SQRT1_2): { k: number; poles: Coefficients } {
  const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  return { k, poles: [1 + k / q + k * k, 2 * (k * k - 1), 1 - k / q + k * k] };
}

export function bandPass(signal: Signal, lowHertz: number, highHertz: number): Signal {
  const { k, poles } = resonance(highHertz);
  return biquad(biquad(signal, [1, -2, 1], resonance(lowHertz).poles), [k * k, 2 * k * k, k * k], poles);
}

/** What a room adds to a sound: echoes at random times that fade by 60 dB over `seconds`. */
export function reverberation(signal: Signal, seconds: number, random: Random): Signal {
  const echoes = silence();
  for (let time = 0.01; time < seconds; time += random(0, 0.002)) {
    addTo(echoes, signal, samplesIn(time), random(-1, 1) * fromDecibels((-60 * time) / seconds));
  }
  return echoes;
}

/** Brings a recording to `SAMPLE_RATE`, by Lanczos interpolation. */
export function upsample(signal: Signal, fromRate: number): Signal {
  const reach = 6;
  const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
  return render(signal.length / fromRate, (time) => {
    const position = time * fromRate;
    let value = 0;
    for (let index = Math.ceil(position - reach); index < position + reach; index++) {
      value += signal.at(index % signal.length)! * sinc(position - index) * sinc((position - index) / reach);
    }
    return value;
  });
}

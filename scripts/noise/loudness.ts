import { biquad, fromDecibels, resonance, rms, samplesIn, type Signal } from './signal';

const BLOCK = samplesIn(0.4);
const HOP = samplesIn(0.1);

/** The standard gives its two filters at 48 kHz only. These are the same curves for any sample rate. */
function kWeight(signal: Signal): Signal {
  const q = 0.70718;
  const { k, poles } = resonance(1681.97, q);
  const treble = fromDecibels(4);
  const middle = (Math.sqrt(treble) * k) / q;
  const shelved = biquad(
    signal,
    [treble + middle + k * k, 2 * (k * k - treble), treble - middle + k * k],
    poles,
  );

  const bassCut = resonance(38.135, 0.50033).poles;
  const gain = 1.005;
  return biquad(shelved, [gain, -2 * gain, gain], bassCut);
}

const toLufs = (powers: number[]): number =>
  -0.691 + 10 * Math.log10(powers.reduce((total, power) => total + power, 0) / powers.length);

/** The integrated loudness of a mono signal in LUFS, after ITU-R BS.1770. */
export function loudness(signal: Signal): number {
  const weighted = kWeight(signal);
  const powers: number[] = [];
  for (let start = 0; start + BLOCK <= weighted.length; start += HOP) {
    powers.push(rms(weighted.subarray(start, start + BLOCK)) ** 2);
  }
  const audible = powers.filter((power) => toLufs([power]) > -70);
  const gate = toLufs(audible) - 10;
  return toLufs(audible.filter((power) => toLufs([power]) > gate));
}

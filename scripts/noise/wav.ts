// Mono 16-bit PCM with the plain 44-byte header, which is also what flite writes.
import { SAMPLE_RATE, type Signal } from './signal';

const HEADER_BYTES = 44;
const FULL_SCALE = 32_767;

function header(sampleCount: number, sampleRate: number): Buffer {
  const bytes = Buffer.alloc(HEADER_BYTES);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(HEADER_BYTES - 8 + 2 * sampleCount, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16); // bytes in the format chunk
  bytes.writeUInt16LE(1, 20); // PCM
  bytes.writeUInt16LE(1, 22); // channels
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(2 * sampleRate, 28); // bytes a second
  bytes.writeUInt16LE(2, 32); // bytes a sample
  bytes.writeUInt16LE(16, 34); // bits a sample
  bytes.write('data', 36);
  bytes.writeUInt32LE(2 * sampleCount, 40);
  return bytes;
}

export function encodeWav(signal: Signal): Buffer {
  const data = Buffer.alloc(2 * signal.length);
  signal.forEach((value, index) => data.writeInt16LE(Math.round(value * FULL_SCALE), 2 * index));
  return Buffer.concat([header(signal.length, SAMPLE_RATE), data]);
}

export function decodeWav(file: Buffer): { signal: Signal; sampleRate: number } {
  const sampleRate = file.readUInt32LE(24);
  const data = file.subarray(HEADER_BYTES);
  if (!header(data.length / 2, sampleRate).equals(file.subarray(0, HEADER_BYTES))) {
    throw new Error('Expected a mono 16-bit PCM WAV file with a plain header');
  }
  const signal = new Float64Array(data.length / 2).map(
    (_, index) => data.readInt16LE(2 * index) / FULL_SCALE,
  );
  return { signal, sampleRate };
}

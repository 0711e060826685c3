import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sumBy } from 'es-toolkit';

import { SMALL_TALK } from './lines';
import { addTo, LOOP_SECONDS, mix, type Random, samplesIn, type Signal, silence, upsample } from './signal';
import { decodeWav } from './wav';

/** slt is the only woman's voice, so it comes twice. */
const VOICES = ['slt', 'rms', 'slt', 'awb'] as const;

interface Talker {
  voice: (typeof VOICES)[number];
  /** Playing faster raises pitch and formants together, which makes one voice into many people. */
  speed: number;
  /** The shortest pause between lines, in seconds. */
  pause: number;
  /** Where in the loop the first line begins, in seconds. */
  start: number;
}

function say(line: string, { voice, speed }: Talker): Signal {
  const folder = mkdtempSync(join(tmpdir(), 'recallwell-'));
  const file = join(folder, 'line.wav');
  try {
    execFileSync('flite', ['-voice', voice, '-t', line, '-o', file]);
    const { signal, sampleRate } = decodeWav(readFileSync(file));
    return upsample(signal, sampleRate * speed);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** One person saying as many whole lines as fit, spread evenly around the loop. */
export function monologue(lines: string[], talker: Talker): Signal {
  const loop = silence();
  const spoken: Signal[] = [];
  const pauseAfter = (sounds: Signal[]): number =>
    Math.floor((loop.length - sumBy(sounds, (sound) => sound.length)) / sounds.length);

  for (const line of lines) {
    const sound = say(line, talker);
    if (pauseAfter([...spoken, sound]) < samplesIn(talker.pause)) break;
    spoken.push(sound);
  }
  let position = samplesIn(talker.start);
  for (const sound of spoken) {
    addTo(loop, sound, position);
    position += sound.length + pauseAfter(spoken);
  }
  return loop;
}

/** Many people making small talk at once, some nearer than others. */
export function babble(people: number, random: Random): Signal {
  const talkers = Array.from({ length: people }, (_, index): [Signal, number] => {
    const unsaid = [...SMALL_TALK];
    const lines = SMALL_TALK.flatMap(() => unsaid.splice(Math.floor(random(0, unsaid.length)), 1));
    const talker = {
      voice: VOICES[index % VOICES.length]!,
      speed: random(0.9, 1.14),
      pause: random(0.1, 0.7),
      start: random(0, LOOP_SECONDS),
    };
    return [monologue(lines, talker), random(-6, 0)];
  });
  return mix(...talkers);
}

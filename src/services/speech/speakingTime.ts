/** About 150 words a minute. */
const MS_PER_CHARACTER = 65;
const LEAD_IN_MS = 200;

/** Roughly how long a voice takes to read `text` at `rate`. */
export const speakingTimeMs = (text: string, rate: number): number =>
  LEAD_IN_MS + (text.length * MS_PER_CHARACTER) / rate;

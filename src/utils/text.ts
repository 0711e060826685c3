import { deburr } from 'es-toolkit';

/** About 120 words a minute: an unhurried pace for an older reader. */
const READING_MS_PER_WORD = 500;

/** One line of typed text without its stray spaces, and with each accent in one form. */
export const tidy = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** For comparing what people typed, whatever its case, accents and spacing. */
export const folded = (text: string): string => deburr(tidy(text)).toLowerCase();

export const readingMs = (lines: string[]): number =>
  tidy(lines.join(' ')).split(' ').length * READING_MS_PER_WORD;

export const fullName = ({ firstName, lastName }: { firstName: string; lastName: string }): string =>
  `${firstName} ${lastName}`.trim();

import { sumBy } from 'es-toolkit';

import { LINE_HEIGHT } from '../constants/theme';

export interface Size {
  width: number;
  height: number;
}

/** Text shrinks this far only when a client's own 200-character answers meet a phone. */
const SMALLEST_FONT = 11;

/** Upper bounds, in em, of Inter's letters. Sizes are computed, not measured, so that text is right on its first frame. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[ iljI.,:;!'’]/, 0.31],
  [/[ftr()]/, 0.41],
  [/[mwMW@%…]/, 1],
  [/[a-zß-ÿ]/, 0.61],
  [/[!-@]/, 0.66],
  [/[A-\u052f]/, 0.78],
];
const WIDEST_LETTER = 1.3;

const emWidth = (text: string): number =>
  sumBy([...text], (letter) => LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST_LETTER);
const SPACE_WIDTH = emWidth(' ');

function lineCount(wordWidths: number[], lineWidth: number): number {
  let lines = 0;
  let used = Infinity;
  for (const width of wordWidths) {
    if (used + SPACE_WIDTH + width <= lineWidth) {
      used += SPACE_WIDTH + width;
    } else {
      lines += Math.max(1, Math.ceil(width / lineWidth));
      used = width;
    }
  }
  return lines;
}

/** The largest font size, up to `preferred`, at which the paragraphs fit the box with no word broken. */
export function fitFont(paragraphs: string[], { width, height }: Size, preferred: number): number {
  const wordWidths = paragraphs.map((paragraph) => paragraph.split(' ').map(emWidth));
  let size = Math.floor(Math.min(preferred, width / Math.max(...wordWidths.flat())));
  while (
    size > SMALLEST_FONT &&
    sumBy(wordWidths, (words) => lineCount(words, width / size)) * size * LINE_HEIGHT > height
  )
    size -= 1;
  return Math.max(size, SMALLEST_FONT);
}

import { maxBy, range, sumBy } from 'es-toolkit';

import { LINE_HEIGHT } from '../constants/theme';

export interface Size {
  width: number;
  height: number;
}

/** A cell's size, and how many stand in a row. */
export interface Grid extends Size {
  columns: number;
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

export const gridOf = (count: number, columns: number, box: Size, gap: number): Grid => ({
  columns,
  width: Math.floor((box.width + gap) / columns - gap),
  height: Math.floor((box.height + gap) / Math.ceil(count / columns) - gap),
});

/** Of the grids whose last row is not mostly empty, the one that scores highest; on a tie, the narrowest. */
export function bestGrid(count: number, box: Size, gap: number, score: (grid: Grid) => number): Grid {
  const grids = range(1, count + 1)
    .filter((columns) => count % columns === 0 || count % columns >= columns / 2)
    .map((columns) => gridOf(count, columns, box, gap));
  return maxBy(grids, score) ?? gridOf(1, 1, box, gap);
}

export function squared({ columns, width, height }: Grid, largest: number): Grid {
  const side = Math.min(width, height, largest);
  return { columns, width: side, height: side };
}

/** The grid with the largest square cells, leaning toward full rows. */
export const squareGrid = (count: number, box: Size, gap: number, largest: number): Grid =>
  squared(
    bestGrid(
      count,
      box,
      gap,
      ({ columns, width, height }) => Math.min(width, height) * (count % columns === 0 ? 1.2 : 1),
    ),
    largest,
  );

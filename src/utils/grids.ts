import { clamp, maxBy, range } from 'es-toolkit';

import { type ClientSizes, space } from '../constants/theme';
import { fitFont, type Size } from './fit';

const LARGEST_SQUARE = 320;
const WIDEST_TILE = 640;
const TALLEST_TILE = 176;

/** A cell's size, and how many stand in a row. */
export interface Grid extends Size {
  columns: number;
}

export const gridOf = (count: number, columns: number, box: Size, gap: number): Grid => ({
  columns,
  width: Math.floor((box.width + gap) / columns - gap),
  height: Math.floor((box.height + gap) / Math.ceil(count / columns) - gap),
});

/** Of the grids whose last row is not mostly empty, the one that scores highest; on a tie, the narrowest. */
function bestGrid(count: number, box: Size, gap: number, score: (grid: Grid) => number): Grid {
  const grids = range(1, count + 1)
    .filter((columns) => count % columns === 0 || count % columns >= columns / 2)
    .map((columns) => gridOf(count, columns, box, gap));
  return maxBy(grids, score) ?? gridOf(1, 1, box, gap);
}

export function squared({ columns, width, height }: Grid): Grid {
  const side = Math.min(width, height, LARGEST_SQUARE);
  return { columns, width: side, height: side };
}

/** The grid with the largest square cells, leaning toward full rows. */
export const squareGrid = (count: number, box: Size, gap: number): Grid =>
  squared(
    bestGrid(
      count,
      box,
      gap,
      ({ columns, width, height }) => Math.min(width, height) * (count % columns === 0 ? 1.2 : 1),
    ),
  );

export interface WordGrid extends Grid {
  fontSize: number;
}

/** The grid in which the texts are largest, among those whose tiles are tall enough to tap. */
export function wordGrid(texts: string[], box: Size, { gap, target, text }: ClientSizes): WordGrid {
  const fitted = ({ columns, ...cell }: Grid): WordGrid => {
    const [width, height] = [Math.min(cell.width, WIDEST_TILE), Math.min(cell.height, TALLEST_TILE)];
    const inner = { width: width - 2 * space.small, height: height - space.small };
    return {
      columns,
      width,
      height,
      fontSize: Math.min(...texts.map((word) => fitFont([word], inner, text))),
    };
  };
  const score = (grid: Grid): number =>
    fitted(grid).fontSize * (grid.height < target ? 0.1 : texts.length % grid.columns === 0 ? 1.1 : 1);
  return fitted(bestGrid(texts.length, box, gap, score));
}

/** Shares Recall's room between the question and the choices. Cues play no part, so none moves a choice under a hand. */
export function splitRecall(
  { width, height }: Size,
  count: number,
  { gap, target }: ClientSizes,
): Record<'question' | 'choices', Size> {
  const twoColumnsHeight = width < height ? Math.ceil(count / 2) * (target + gap) : 0;
  const choicesHeight = clamp(twoColumnsHeight, 0.64 * height, 0.72 * height);
  return { question: { width, height: height - choicesHeight }, choices: { width, height: choicesHeight } };
}

import { Resvg } from '@resvg/resvg-js';

import type { Bounds } from '../../src/types/picture';

const SIZE = 128;
/** Fainter pixels are antialiasing or haze, which nothing should stand on. */
const VISIBLE_ALPHA = 64;

/** Measured on pixels, because a geometric box also counts clipped and transparent shapes. */
export function visibleBounds(body: string): Bounds {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">${body}</svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  let [left, top, right, bottom] = [SIZE, SIZE, 0, 0];
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      if (pixels.readUInt8((y * SIZE + x) * 4 + 3) < VISIBLE_ALPHA) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
  }
  if (right === 0) throw new Error(`This picture draws nothing: ${body.slice(0, 80)}`);
  return [left, top, right - left, bottom - top];
}

// Draws the app's icons from assets/icons/mark.svg: npx tsx scripts/icons.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

interface Icon {
  pixels: number;
  /** The mark's share of the width. */
  scale: number;
  color: string;
  background?: string;
}

const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, scale: 0.7, color: 'white', background: 'black' },
  // Android may mask all but a central circle, 61% as wide as the image.
  'adaptive-icon': { pixels: 1024, scale: 0.48, color: 'white' },
  // The splash is masked to a circle too.
  'splash-icon': { pixels: 1024, scale: 0.85, color: 'black' },
  favicon: { pixels: 96, scale: 0.85, color: 'white', background: 'black' },
};

const folder = join(__dirname, '../assets/icons');
const mark = readFileSync(join(folder, 'mark.svg'), 'utf8');

for (const [name, { pixels, scale, color, background }] of Object.entries(ICONS)) {
  const margin = (pixels * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <g color="${color}" transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
  </svg>`;
  const image = new Resvg(svg, { background, font: { loadSystemFonts: false } }).render();
  writeFileSync(join(folder, `${name}.png`), image.asPng());
}

import { readFileSync } from 'node:fs';

/** What lies inside an SVG file's root element, on one line and without comments. */
export function innerMarkup(file: string): string {
  const source = readFileSync(file, 'utf8').replace(/<!--.*?-->/gs, '');
  const inner = /<svg\b[^>]*>(.*)<\/svg>/s.exec(source)?.[1];
  if (!inner) throw new Error(`${file} is not an SVG drawing`);
  return inner.replace(/\s+/g, ' ').replaceAll('> <', '><').trim();
}

import generated from '../../assets/pictures/art.generated.json';
import type { ArtBundle, PictureArt } from '../types/picture';

// A JSON import widens the bounds tuples to number[].
const { pictures, backdrops } = generated as unknown as ArtBundle;

export function pictureArt(name: string): PictureArt {
  const art = pictures[name];
  if (!art) throw new Error(`There is no picture named "${name}"`);
  return art;
}

/** The picture as a whole SVG document. */
export function pictureSvg(name: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${pictureArt(name).body}</svg>`;
}

/** The inner SVG markup of a scene's backdrop. */
export function backdropArt(id: string): string {
  const art = backdrops[id];
  if (!art) throw new Error(`There is no backdrop named "${id}"`);
  return art;
}

import { round, upperFirst, zip } from 'es-toolkit';

import { backdropArt } from './pictureArt';
import { type Place, type Placement, placeOf, placeThing } from './sceneLayout';

export interface Scene {
  backdrop: string;
  /** Picture names. */
  items: string[];
  /** The id of the place where each of `items` stands. */
  places: string[];
}

export const SCENE_SIZE = { width: 1200, height: 800 } as const;

function contents({ backdrop, items, places }: Scene): [name: string, place: Place][] {
  return zip(items, places).map(([name, id]) => [name, placeOf(backdrop, id)]);
}

function contactShadow({ box: [x, y, width, height], flat }: Placement): string {
  // Something that lies flat touches the surface all over, not only along its lower edge.
  const [lift, rx, ry] = flat ? [6, width * 0.54, 11] : [4, width * 0.46, 9];
  return (
    `<ellipse cx="${round(x + width / 2)}" cy="${round(y + height - lift)}" ` +
    `rx="${round(rx)}" ry="${round(ry)}" fill="#2b2118" opacity="0.2"/>`
  );
}

function picture({ art, box: [x, y, width] }: Placement): string {
  const [left, top, artWidth] = art.bounds;
  const scale = width / artWidth;
  const origin = `${round(x - left * scale, 1)} ${round(y - top * scale, 1)}`;
  return `<g transform="translate(${origin}) scale(${round(scale, 3)})">${art.body}</g>`;
}

function behindRim(markup: string, rim: number): string {
  // Ids are shared by a whole web page. Naming the clip after its shape keeps two scenes from clashing.
  const id = `rim-${rim}`;
  return (
    `<defs><clipPath id="${id}"><rect width="${SCENE_SIZE.width}" height="${rim}"/></clipPath></defs>` +
    `<g clip-path="url(#${id})">${markup}</g>`
  );
}

function thing(name: string, place: Place): string {
  const placement = placeThing(name, place);
  switch (place.mount) {
    case 'rest':
      return contactShadow(placement) + picture(placement);
    case 'hang':
      return picture(placement);
    case 'inside':
      return behindRim(picture(placement), place.y);
  }
}

/** The scene as a whole SVG document. */
export function sceneSvg(scene: Scene): string {
  const things = contents(scene).map(([name, place]) => thing(name, place));
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}">` +
    `${backdropArt(scene.backdrop)}${things.join('')}</svg>`
  );
}

/** What a screen reader says in place of the drawing: "Teapot on the table. Radio on the shelf." */
export function describeScene(scene: Scene): string {
  return contents(scene)
    .map(([name, { phrase }]) => `${upperFirst(name)} ${phrase}.`)
    .join(' ');
}

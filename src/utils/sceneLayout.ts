import places from '../../assets/pictures/places.json';
import poses from '../../assets/pictures/poses.json';
import type { Bounds, PictureArt } from '../types/picture';
import { pictureArt } from './pictureArt';

/** A thing rests on its place's anchor, hangs from it, or sits inside a container whose rim passes through it. */
export type Mount = 'rest' | 'hang' | 'inside';

export interface Place {
  /** "on the table" */
  phrase: string;
  x: number;
  y: number;
  /** The tallest thing that fits. */
  size: number;
  mount: Mount;
}

/** Art that is drawn on a slant would balance on a corner, so it is turned first. */
interface Turn {
  degrees: number;
  /** Foreshortened, like a sheet of paper on a table. */
  flat?: boolean;
  /** The visible shape after turning. The scene test measures it, and prints the right value if this is wrong. */
  bounds: Bounds;
}

interface Pose {
  /** The longer side. Sizes are compressed, so that a key is as easy to see as a suitcase. */
  size: number;
  resting?: Turn;
  hanging?: Turn;
}

export interface Placement {
  art: PictureArt;
  /** Where the art's visible shape lands on the canvas. */
  box: Bounds;
  flat: boolean;
}

// A JSON import widens the mounts to string and the bounds tuples to number[].
export const PLACES = places as Record<string, Record<string, Place>>;
const POSES = poses as unknown as Record<string, Pose>;

/** Surfaces are wider than the room above them is tall. */
const WIDTH_ALLOWANCE = 1.15;
/** The share of a thing's height that a container's front hides. */
const HIDDEN_INSIDE = 0.14;

export function placeOf(backdrop: string, id: string): Place {
  const place = PLACES[backdrop]?.[id];
  if (!place) throw new Error(`The backdrop "${backdrop}" has no place "${id}"`);
  return place;
}

function turned(body: string, { degrees, flat, bounds }: Turn): PictureArt {
  // Shrunk, so that the corners stay within the picture's box at any angle.
  const view = flat ? 'skewX(-16) scale(0.7 0.46)' : 'scale(0.7)';
  return {
    body: `<g transform="translate(64 64) ${view} rotate(${degrees}) translate(-64 -64)">${body}</g>`,
    bounds,
  };
}

export function placeThing(name: string, place: Place): Placement {
  const { size, resting, hanging }: Pose = POSES[name] ?? { size: place.size };
  const turn = place.mount === 'hang' ? hanging : resting;
  const art = turn ? turned(pictureArt(name).body, turn) : pictureArt(name);

  const [, , artWidth, artHeight] = art.bounds;
  const scale = Math.min(
    Math.min(size, place.size * WIDTH_ALLOWANCE) / artWidth,
    Math.min(size, place.size) / artHeight,
  );
  const width = artWidth * scale;
  const height = artHeight * scale;
  const shareAboveAnchor = { rest: 1, hang: 0, inside: 1 - HIDDEN_INSIDE }[place.mount];
  return {
    art,
    box: [place.x - width / 2, place.y - height * shareAboveAnchor, width, height],
    flat: turn?.flat ?? false,
  };
}

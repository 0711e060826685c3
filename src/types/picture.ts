/** One entry of `assets/pictures/catalog.json`. */
export interface Picture {
  /** What a person would call it. Stimuli refer to a picture by this name. */
  name: string;
  /** `noto:<icon>`, or `own:<file stem>` for a drawing in `assets/pictures/own`. */
  art: string;
  category: string;
  /** The meaning cue. */
  hint: string;
  /** Pictures that could be mistaken for this one, and are never offered beside it. */
  lookAlikes?: string[];
}

export type Bounds = [x: number, y: number, width: number, height: number];

export interface PictureArt {
  /** Inner SVG markup on a `0 0 128 128` box. */
  body: string;
  /** The visible shape within that box. */
  bounds: Bounds;
}

/** `assets/pictures/art.generated.json`, which `scripts/pictures/build.ts` writes. */
export interface ArtBundle {
  pictures: Record<string, PictureArt>;
  /** Inner SVG markup by backdrop id. */
  backdrops: Record<string, string>;
}

/** Gathers the art that the app uses into one file, so that the rest of Noto (25 MB) is never bundled. */
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons as noto } from '@iconify-json/noto';

import catalog from '../../assets/pictures/catalog.json';
import type { ArtBundle, Picture, PictureArt } from '../../src/types/picture';
import { innerMarkup } from './innerMarkup';
import { visibleBounds } from './visibleBounds';

const FOLDER = path.join(__dirname, '../../assets/pictures');

function bodyOf({ name, art }: Picture): string {
  const [source, id = ''] = art.split(':');
  if (source === 'own') return innerMarkup(path.join(FOLDER, 'own', `${id}.svg`));
  const icon = source === 'noto' ? noto.icons[id] : undefined;
  if (!icon) throw new Error(`The picture "${name}" names unknown art "${art}"`);
  return icon.body;
}

function artOf(picture: Picture): PictureArt {
  const body = bodyOf(picture);
  return { body, bounds: visibleBounds(body) };
}

function readBackdrops(): ArtBundle['backdrops'] {
  const folder = path.join(FOLDER, 'backdrops');
  mkdirSync(folder, { recursive: true });
  const files = readdirSync(folder).filter((file) => file.endsWith('.svg'));
  return Object.fromEntries(
    files.sort().map((file) => [path.basename(file, '.svg'), innerMarkup(path.join(folder, file))]),
  );
}

const bundle: ArtBundle = {
  pictures: Object.fromEntries(catalog.map((picture) => [picture.name, artOf(picture)])),
  backdrops: readBackdrops(),
};
writeFileSync(path.join(FOLDER, 'art.generated.json'), JSON.stringify(bundle));
console.log(`Built ${catalog.length} pictures and ${Object.keys(bundle.backdrops).length} backdrops`);

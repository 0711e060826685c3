import { readdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { difference, uniq } from 'es-toolkit';
import { createElement } from 'react';
import { parse, SvgAst } from 'react-native-svg';

import catalog from '../../../assets/pictures/catalog.json';
import { visibleBounds } from '../../../scripts/pictures/visibleBounds';
import type { Picture } from '../../../src/types/picture';
import { backdropArt, pictureArt, pictureSvg } from '../../../src/utils/pictureArt';
import { duplicates, mentions, stimuliOf } from './bank';

/** What react-native-svg draws alike on iOS and Android. It leaves out an unknown element without a word. */
const DEVICE_ELEMENTS =
  'circle clipPath defs ellipse g line linearGradient path polygon polyline radialGradient rect stop use'.split(
    ' ',
  );
/** Styles, filters and gradients that inherit their stops, which a device would ignore. */
const BROWSER_ONLY = / (?:style|class|filter|mask)=|Gradient[^>]* (?:xlink:)?href=/g;

const captures = (markup: string, pattern: RegExp) =>
  [...markup.matchAll(pattern)].map(([, capture = '']) => capture);
const unsupported = (markup: string) => [
  ...difference(captures(markup, /<(\w+)/g), DEVICE_ELEMENTS),
  ...(markup.match(BROWSER_ONLY) ?? []),
];
const namesWhere = (breaks: (picture: Picture) => boolean) => catalog.filter(breaks).map(({ name }) => name);

describe('the picture catalog', () => {
  it('has at least 260 pictures, each with a name and art of its own', () => {
    expect(catalog.length).toBeGreaterThanOrEqual(260);
    expect(duplicates(catalog.map(({ name }) => name))).toEqual([]);
    expect(duplicates(catalog.map(({ art }) => art))).toEqual([]);
  });

  it('lists all of our own drawings, at least 30', () => {
    const files = readdirSync(path.join(__dirname, '../../../assets/pictures/own'));
    const drawings = files
      .filter((file) => file.endsWith('.svg'))
      .map((file) => `own:${path.basename(file, '.svg')}`);
    expect(drawings.length).toBeGreaterThanOrEqual(30);
    expect(catalog.map(({ art }) => art)).toEqual(expect.arrayContaining(drawings));
  });

  it('gives each a short plain name, a category and a hint that does not name it', () => {
    expect(namesWhere(({ name }) => !/^[a-z][a-z -]{1,13}$/.test(name))).toEqual([]);
    expect(namesWhere(({ name, category, hint }) => !category || !hint || mentions(hint, name))).toEqual([]);
  });

  it('lists look-alikes in both directions', () => {
    const lookAlikesOf = (name: string) => catalog.find((picture) => picture.name === name)?.lookAlikes ?? [];
    expect(
      namesWhere(({ name }) => lookAlikesOf(name).some((other) => !lookAlikesOf(other).includes(name))),
    ).toEqual([]);
  });
});

describe('the art', () => {
  it('uses only what a device can draw, in pictures', () => {
    expect(namesWhere(({ name }) => unsupported(pictureArt(name).body).length > 0)).toEqual([]);
  });

  it('uses only what a device can draw, in the backdrop of every scene', () => {
    const backdrops = uniq(stimuliOf('scene').map(({ imageAsset = '' }) => imageAsset));
    expect(backdrops.length).toBeGreaterThanOrEqual(10);
    expect(backdrops.flatMap((id) => unsupported(backdropArt(id)))).toEqual([]);
  });

  it('goes through the native components of react-native-svg without a warning', () => {
    const warn = jest.spyOn(console, 'warn');
    const blank = namesWhere(({ name }) => {
      const view = render(createElement(SvgAst, { ast: parse(pictureSvg(name)) }));
      const tree = JSON.stringify(view.toJSON(), ['type', 'children']);
      view.unmount();
      return !/RNSVG(Path|Rect|Circle|Ellipse)/.test(tree);
    });
    expect(blank).toEqual([]);
    expect(warn).not.toHaveBeenCalled();
    warn.mockRestore();
  });

  it('shares no id between pictures, since a scene draws several in one document', () => {
    expect(
      duplicates(catalog.flatMap(({ name }) => captures(pictureArt(name).body, / id="([^"]+)"/g))),
    ).toEqual([]);
  });

  it('fills most of its box', () => {
    expect(namesWhere(({ name }) => Math.max(...pictureArt(name).bounds.slice(2)) < 90)).toEqual([]);
  });

  it('is measured by what can be seen of it', () => {
    const body = '<rect width="128" height="128" opacity="0"/><rect x="10" y="20" width="30" height="200"/>';
    expect(visibleBounds(body)).toEqual([10, 20, 30, 108]);
  });

  it('refuses an unknown name', () => {
    expect(() => pictureArt('unicorn')).toThrow('no picture named "unicorn"');
    expect(() => backdropArt('moon')).toThrow('no backdrop named "moon"');
  });
});

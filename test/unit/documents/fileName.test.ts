import { expect, it } from '@jest/globals';
import { assert, property, string } from 'fast-check';

import { reportFileName } from '../../../src/services/documents/fileName';

it.each([
  ["Zoë O'Brien 2027-01-07", "Zoë O'Brien 2027-01-07.pdf"],
  ['李明 2027-01-07', '李明 2027-01-07.pdf'],
  ['<b>Al</b> 2027-01-07', 'b Al b 2027-01-07.pdf'],
  ['../..\\Al', 'Al.pdf'],
  ['Al "Jo"\r\n50% #2?', 'Al Jo 50 2.pdf'],
  ['Al\u202efdp\ud800', 'Al fdp.pdf'],
  [' ... ', 'Report.pdf'],
])('names %j as %j', (title, name) => {
  expect(reportFileName(title)).toBe(name);
});

it('cuts a long name between characters, and keeps the date', () => {
  expect(reportFileName(`${'𠮷'.repeat(101)} 2027-01-07`)).toBe(`${'𠮷'.repeat(49)} 2027-01-07.pdf`);
});

it('makes one visible file of any title', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 300, size: 'max' }), string(), (wide, ascii) => {
      const name = reportFileName(ascii + wide);
      expect(name).toMatch(/^(?!\.)[^<>:"/\\|?*\0-\x1f]+\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThan(250);
    }),
  );
});

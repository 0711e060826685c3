import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getLocales, type Locale } from 'expo-localization';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { createDeviceDocuments } from '../../../src/services/documents/deviceDocuments';
import type { Documents } from '../../../src/services/documents/Documents';
import { Directory, disk } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { printAsync, printToFileAsync } = jest.mocked(Print);
const { shareAsync } = jest.mocked(Sharing);
const { pickDirectoryAsync } = Directory;

const REPORT = { html: '<h1>Zoë</h1>', title: "Zoë O'Brien 2027-01-07" };
const FILE_NAME = "Zoë O'Brien 2027-01-07.pdf";
const FOLDER = new Directory('file:///picked');

const never = () => new Promise<never>(() => {});
const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const coded = (code: string) => Object.assign(new Error(code), { code });
const setRegion = (regionCode: string | null) =>
  jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);

/** The fake PDF holds the HTML that it was made from. */
async function render({ html = '' }: Print.FilePrintOptions = {}) {
  const uri = `file:///cache/Print/${randomUUID()}.pdf`;
  disk.set(uri, html);
  return { uri, numberOfPages: 1 };
}

/** How a job stands `ms` from now. */
async function after(ms: number, job: Promise<unknown>) {
  let state: unknown = 'waiting';
  job.then(
    (value) => (state = value ?? 'done'),
    () => (state = 'failed'),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return state;
}

let documents: Documents;

beforeEach(() => {
  jest.resetAllMocks().useFakeTimers();
  disk.clear();
  setRegion('US');
  printToFileAsync.mockImplementation(render);
  printAsync.mockResolvedValue();
  shareAsync.mockResolvedValue();
  pickDirectoryAsync.mockResolvedValue(FOLDER);
  documents = createDeviceDocuments();
});

describe('the PDF', () => {
  it.each([
    ['US', 612, 792],
    ['CA', 612, 792],
    [null, 612, 792],
    ['GB', 595, 842],
    ['DE', 595, 842],
  ])('in region %s is %i by %i points, with margins', async (region, width, height) => {
    setRegion(region);
    await documents.print(REPORT);
    const margins = { top: 45, right: 45, bottom: 45, left: 45 };
    expect(printToFileAsync).toHaveBeenCalledWith({ html: REPORT.html, width, height, margins });
  });

  it('is printed and shared under a readable name, and no later report replaces it', async () => {
    await documents.print(REPORT);
    await documents.share({ ...REPORT, html: 'later' });

    const uris = [printAsync.mock.calls[0]![0].uri!, shareAsync.mock.calls[0]![0]];
    expect(uris.map((uri) => uri.split('/').at(-1))).toEqual([FILE_NAME, FILE_NAME]);
    expect(uris.map((uri) => disk.get(uri))).toEqual([REPORT.html, 'later']);
  });

  it('leaves no file behind as an attachment', async () => {
    const base64 = Buffer.from(REPORT.html).toString('base64');
    expect(await documents.attachment(REPORT)).toEqual({ fileName: FILE_NAME, base64 });
    expect(disk.size).toBe(0);
  });

  it('fails when it takes too long, frees the queue, and is removed when it comes', async () => {
    printToFileAsync.mockImplementationOnce((options) => sleep(40_000).then(() => render(options)));
    const [printing, attaching] = [documents.print(REPORT), documents.attachment(REPORT)];

    expect(await after(29_000, printing)).toBe('waiting');
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    expect(await after(1_000, printing)).toBe('failed');
    expect(await after(10_000, attaching)).toMatchObject({ fileName: FILE_NAME });
    expect(printAsync).not.toHaveBeenCalled();
    expect(disk.size).toBe(0);
  });
});

describe.each([
  { action: 'print', dialog: printAsync, answerMs: 60_000, result: 'done' },
  { action: 'share', dialog: shareAsync, answerMs: 0, result: 'done' },
  { action: 'saveToFile', dialog: pickDirectoryAsync, answerMs: 60_000, result: 'cancelled' },
] as const)('$action', ({ action, dialog, answerMs, result }) => {
  it('makes one job of a double tap, and another of a later tap', async () => {
    await Promise.all([documents[action](REPORT), documents[action]({ ...REPORT })]);
    expect(dialog).toHaveBeenCalledTimes(1);
    await documents[action](REPORT);
    expect(dialog).toHaveBeenCalledTimes(2);
  });

  it('rejects when its dialog fails, and works the next time', async () => {
    dialog.mockImplementationOnce(() => Promise.reject<never>(coded('ERR_UNEXPECTED')));
    expect(await after(0, documents[action](REPORT))).toBe('failed');
    expect(await after(0, documents[action](REPORT))).toMatch(/done|saved/);
  });

  it('frees other jobs, then its caller, when its dialog never answers', async () => {
    dialog.mockImplementation(never);
    const job = documents[action](REPORT);
    expect(await after(1_000, documents.attachment(REPORT))).toMatchObject({ fileName: FILE_NAME });
    expect(await after(answerMs, job)).toBe(result);
  });
});

describe('the print dialog', () => {
  it.each([
    ['ERR_PRINT_INCOMPLETE', 'done'],
    ['ERR_PRINTING_JOB_FAILED', 'failed'],
  ])('that closes with %s is %s', async (code, state) => {
    printAsync.mockImplementation(() => sleep(20_000).then(() => Promise.reject(coded(code))));
    expect(await after(20_000, documents.print(REPORT))).toBe(state);
  });
});

describe('saving', () => {
  const saved = (folder = FOLDER) => [...disk].filter(([uri]) => uri.startsWith(folder.uri));

  it.each([FOLDER, new Directory('content://tree/picked')])('writes the PDF into $uri', async (folder) => {
    pickDirectoryAsync.mockResolvedValue(folder);
    expect(await documents.saveToFile(REPORT)).toBe('saved');
    expect(saved(folder)).toEqual([[`${folder.uri}/${FILE_NAME}`, REPORT.html]]);
  });

  it('keeps an earlier file of the same name', async () => {
    for (const html of ['first', 'second', 'third']) await documents.saveToFile({ html, title: 'Al' });
    expect(saved()).toEqual([
      ['file:///picked/Al.pdf', 'first'],
      ['file:///picked/Al (2).pdf', 'second'],
      ['file:///picked/Al (3).pdf', 'third'],
    ]);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('writes nothing on %s', async (code) => {
    pickDirectoryAsync.mockRejectedValue(coded(code));
    expect(await documents.saveToFile(REPORT)).toBe('cancelled');
    expect(saved()).toEqual([]);
  });

  it('still happens when the folder is chosen after the caller stopped waiting', async () => {
    pickDirectoryAsync.mockImplementation(() => sleep(300_000).then(() => FOLDER));
    await after(300_000, documents.saveToFile(REPORT));
    expect(saved()).toHaveLength(1);
  });
});

describe('a sweep', () => {
  it("removes a report in the making and an earlier run's, and nothing else", async () => {
    disk.set('file:///cache/Print/left-over.pdf', '').set('file:///cache/font.ttf', '');
    printToFileAsync.mockImplementationOnce((options) => sleep(500).then(() => render(options)));
    void documents.share(REPORT);

    expect(await after(500, documents.sweep())).toBe('done');
    expect([...disk.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('succeeds with nothing to remove', async () => {
    expect(await after(0, documents.sweep())).toBe('done');
  });
});

import { expect, it } from '@jest/globals';
import { unescape } from 'es-toolkit';

import { reportDocument } from '../../../src/reports/reportDocument';
import { TASK_TYPES } from '../../../src/types/session';
import { aClient, recordsOf } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

const TAG = /<[^>]*>/g;
const textOf = (html) => unescape(html.split('<body>')[1].replace(TAG, ' ').replace(/\s+/g, ' '));

it('lists the client, date, clinician, settings, results and note', async () => {
  const settings = { presentationMs: 2500, delayMs: 10_000, noiseType: 'cafe', noiseVolume: 0.5 };
  const tablet = await inSession({ taskType: 'object', level: 2, itemCount: 6 }, settings);
  await play(tablet, (index) => ['incorrect', 'skipped'][index] ?? 'correct');
  await tablet.storage.sessions.saveNote(tablet.sessionId, 'Brighter today.');
  const text = textOf(reportDocument(await tablet.report()).html);
  for (const part of [
    'Margaret Okafor',
    'Date Jan 7, 2027',
    'Clinician Dana Reyes',
    'Presentation time 2.5 s Delay 10 s Background noise Cafe at 0.5 Randomize Off',
    'Accuracy Correct Incorrect Skipped Without help Average time Objects Level 2 80% 4 1 1 4 2.0 s',
    'Brighter today.',
    'practice and record keeping, not a standardized test',
  ])
    expect(text).toContain(part);
});

it.each(["O'Brien", 'Zoë', '李明', '<b>Al</b>', '</p><!-- "A" &amp; B', '{{level}} $& $t(on)'])(
  'shows %j as typed in the name, the clinician and the note, and adds no markup',
  async (typed) => {
    const tablet = await inSession('object');
    async function htmlWith(text) {
      await tablet.storage.clients.save(aClient({ firstName: text }), recordsOf());
      await tablet.storage.sessions.saveNote(tablet.sessionId, text);
      return reportDocument(await tablet.report(text)).html;
    }
    const html = await htmlWith(typed);
    expect(textOf(html).split(typed)).toHaveLength(4);
    expect(html.match(TAG)).toEqual((await htmlWith('Al')).match(TAG));
  },
);

it.each([[TASK_TYPES], [{ taskType: 'personal', spacedFactId: 'margaret-fact-1' }]])(
  'for %j holds no diagnosis, no text of facts or events and nothing to fetch',
  async (tasks) => {
    const tablet = await inSession(tasks);
    await play(tablet);
    const report = await tablet.report();
    const everything = JSON.stringify([report, reportDocument(report)]);
    const { facts, events } = recordsOf();
    const secrets = [...facts, ...events].flatMap(({ question, answer, choices, description = [] }) =>
      [question, answer, choices, description].flat(),
    );
    expect([aClient().notes, ...secrets].filter((secret) => everything.includes(secret))).toEqual([]);
    expect(everything).not.toMatch(/undefined|NaN|null|https?:|src=|url\(/);
  },
);

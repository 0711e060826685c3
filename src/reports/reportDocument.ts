import { escape } from 'es-toolkit';

import { color } from '../constants/theme';
import { t } from '../locales';
import type { ReportDocument } from '../services/documents/Documents';
import type { Entry, Report, RunReport } from './report';

const STYLE = `
  @page { margin: 16mm }
  body { margin: 0; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${color.text}; overflow-wrap: break-word }
  h1 { margin: 0 0 4pt; font-size: 22pt; font-weight: 300; letter-spacing: -0.5pt }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; break-after: avoid }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse }
  tbody { break-inside: avoid; border-top: 1px solid ${color.border} }
  th, td { padding: 4pt 0 2pt 8pt; text-align: right; white-space: nowrap }
  th:first-child, td[colspan] { padding-left: 0; text-align: left; white-space: normal }
  td[colspan] { padding: 0 0 4pt; font-size: 8.5pt }
  thead th, footer { font-size: 8.5pt }
  thead th, footer, .label { font-weight: 400; color: ${color.secondary} }
  .entry { display: inline-block; margin-right: 12pt }
  .total { border-top-color: ${color.text}; font-weight: 700 }
  .note { white-space: pre-wrap }
  footer { margin-top: 16pt }`;

const each = <T>(values: T[], render: (value: T) => string): string => values.map(render).join('');
const label = (text: string): string => `<span class="label">${escape(text)}</span>`;
const inline = (entries: Entry[]): string =>
  each(entries, (entry) => `<span class="entry">${label(entry.label)} ${escape(entry.value)}</span> `);
const cells = (entries: Entry[]): string => each(entries, ({ value }) => `<td>${escape(value)}</td>`);

const runRows = ({ name, level, figures, details }: RunReport): string => `
  <tbody>
    <tr><th>${escape(name)} ${label(level)}</th>${cells(figures)}</tr>
    <tr><td colspan="${figures.length + 1}">${inline(details)}</td></tr>
  </tbody>`;

export const reportDocument = ({
  clientName,
  day,
  about,
  settings,
  totals,
  runs,
  note,
}: Report): ReportDocument => ({
  title: `${clientName} ${day}`,
  html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${t('report.title')}</title><style>${STYLE}</style></head>
<body>
  <p>${label(t('report.heading'))}</p>
  <h1>${escape(clientName)}</h1>
  <p>${inline(about)}</p>
  <h2>${t('report.settings')}</h2>
  <p>${inline(settings)}</p>
  <h2>${t('report.results')}</h2>
  <table>
    <thead><tr><th>${t('report.task')}</th>${each(totals, (figure) => `<th>${escape(figure.label)}</th>`)}</tr></thead>
    ${each(runs, runRows)}
    ${runs.length > 1 ? `<tbody class="total"><tr><th>${t('report.allTasks')}</th>${cells(totals)}</tr></tbody>` : ''}
  </table>
  ${note.trim() && `<h2>${t('report.note')}</h2><p class="note">${escape(note.trim())}</p>`}
  <footer>${t('report.method')} ${t('about.disclaimer')}</footer>
</body>
</html>`,
});

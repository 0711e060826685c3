import dayjs, { extend } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { capitalize, uniq } from 'es-toolkit';

import { tidy } from './text';

extend(customParseFormat);

/** A moment in milliseconds, a Date, or a local YYYY-MM-DD. */
type When = number | string | Date;

const DAY_FORMAT = 'MMM D, YYYY';

export const isoDay = (when: When): string => dayjs(when).format('YYYY-MM-DD');
export const formatDay = (when: When): string => dayjs(when).format(DAY_FORMAT);
export const formatShortDay = (when: When): string => dayjs(when).format('MMM D');
export const formatMoment = (when: When): string => dayjs(when).format('MMM D, YYYY, h:mm A');
export const daysBefore = (when: When, days: number): string =>
  isoDay(dayjs(when).subtract(days, 'day').toDate());
export const yearOf = (when: When): number => dayjs(when).year();

const DAY_AND_MONTH = ['M D', 'D M', 'MMM D', 'D MMM', 'MMMM D', 'D MMMM'];
const FORMATS = ['YYYY M D', ...DAY_AND_MONTH.flatMap((format) => [`${format} YYYY`, `${format} YY`])];
const FILLER = /[,./'’-]|\b(?:of|the|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)\b/g;

/** Every day that typed text could mean: none, one, or two for the likes of 1/2/2027. */
export function readDays(text: string, now: number): string[] {
  // Saving a form reads every event's date back, and trying each format on thousands of them takes seconds.
  const asShown = dayjs(text, DAY_FORMAT, true);
  if (asShown.isValid()) return [isoDay(asShown.toDate())];

  const spaced = tidy(text.normalize('NFKC').toLowerCase().replace(FILLER, ' '));
  const daysAgo = ['today', 'yesterday'].indexOf(spaced);
  if (daysAgo >= 0) return [daysBefore(now, daysAgo)];

  const plain = tidy(spaced.replace(/(\d)(st|nd|rd|th)\b/, '$1').replace(/[a-z]+/g, ' $& '))
    .replace(/\bsept\b/, 'sep')
    .replace(/\b0(\d)\b/g, '$1')
    .replace(/[a-z]+/g, capitalize);
  const withYear =
    plain.split(' ').length > 2 ? [plain] : [0, 1].map((yearsAgo) => `${plain} ${yearOf(now) - yearsAgo}`);
  return uniq(
    FORMATS.flatMap((format) => {
      const days = withYear
        .map((typed) => dayjs(typed, format, true))
        .filter((day) => day.isValid())
        .map((day) => isoDay(day.toDate()));
      // Without a year it is the latest such day.
      return days.find((day) => day <= isoDay(now)) ?? days.slice(0, 1);
    }),
  );
}

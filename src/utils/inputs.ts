import { z } from 'zod';

import { EARLIEST_YEAR, type Range } from '../constants/limits';
import { t } from '../locales';
import { formatDay, isoDay, readDays, yearOf } from './dates';
import { tidy } from './text';

/** The rules of one typed field: from its text to a value, or to a message that names the cause. */
type Typed<Value> = z.ZodType<Value, string>;

/** Reads "2.5", "2,5", "2.5 s" and "30%". Anything else is NaN. */
export function readNumber(text: string): number {
  const [, digits, unit] =
    /^(-?\d*[.,]?\d{1,2}|\d+\.\d*|\d+,) ?(s|secs?|seconds?|%)?$/i.exec(tidy(text.normalize('NFKC'))) ?? [];
  return Number(digits?.replace(',', '.')) / (unit === '%' ? 100 : 1);
}

export const typedNumber = ({ min, max, step, grain = step }: Range): Typed<number> => {
  const outOfRange = t('input.range', { min, max });
  return z
    .string()
    .transform(readNumber)
    .pipe(
      z
        .number(outOfRange)
        .min(min, outOfRange)
        .max(max, outOfRange)
        .multipleOf(grain, grain === 1 ? t('input.whole') : t('input.grain', { grain })),
    );
};

/** Typed in seconds, kept in milliseconds. */
export const typedSeconds = (range: Range): Typed<number> =>
  typedNumber(range).transform((seconds) => seconds * 1000);

export const secondsText = (ms: number): string => String(ms / 1000);

export function lengthError(text: string, max: number): string | undefined {
  const { length } = [...text];
  return length > max ? t('input.tooLong', { max, length }) : undefined;
}

const limited = (text: Typed<string>, max: number): Typed<string> =>
  text.superRefine((value, context) => {
    const error = lengthError(value, max);
    if (error) context.addIssue(error);
  });

export const typedNote = (max: number): Typed<string> => limited(z.string().trim(), max);
export const typedLine = (max: number): Typed<string> => limited(z.string().transform(tidy), max);
export const requiredLine = (max: number, missing: string): Typed<string> =>
  typedLine(max).refine(Boolean, missing);

export const typedAddress: Typed<string> = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(t('input.address')));

export const typedYear = (now: number): Typed<number | null> =>
  z
    .string()
    .normalize('NFKC')
    .trim()
    .refine(
      (text) => text === '' || (/^\d{4}\.?$/.test(text) && Number(text) >= EARLIEST_YEAR),
      t('input.year', { min: EARLIEST_YEAR }),
    )
    .transform((text) => (text ? Number(text) : null))
    .refine((year) => !year || year <= yearOf(now), t('input.futureYear'));

export const typedPastDay = (now: number): Typed<string> =>
  z.string().transform((text, context) => {
    const readings = readDays(text, now);
    const [day, otherDay] = readings.filter((reading) => reading <= isoDay(now));
    if (day && !otherDay) return day;
    if (day && otherDay)
      context.addIssue(t('input.ambiguousDate', { one: formatDay(day), other: formatDay(otherDay) }));
    else
      context.addIssue(
        readings.length > 0 ? t('input.futureDate') : t('input.date', { example: formatDay(now) }),
      );
    return z.NEVER;
  });

import dayjs from 'dayjs';

import { RECENT_DAYS } from '../constants/limits';
import type { RecentEvent } from '../types/client';
import { folded } from '../utils/text';
import { ownRecordsTask, recordItem } from './ownRecords';
import type { TaskModule } from './TaskModule';

/** Counts local calendar days, so neither the hour nor a clock change matters. */
export const isRecent = (eventDate: string, now: number): boolean =>
  !dayjs(now).subtract(RECENT_DAYS, 'day').isAfter(eventDate, 'day');

const hintFor = ({ description, answer }: RecentEvent): string | undefined =>
  folded(description).includes(folded(answer)) ? undefined : description;

export const recent: TaskModule = {
  ...ownRecordsTask,
  source: 'events',
  offers: (options) => ['includeOlder', ...ownRecordsTask.offers(options)],
  pool: ({ level, includeOlder }, { records, now }) =>
    records.events
      .filter(({ eventDate }) => includeOlder || isRecent(eventDate, now))
      .map((event) => recordItem(event, level, hintFor(event))),
};

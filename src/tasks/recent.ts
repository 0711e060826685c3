import { RECENT_DAYS } from '../constants/limits';
import type { RecentEvent } from '../types/client';
import { daysBefore } from '../utils/dates';
import { folded } from '../utils/text';
import { ownRecordsTask, recordItem } from './ownRecords';
import type { TaskModule } from './TaskModule';

/** Counts local calendar days, so neither the hour nor a clock change matters. */
const firstRecentDay = (now: number): string => daysBefore(now, RECENT_DAYS);

export const isRecent = (eventDate: string, now: number): boolean => eventDate >= firstRecentDay(now);

const hintFor = ({ description, answer }: RecentEvent): string | undefined =>
  folded(description).includes(folded(answer)) ? undefined : description;

export const recent: TaskModule = {
  ...ownRecordsTask,
  source: 'events',
  offers: (options) => ['includeOlder', ...ownRecordsTask.offers(options)],
  pool: ({ level, includeOlder }, { records, now }) => {
    const firstDay = firstRecentDay(now);
    return records.events
      .filter(({ eventDate }) => includeOlder || eventDate >= firstDay)
      .map((event) => recordItem(event, level, hintFor(event)));
  },
};

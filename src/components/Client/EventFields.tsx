import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RECENT_DAYS } from '../../constants/limits';
import { useServices } from '../../contexts/services';
import { t } from '../../locales';
import { isRecent } from '../../tasks/recent';
import { daysBefore, formatDay } from '../../utils/dates';
import { typedPastDay } from '../../utils/inputs';
import { Button } from '../UI/Button';
import { CalendarButton } from '../UI/CalendarButton';
import { Field } from '../UI/Field';
import { Row, Stack } from '../UI/Layout';
import type { ClientControl } from './clientSchema';

/** An event's date and description. */
export function EventFields({ control, index }: { control: ClientControl; index: number }): ReactNode {
  const now = useServices().clock.date();
  const name = `events.${index}.eventDate` as const;
  const { value, onChange } = useController({ control, name }).field;
  const day = typedPastDay(now).safeParse(value).data;
  const remarks = compact([
    day && formatDay(day) !== value && t('records.readAs', { day: formatDay(day) }),
    day && !isRecent(day, now) && t('records.notRecent', { days: RECENT_DAYS }),
  ]);
  return (
    <Row wraps align="flex-start">
      <Stack gap="small" fillsFrom={240}>
        <Field
          control={control}
          name={name}
          label={t('records.date')}
          testID="event-date"
          hint={remarks.join(' · ')}
        >
          <CalendarButton
            label={t('records.pickDate')}
            value={dayjs(day ?? now).toDate()}
            onPick={(date) => onChange(formatDay(date))}
          />
        </Field>
        <Row wraps gap="small">
          {(['today', 'yesterday'] as const).map((word, daysAgo) => (
            <Button
              key={word}
              label={t(`records.${word}`)}
              onPress={() => onChange(formatDay(daysBefore(now, daysAgo)))}
            />
          ))}
        </Row>
      </Stack>
      <Stack fillsFrom={240}>
        <Field
          control={control}
          name={`events.${index}.description`}
          label={t('records.description')}
          hint={t('records.descriptionHint')}
          testID="event-description"
        />
      </Stack>
    </Row>
  );
}

import { memo, type ReactNode, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { MAX_EVENTS, MAX_FACTS } from '../../constants/limits';
import { useServices } from '../../contexts/services';
import { t } from '../../locales';
import { formatDay } from '../../utils/dates';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Row, Section, Stack } from '../UI/Layout';
import { Notice } from '../UI/Notice';
import { Text } from '../UI/Text';
import { type ClientControl, withChoiceFields } from './clientSchema';
import { EventFields } from './EventFields';
import { RecordFields } from './RecordFields';

const LIMITS = { facts: MAX_FACTS, events: MAX_EVENTS };
/** Only the latest records are drawn at first, so that the form opens as quickly with thousands. */
const SHOWN_AT_ONCE = 20;

export const RecordList = memo(function RecordList({
  control,
  list,
}: {
  control: ClientControl;
  list: keyof typeof LIMITS;
}): ReactNode {
  const { newId, clock } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: list, keyName: 'key' });
  const { errors } = useFormState({ control, name: list });
  const [firstShown, setFirstShown] = useState(fields.length - SHOWN_AT_ONCE);

  function add(): void {
    const fact = withChoiceFields({ id: newId(), question: '', answer: '', choices: [] });
    const event = { ...fact, eventDate: formatDay(clock.date()), description: '' };
    append(list === 'facts' ? fact : event, {
      focusName: `${list}.${fields.length}.${list === 'facts' ? 'question' : 'description'}`,
    });
  }

  return (
    <Section title={t(`records.${list}.title`)} hint={t(`records.${list}.hint`)}>
      {firstShown > 0 && (
        <Button
          kind="link"
          label={t('records.showEarlier', { hidden: firstShown })}
          onPress={() => setFirstShown(firstShown - SHOWN_AT_ONCE)}
        />
      )}
      {fields.map(
        ({ key }, index) =>
          (index >= firstShown || errors[list]?.[index]) && (
            <Card key={key}>
              <Row>
                <Stack fillsFrom={0}>
                  <Text variant="strong">{t(`records.${list}.one`, { number: index + 1 })}</Text>
                </Stack>
                <Button
                  shape="round"
                  icon="trash-outline"
                  label={t(`records.${list}.remove`, { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </Row>
              {list === 'events' && <EventFields control={control} index={index} />}
              <RecordFields control={control} list={list} index={index} />
            </Card>
          ),
      )}
      {fields.length < LIMITS[list] ? (
        <Row>
          <Button icon="add" label={t(`records.${list}.add`)} onPress={add} />
        </Row>
      ) : (
        <Notice text={t(`records.${list}.full`, { max: LIMITS[list] })} />
      )}
    </Section>
  );
});

import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  DELAY_SECONDS,
  MAX_NAME_LENGTH,
  NOISE_VOLUME,
  PRESENTATION_SECONDS,
  SPEECH_RATE,
  TEXT_SCALE,
} from '../../constants/limits';
import { useWrite } from '../../hooks/useStored';
import { t } from '../../locales';
import { NOISE_TYPES } from '../../types/noise';
import type { AppSettings } from '../../types/settings';
import { secondsText, typedLine, typedNumber, typedSeconds } from '../../utils/inputs';
import { NoiseControls } from '../Setup/NoiseControls';
import { Field } from '../UI/Field';
import { Row, Section, Stack } from '../UI/Layout';
import { SaveFailure } from '../UI/Notice';
import { Page } from '../UI/Page';
import { SoundButton } from '../UI/SoundButton';
import { Stepper } from '../UI/Stepper';
import { Toggle } from '../UI/Toggle';

const schema = z.object({
  clinicianName: typedLine(MAX_NAME_LENGTH),
  defaultPresentationMs: typedSeconds(PRESENTATION_SECONDS),
  defaultDelayMs: typedSeconds(DELAY_SECONDS),
  defaultNoise: z.enum(NOISE_TYPES),
  noiseVolume: typedNumber(NOISE_VOLUME),
  randomize: z.boolean(),
  textScale: typedNumber(TEXT_SCALE),
  speechRate: typedNumber(SPEECH_RATE),
});

type Values = z.input<typeof schema>;

const valuesOf = (settings: AppSettings): Values => ({
  ...pick(settings, ['clinicianName', 'defaultNoise', 'randomize']),
  defaultPresentationMs: secondsText(settings.defaultPresentationMs),
  defaultDelayMs: secondsText(settings.defaultDelayMs),
  noiseVolume: String(settings.noiseVolume),
  textScale: String(settings.textScale),
  speechRate: String(settings.speechRate),
});

/** A field in error goes back to what it was on opening, so that a refused "45" does not leave its "4" stored. */
function storable(values: Values, opened: Values): z.output<typeof schema> {
  const refused = schema.safeParse(values).error?.issues.map(({ path }) => path[0] as keyof Values) ?? [];
  return schema.parse({ ...values, ...pick(opened, refused) });
}

interface Props {
  settings: AppSettings;
  leading: ReactNode;
  /** The rows that lead to further screens. */
  children: ReactNode;
}

/** Stores each change as it is made. */
export function SettingsForm({ settings, leading, children }: Props): ReactNode {
  const [opened] = useState(() => valuesOf(settings));
  const { control, subscribe, getValues } = useForm({
    mode: 'onChange',
    defaultValues: opened,
    resolver: zodResolver(schema),
  });
  const { mutate: save, isError } = useWrite(({ storage }, values: Values) =>
    storage.settings.save({ ...settings, ...storable(values, opened) }),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [subscribe, save],
  );

  return (
    <Page
      title={t('settings.title')}
      leading={leading}
      footer={isError && <SaveFailure onRetry={() => save(getValues())} />}
    >
      <Section title={t('settings.defaults')} hint={t('settings.defaultsHint')}>
        <Row wraps align="flex-start">
          <Stack fillsFrom={280}>
            <Stepper
              control={control}
              name="defaultPresentationMs"
              label={t('options.presentation')}
              range={PRESENTATION_SECONDS}
              unit={t('secondsUnit')}
            />
          </Stack>
          <Stack fillsFrom={280}>
            <Stepper
              control={control}
              name="defaultDelayMs"
              label={t('options.delay')}
              range={DELAY_SECONDS}
              unit={t('secondsUnit')}
            />
          </Stack>
        </Row>
        <NoiseControls control={control} typeName="defaultNoise" volumeName="noiseVolume" />
        <Toggle
          control={control}
          name="randomize"
          label={t('options.randomize')}
          hint={t('options.randomizeHint')}
        />
      </Section>
      <Section title={t('settings.textAndVoice')}>
        <Row wraps align="flex-start">
          <Stack fillsFrom={280}>
            <Stepper control={control} name="textScale" label={t('settings.textScale')} range={TEXT_SCALE} />
          </Stack>
          <Stack fillsFrom={280}>
            <Stepper
              control={control}
              name="speechRate"
              label={t('settings.speechRate')}
              range={SPEECH_RATE}
            />
            <SoundButton label={t('sound.hearVoice')} speechRate={settings.speechRate} />
          </Stack>
        </Row>
      </Section>
      <Section title={t('settings.reports')}>
        <Field
          control={control}
          name="clinicianName"
          label={t('settings.clinicianName')}
          hint={t('settings.clinicianNameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {children}
      </Section>
    </Page>
  );
}

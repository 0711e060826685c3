import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DELAY_SECONDS, PRESENTATION_SECONDS, RESPONSE_LIMIT_SECONDS } from '../../constants/limits';
import { t } from '../../locales';
import { timeToReadMs } from '../../tasks/estimates';
import type { MaterialSource } from '../../types/material';
import { secondsText } from '../../utils/inputs';
import { Button } from '../UI/Button';
import { Chips } from '../UI/Chips';
import { Section } from '../UI/Layout';
import { Notice } from '../UI/Notice';
import { Stepper } from '../UI/Stepper';
import { Toggle } from '../UI/Toggle';
import { NoiseControls } from './NoiseControls';
import { type SetupControl, setupSchema } from './setupSchema';

interface Props {
  control: SetupControl;
  source: MaterialSource;
}

function PresentationTime({ control, source }: Props): ReactNode {
  const { onChange } = useController({ control, name: 'presentationMs' }).field;
  const { tasks = [], presentationMs = 0 } = setupSchema(source).safeParse(useWatch({ control })).data ?? {};
  const neededMs = Math.max(...tasks.map((task) => timeToReadMs(task, source)));
  const seconds = secondsText(neededMs);
  const hint = tasks.some(({ modality }) => modality !== 'visual') ? t('setup.speechNeverCut') : undefined;
  return (
    <>
      <Stepper
        control={control}
        name="presentationMs"
        label={t('options.presentation')}
        hint={hint}
        testID="presentation-seconds"
        range={PRESENTATION_SECONDS}
        unit={t('secondsUnit')}
      />
      {neededMs > presentationMs && (
        <Notice icon="time-outline" text={t('setup.tooShort', { seconds })}>
          <Button label={t('setup.useTime', { seconds })} onPress={() => onChange(seconds)} />
        </Notice>
      )}
    </>
  );
}

/** The options that hold for all of a session's tasks. */
export function SessionOptions({ control, source }: Props): ReactNode {
  const hasResponseLimit = useWatch({ control, name: 'hasResponseLimit' });
  return (
    <>
      <Section title={t('setup.timing')}>
        <PresentationTime control={control} source={source} />
        <Stepper
          control={control}
          name="delayMs"
          label={t('options.delay')}
          testID="delay-seconds"
          range={DELAY_SECONDS}
          unit={t('secondsUnit')}
        />
        <Chips
          control={control}
          name="delayStyle"
          label={t('options.delayStyle')}
          options={['blank', 'countdown'] as const}
          describe={(style) => t(`delayStyle.${style}`)}
        />
        <Toggle
          control={control}
          name="randomize"
          label={t('options.randomize')}
          hint={t('options.randomizeHint')}
          testID="randomize"
        />
        <Toggle
          control={control}
          name="hasResponseLimit"
          label={t('options.responseLimit')}
          hint={t('options.responseLimitHint')}
        />
        {hasResponseLimit && (
          <Stepper
            control={control}
            name="responseLimitMs"
            label={t('options.responseTime')}
            range={RESPONSE_LIMIT_SECONDS}
            unit={t('secondsUnit')}
          />
        )}
      </Section>
      <Section title={t('setup.sound')}>
        <NoiseControls control={control} typeName="noiseType" volumeName="noiseVolume" />
      </Section>
    </>
  );
}

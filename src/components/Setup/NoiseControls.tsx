import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import { NOISE_VOLUME } from '../../constants/limits';
import { t } from '../../locales';
import { NOISE_TYPES } from '../../types/noise';
import { typedNumber } from '../../utils/inputs';
import { Chips } from '../UI/Chips';
import type { Bound } from '../UI/Field';
import { SoundButton } from '../UI/SoundButton';
import { Stepper } from '../UI/Stepper';

interface Props<Values extends FieldValues> extends Pick<Bound<Values>, 'control'> {
  typeName: FieldPath<Values>;
  volumeName: FieldPath<Values>;
}

export function NoiseControls<Values extends FieldValues>({
  control,
  typeName,
  volumeName,
}: Props<Values>): ReactNode {
  const noiseType = useWatch({ control, name: typeName });
  const noiseVolume = typedNumber(NOISE_VOLUME).safeParse(useWatch({ control, name: volumeName })).data;
  return (
    <>
      <Chips
        control={control}
        name={typeName}
        label={t('options.noise')}
        testID="noise"
        options={NOISE_TYPES}
        describe={(type) => t(`noise.${type}`)}
      />
      <Stepper control={control} name={volumeName} label={t('options.volume')} range={NOISE_VOLUME} />
      {noiseType !== 'none' && (
        <SoundButton label={t('sound.preview')} noiseType={noiseType} noiseVolume={noiseVolume} />
      )}
    </>
  );
}

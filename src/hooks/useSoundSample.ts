import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../contexts/services';
import { t } from '../locales';
import { Ambience } from '../runner/Ambience';
import type { NoiseType } from '../types/noise';

const NOISE_SAMPLE_MS = 6000;

export interface Sound {
  speechRate?: number;
  noiseType?: NoiseType;
  noiseVolume?: number;
}

export type SampleStatus = 'idle' | 'playing' | 'speechFailed' | 'noiseFailed';

/** A few seconds of the voice, the noise or both, as a session would play them. Returns the status and a toggle. */
export function useSoundSample({
  speechRate,
  noiseType = 'none',
  noiseVolume = 0,
}: Sound): [SampleStatus, () => void] {
  const { speech, noise, clock } = useServices();
  const [status, setStatus] = useState<SampleStatus>('idle');
  const isFocused = useIsFocused();
  const isPlaying = status === 'playing';
  if (isPlaying && !isFocused) setStatus('idle');

  useEffect(() => {
    if (!isPlaying) return;
    const finish = (): void => setStatus('idle');
    if (speechRate === undefined) return clock.after(NOISE_SAMPLE_MS, finish);
    speech.speak(t('sound.sample'), {
      rate: speechRate,
      onDone: finish,
      onError: () => setStatus('speechFailed'),
    });
    return () => speech.stop();
  }, [isPlaying, speechRate, speech, clock]);

  useEffect(() => {
    if (!isPlaying || noiseType === 'none') return;
    const ambience = new Ambience(
      noise.open(noiseType, () => setStatus('noiseFailed')),
      noiseVolume,
      clock,
    );
    ambience.fadeTo(speechRate === undefined ? 'full' : 'ducked');
    return () => ambience.release();
  }, [isPlaying, speechRate, noiseType, noiseVolume, noise, clock]);

  return [status, () => setStatus(isPlaying ? 'idle' : 'playing')];
}

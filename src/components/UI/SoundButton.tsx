import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Sound, useSoundSample } from '../../hooks/useSoundSample';
import { t } from '../../locales';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

/** Plays a sample of the voice, the noise or both, and says if it could not. */
export function SoundButton({ label, ...sound }: Sound & { label: string }): ReactNode {
  const [status, toggle] = useSoundSample(sound);
  const isPlaying = status === 'playing';
  return (
    <Stack gap="small" style={styles.sample}>
      <Button
        icon={isPlaying ? 'stop' : 'volume-high-outline'}
        label={isPlaying ? t('sound.stop') : label}
        onPress={toggle}
      />
      {!isPlaying && status !== 'idle' && (
        <Text variant="caption" tone="danger" role="alert">
          {t(`sound.${status}`)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sample: { alignItems: 'flex-start', maxWidth: '100%' },
});

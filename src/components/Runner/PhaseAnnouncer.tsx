import { memo, type ReactNode, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import type { Phase } from '../../runner/phases';
import { Text } from '../UI/Text';

const Announcement = memo(function Announcement({ phase }: { phase: Phase | 'paused' | null }): ReactNode {
  const announcement = phase ? t(`runner.announce.${phase}`) : '';

  useEffect(() => {
    // iOS has no live regions.
    if (announcement && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View aria-live="polite" testID="announcer" style={styles.unseen}>
      <Text>{announcement}</Text>
    </View>
  );
});

/** Tells a screen reader of each phase, just after the frame that draws it. */
export function PhaseAnnouncer(): ReactNode {
  const phase = useDeferredValue(useRunnerState((state) => (state.paused ? 'paused' : state.phase)));
  return <Announcement phase={phase} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

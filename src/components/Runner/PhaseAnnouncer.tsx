import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { Text } from '../UI/Text';

/** Tells a screen reader of each phase, just after the frame that draws it. */
export function PhaseAnnouncer(): ReactNode {
  const phase = useDeferredValue(useRunnerState((state) => (state.paused ? 'paused' : state.phase)));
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
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

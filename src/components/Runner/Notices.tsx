import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { Button } from '../UI/Button';
import { Stack } from '../UI/Layout';
import { Notice, SaveFailure } from '../UI/Notice';
import { BarScale } from './Bar';

/** They take room from the stage rather than cover it, so the stimulus stays whole. */
export function Notices(): ReactNode {
  const runner = useRunner();
  const notices = useRunnerState((state) => state.notices);
  const saveFailed = useRunnerState((state) => state.saveFailed);
  return (
    <BarScale>
      <Stack gap="small" style={styles.notices}>
        {saveFailed && <SaveFailure />}
        {notices.map((notice) => (
          <Notice key={notice} icon="volume-mute-outline" text={t(`runner.failed.${notice}`)}>
            <Button
              shape="round"
              icon="close"
              label={t('runner.dismiss')}
              onPress={() => runner.dismiss(notice)}
            />
          </Notice>
        ))}
      </Stack>
    </BarScale>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.medium },
});

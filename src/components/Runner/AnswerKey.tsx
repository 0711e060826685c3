import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_SIZE, space } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { TextScaleContext } from '../../contexts/textScale';
import { useIsPhone } from '../../hooks/useLayout';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { Icon } from '../UI/Icon';
import { Row } from '../UI/Layout';
import { Text } from '../UI/Text';
import { Touchable } from '../UI/Touchable';

function Tick({ part }: { part: string }): ReactNode {
  const runner = useRunner();
  const armed = useRunnerState((state) => state.armed);
  const isTicked = useRunnerState(({ draft }) => draft.ticks.includes(part));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      label={t('runner.recalled', { part })}
      waiting={!armed}
      onPress={() => runner.tick(part)}
      style={styles.tick}
    >
      <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={18} tone="secondary" />
      <Text variant="caption" tone="secondary">
        {part}
      </Text>
    </Touchable>
  );
}

/** In small type at the clinician's edge. Its room is kept while it is closed, so that opening it moves nothing. */
export function AnswerKey({ answer }: { answer: string[] | null }): ReactNode {
  const minHeight = useIsPhone() ? space.gutter : CONTROL_SIZE;
  return (
    <TextScaleContext value={1}>
      <Row wraps testID={answer ? 'answer-key' : undefined} style={[styles.key, { minHeight }]}>
        {answer?.length === 1 ? (
          <Text variant="caption" tone="secondary">
            {t('runner.answer', { answer: answer[0] })}
          </Text>
        ) : (
          answer?.map((part) => <Tick key={part} part={part} />)
        )}
      </Row>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  key: { rowGap: 0, paddingHorizontal: space.gutter },
  tick: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
});

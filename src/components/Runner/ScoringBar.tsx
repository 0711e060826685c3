import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, space } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { judgeSelection, nextCue } from '../../runner/answers';
import type { QuestionStep } from '../../types/material';
import { Button } from '../UI/Button';
import { Row } from '../UI/Layout';
import { AnswerKey } from './AnswerKey';
import { Bar } from './Bar';

/** A press of Peek this long is a hold, and the key closes on release. A shorter one toggles it. */
const HOLD_MS = 200;

export function ScoringBar({ step }: { step: QuestionStep }): ReactNode {
  const runner = useRunner();
  const waiting = useRunnerState(({ armed }) => !armed);
  const cue = useRunnerState(({ help }) => help.cue);
  const isSelectionComplete = useRunnerState(({ draft }) => judgeSelection(step, draft.selection) !== null);
  // Peek names the question that it was for, so that the next one finds the key closed.
  const [peek, setPeek] = useState<{ step: QuestionStep; isHeld: boolean } | null>(null);
  const isPeeking = peek?.step === step;
  const wasShown = cue === 'answer';
  const aid = { shape: 'stacked', waiting, style: styles.aid } as const;
  const score = { waiting, style: styles.score };

  return (
    <View>
      <AnswerKey answer={isPeeking ? step.question.answer : null} />
      <Bar edge="bottom">
        <Row gap="small" fillsFrom={420}>
          <Button
            {...aid}
            icon={isPeeking ? 'eye-off-outline' : 'eye-outline'}
            label={t('runner.peek')}
            aria-expanded={isPeeking}
            delayLongPress={HOLD_MS}
            onPress={() => setPeek(isPeeking ? null : { step, isHeld: false })}
            onLongPress={() => setPeek({ step, isHeld: step.question.answer.length === 1 })}
            onPressOut={() => setPeek((open) => (open?.isHeld ? null : open))}
          />
          <Button
            {...aid}
            icon="bulb-outline"
            label={t('runner.cue')}
            disabled={!nextCue(step, cue)}
            onPress={() => runner.cue()}
          />
          <Button
            {...aid}
            icon="repeat"
            label={t('runner.repeat')}
            disabled={!step.study}
            onPress={() => runner.repeat()}
          />
          <Button
            {...aid}
            kind={isSelectionComplete && !wasShown ? 'primary' : 'outline'}
            icon="checkmark-done"
            label={t('runner.scoreSelection')}
            disabled={!isSelectionComplete || wasShown}
            onPress={() => runner.scoreSelection()}
          />
        </Row>
        <Row gap="small" fillsFrom={400}>
          <Button
            {...score}
            icon="checkmark"
            label={t('result.correct')}
            disabled={wasShown}
            onPress={() => runner.score('correct')}
          />
          <Button
            {...score}
            icon="close"
            label={t('result.incorrect')}
            onPress={() => runner.score('incorrect')}
          />
          <Button
            {...score}
            icon="play-skip-forward-outline"
            label={t('runner.skip')}
            onPress={() => runner.score('skipped')}
          />
        </Row>
      </Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  aid: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  score: { flexGrow: 1, minHeight: 56, paddingHorizontal: space.small, borderColor: color.text },
});

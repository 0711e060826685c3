import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRunnerState } from '../../hooks/useRunnerState';
import { offeredChoices } from '../../runner/answers';
import type { QuestionStep } from '../../types/material';
import { FittedLines } from '../Stimulus/FittedLines';
import { Choices } from './Choices';
import { Fitted } from './Fitted';
import { LimitBar } from './LimitBar';
import { QUESTION_SHARE, questionLines } from './questionLines';
import { ScoringBar } from './ScoringBar';

export function RecallView({ step }: { step: QuestionStep }): ReactNode {
  const cue = useRunnerState(({ help }) => help.cue);
  const strategy = useRunnerState(({ position }) => position?.run.options.strategy ?? 'none');
  const choices = offeredChoices(step, cue);
  const lines = questionLines(step, cue, strategy);
  return (
    <>
      <LimitBar />
      <Fitted>
        {(box) => {
          if (choices.length === 0) return <FittedLines box={box} lines={lines} emphasis={1.2} />;
          const choicesBox = { width: box.width, height: box.height * (1 - QUESTION_SHARE) };
          return (
            <>
              <FittedLines box={{ width: box.width, height: box.height * QUESTION_SHARE }} lines={lines} />
              <View style={choicesBox}>
                <Choices step={step} choices={choices} box={choicesBox} />
              </View>
            </>
          );
        }}
      </Fitted>
      <ScoringBar step={step} />
    </>
  );
}

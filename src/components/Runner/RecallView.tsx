import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClientSizes } from '../../hooks/useLayout';
import { useRunnerState } from '../../hooks/useRunnerState';
import { offeredChoices } from '../../runner/answers';
import type { QuestionStep } from '../../types/material';
import { splitRecall } from '../../utils/grids';
import { FittedLines } from '../Stimulus/FittedLines';
import { Choices } from './Choices';
import { Fitted } from './Fitted';
import { LimitBar } from './LimitBar';
import { questionLines } from './questionLines';
import { ScoringBar } from './ScoringBar';

export function RecallView({ step }: { step: QuestionStep }): ReactNode {
  const cue = useRunnerState(({ help }) => help.cue);
  const strategy = useRunnerState(({ position }) => position?.run.options.strategy ?? 'none');
  const sizes = useClientSizes();
  const choices = offeredChoices(step, cue);
  const lines = questionLines(step, cue, strategy);
  return (
    <>
      <LimitBar />
      <Fitted>
        {(box) => {
          if (choices.length === 0) return <FittedLines box={box} lines={lines} emphasis={1.2} />;
          const room = splitRecall(box, choices.length, sizes);
          return (
            <>
              <FittedLines box={room.question} lines={lines} />
              <View style={room.choices}>
                <Choices step={step} choices={choices} box={room.choices} />
              </View>
            </>
          );
        }}
      </Fitted>
      <ScoringBar step={step} />
    </>
  );
}

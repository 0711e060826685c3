import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { cuesGiven, offeredChoices } from '../../runner/answers';
import type { QuestionStep } from '../../types/material';
import type { CueKind, Strategy } from '../../types/session';
import { FittedLines, type Line } from '../Stimulus/FittedLines';
import { Choices } from './Choices';
import { Fitted } from './Fitted';
import { LimitBar } from './LimitBar';
import { ScoringBar } from './ScoringBar';

/** The question's share of the height is fixed, so that a cue never moves the choices under a hand. */
const QUESTION_SHARE = 0.36;

function questionLines(step: QuestionStep, cue: CueKind | null, strategy: Strategy): Line[] {
  const { prompt, answer, lead } = step.question;
  const cues = compact(cuesGiven(step, cue).map(({ text }) => text));
  const reminder = strategy !== 'none' && cues.length === 0 && t(`strategy.${strategy}.reminder`);
  const support =
    cue === 'answer'
      ? cues.slice(-1)
      : [
          answer.length > 1 && t(`runner.order.${step.order}`, { total: answer.length }),
          lead,
          reminder,
          ...cues,
        ];
  return [{ text: prompt }, ...compact(support).map((text) => ({ text, isQuiet: true }))];
}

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

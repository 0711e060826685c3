import { compact } from 'es-toolkit';

import { t } from '../../locales';
import { cuesGiven } from '../../runner/answers';
import type { QuestionStep } from '../../types/material';
import type { CueKind, Strategy } from '../../types/session';
import type { Line } from '../Stimulus/FittedLines';

/** The question and what supports it. A cue takes the strategy reminder's place, and the answer takes everything's. */
export function questionLines(step: QuestionStep, cue: CueKind | null, strategy: Strategy): Line[] {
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

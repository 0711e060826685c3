import { compact, meanBy, partition, sumBy, uniq, uniqBy } from 'es-toolkit';

import { t } from '../locales';
import { TASKS } from '../tasks';
import { hasLevels } from '../tasks/options';
import type { Client } from '../types/client';
import type { Response, ScoredRun, Session, SessionSettings, TaskType } from '../types/session';
import { formatMoment, isoDay } from '../utils/dates';
import { fullName } from '../utils/text';
import { countResults, formatAccuracy, isUnaided } from './accuracy';

export interface Entry {
  label: string;
  value: string;
}

export interface RunReport {
  id: string;
  taskType: TaskType;
  name: string;
  level: string;
  /** The same figures, in the same order, for every run. */
  figures: Entry[];
  details: Entry[];
}

/** What the screen and the PDF both show. It holds no diagnosis notes, and no text of facts or events. */
export interface Report {
  clientName: string;
  day: string;
  about: Entry[];
  settings: Entry[];
  totals: Entry[];
  runs: RunReport[];
  note: string;
}

const seconds = (ms: number): string => t('seconds', { seconds: ms / 1000 });
const entry = (label: string, value: string | number): Entry => ({ label, value: String(value) });

function figuresOf(responses: Response[]): Entry[] {
  const counts = countResults(responses);
  const timed = responses.filter(({ result }) => result !== 'skipped');
  const averageMs = meanBy(timed, ({ responseMs }) => responseMs);
  return [
    entry(t('report.accuracy'), formatAccuracy(counts)),
    entry(t('result.correct'), counts.correct),
    entry(t('result.incorrect'), counts.incorrect),
    entry(t('result.skipped'), counts.skipped),
    entry(t('report.unaided'), responses.filter(isUnaided).length),
    entry(
      t('report.averageTime'),
      timed.length > 0 ? t('seconds', { seconds: (averageMs / 1000).toFixed(1) }) : '—',
    ),
  ];
}

/** How the questions were really put, which a failed voice or a fact without choices can change. */
function conditionsOf({ options, responses }: ScoredRun): Entry[] {
  const used = (describe: (response: Response) => string): string => {
    const all = responses.map(describe);
    const kinds = uniq(all);
    return kinds
      .map((kind) => (kinds.length > 1 ? `${kind} (${all.filter((other) => other === kind).length})` : kind))
      .join(', ');
  };
  return compact([
    entry(
      t('options.modality'),
      used(({ modality }) => t(`modality.${modality}`)),
    ),
    entry(
      t('options.answerFormat'),
      used(({ answerFormat }) => t(`answerFormat.${answerFormat}`)),
    ),
    options.order !== 'any' && entry(t('options.order'), t(`order.${options.order}`)),
    options.delayedRecall &&
      entry(
        t('options.delayedRecall'),
        used(({ delayMs }) => seconds(delayMs)),
      ),
  ]);
}

/** A list missed with no taps or ticks cannot be counted, and the figure says so rather than flatter. */
function partialRecallOf(responses: Response[]): Entry | false {
  const lists = responses.filter(({ answer, result }) => answer.length > 1 && result !== 'skipped');
  const [marked, unmarked] = partition(lists, ({ recalled }) => recalled !== null);
  const share = t('report.share', {
    part: sumBy(marked, ({ recalled }) => recalled ?? 0),
    whole: sumBy(marked, ({ answer }) => answer.length),
  });
  const value = unmarked.length > 0 ? t('report.unmarked', { share, count: unmarked.length }) : share;
  return marked.length > 0 && entry(t('report.recalled'), value);
}

function detailsOf(run: ScoredRun, firstAsks: Response[]): Entry[] {
  const { taskType, options, responses, turns } = run;
  const { unit, source } = TASKS[taskType];
  const counted = (label: string, count: number): Entry | false => count > 0 && entry(label, count);
  const first = countResults(responses.filter((response) => firstAsks.includes(response)));
  const firstScored = first.correct + first.incorrect;
  const held = responses.filter(isUnaided).map(({ delayMs }) => delayMs);
  return compact([
    ...(unit === 'item' && responses.length > 0 ? conditionsOf(run) : []),
    options.strategy !== 'none' && entry(t('options.strategy'), t(`strategy.${options.strategy}.name`)),
    counted(t('report.cued'), responses.filter(({ cue }) => cue).length),
    counted(
      t('report.repeats'),
      sumBy(responses, ({ repeats }) => repeats),
    ),
    counted(t('report.interrupted'), responses.filter(({ interrupted }) => interrupted).length),
    partialRecallOf(responses),
    options.spacedFactId
      ? entry(t('report.longestInterval'), held.length > 0 ? seconds(Math.max(...held)) : '—')
      : source !== 'bundled' &&
        firstScored > 0 &&
        entry(t('report.firstAsks'), t('report.share', { part: first.correct, whole: firstScored })),
    counted(t('report.turns'), turns),
  ]);
}

const settingsOf = ({
  presentationMs,
  delayMs,
  delayStyle,
  noiseType,
  noiseVolume,
  randomize,
  responseLimitMs,
  speechRate,
  tasks,
}: SessionSettings): Entry[] =>
  compact([
    entry(t('options.presentation'), seconds(presentationMs)),
    entry(
      t('options.delay'),
      delayMs > 0 && delayStyle === 'countdown'
        ? t('report.countdownDelay', { delay: seconds(delayMs) })
        : seconds(delayMs),
    ),
    entry(
      t('options.noise'),
      noiseType === 'none'
        ? t('noise.none')
        : t('report.noiseAt', { noise: t(`noise.${noiseType}`), volume: noiseVolume }),
    ),
    entry(t('options.randomize'), t(randomize ? 'on' : 'off')),
    responseLimitMs !== null && entry(t('options.responseLimit'), seconds(responseLimitMs)),
    tasks.some(({ modality }) => modality !== 'visual') && entry(t('settings.speechRate'), speechRate),
  ]);

export function buildReport(
  client: Client,
  session: Session,
  runs: ScoredRun[],
  clinicianName: string,
): Report {
  const responses = runs.flatMap((run) => run.responses);
  const firstAsks = uniqBy(responses, ({ itemRef }) => itemRef);
  return {
    clientName: fullName(client),
    day: isoDay(session.startedAt),
    about: compact([
      entry(t('report.date'), formatMoment(session.startedAt)),
      client.birthYear !== null && entry(t('client.birthYear'), client.birthYear),
      clinicianName !== '' && entry(t('report.clinician'), clinicianName),
      session.status === 'abandoned' && entry(t('report.status'), t('history.abandoned')),
    ]),
    settings: settingsOf(session.settings),
    totals: figuresOf(responses),
    runs: runs
      // A run is left with no items when its level was changed before anything was asked.
      .filter(({ itemCount }) => itemCount > 0)
      .map((run) => ({
        id: run.id,
        taskType: run.taskType,
        name: t(`tasks.${run.taskType}.name`),
        level: hasLevels(run.options) ? t('level', { level: run.level }) : t('options.spaced'),
        figures: figuresOf(run.responses),
        details: detailsOf(run, firstAsks),
      })),
    note: session.note,
  };
}

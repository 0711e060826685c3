import { ownRecordsTask, recordItem } from './ownRecords';
import { nextSpacedAsk, spacedEstimateMs } from './spacedRetrieval';
import type { TaskModule } from './TaskModule';

/** Spaced retrieval teaches and then asks openly, as this level does. */
const SPACED_LEVEL = 4;

export const personal: TaskModule = {
  ...ownRecordsTask,
  source: 'facts',
  offers: (options) =>
    options.spacedFactId ? ['spacedFactId', 'strategy'] : ['spacedFactId', ...ownRecordsTask.offers(options)],
  pool: ({ level, spacedFactId }, { records: { facts } }) =>
    spacedFactId
      ? facts.filter(({ id }) => id === spacedFactId).map((fact) => recordItem(fact, SPACED_LEVEL))
      : facts.map((fact) => recordItem(fact, level)),
  nextStep: (run, moves, delayMs) =>
    run.options.spacedFactId ? nextSpacedAsk(run, moves) : ownRecordsTask.nextStep(run, moves, delayMs),
  estimateMs: ({ spacedFactId, itemCount }) => (spacedFactId ? spacedEstimateMs(itemCount) : undefined),
};

import { useSyncExternalStore } from 'react';

import { useRunner } from '../contexts/services';
import type { RunnerState } from '../runner/RunnerState';

/** Subscribes to one part of the runner's state, so that a change of phase redraws as little as it can. */
export function useRunnerState<Part>(select: (state: RunnerState) => Part): Part {
  const runner = useRunner();
  return useSyncExternalStore(runner.subscribe, () => select(runner.getState()));
}

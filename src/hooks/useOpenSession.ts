import { useQueryClient } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { useServices } from '../contexts/services';
import type { SessionRunner } from '../runner/SessionRunner';
import { openSession } from '../runner/sessions';

/** Keeps a session's runner open, and the screen on, for as long as the caller is mounted. */
export function useOpenSession(sessionId: string, opening: 'start' | 'resume'): SessionRunner | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const { showBoundary } = useErrorBoundary();
  const [runner, setRunner] = useState<SessionRunner | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const opened = openSession(sessionId, services).then(async (session) => {
      await session[opening]();
      return session;
    });
    opened.then(setRunner, showBoundary);
    return () =>
      void opened.then((session) => session.close(), noop).then(() => queryClient.invalidateQueries());
  }, [sessionId, opening, services, queryClient, showBoundary]);

  useEffect(() => {
    const pauseIfAway = (state: string): void => {
      if (state === 'background' || state === 'inactive') void runner?.pause('background');
    };
    pauseIfAway(AppState.currentState);
    const subscription = AppState.addEventListener('change', pauseIfAway);
    return () => subscription.remove();
  }, [runner]);

  return runner;
}

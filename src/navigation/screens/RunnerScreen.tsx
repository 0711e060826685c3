import type { ReactNode } from 'react';

import { RunnerView } from '../../components/Runner/RunnerView';
import { Sheet } from '../../components/UI/Page';
import { RunnerContext } from '../../contexts/services';
import { useOpenSession } from '../../hooks/useOpenSession';
import type { StackProps } from '../routes';

export function RunnerScreen({ navigation, route }: StackProps<'Runner'>): ReactNode {
  const { sessionId, opening } = route.params;
  const runner = useOpenSession(sessionId, opening);
  if (!runner) return null;
  return (
    <RunnerContext value={runner}>
      <Sheet>
        <RunnerView
          onExit={(exit) =>
            exit === 'report' ? navigation.replace('Report', { sessionId }) : navigation.popToTop()
          }
        />
      </Sheet>
    </RunnerContext>
  );
}

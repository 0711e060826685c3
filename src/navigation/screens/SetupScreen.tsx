import type { ReactNode } from 'react';

import { SetupForm } from '../../components/Setup/SetupForm';
import { useSetupData } from '../../hooks/queries';
import type { StackProps } from '../routes';

export function SetupScreen({ navigation, route }: StackProps<'Setup'>): ReactNode {
  const data = useSetupData(route.params.clientId);
  return (
    data && (
      <SetupForm
        data={data}
        onStarted={(sessionId) => navigation.replace('Runner', { sessionId, opening: 'start' })}
      />
    )
  );
}

import type { ReactNode } from 'react';

import { ClientForm } from '../../components/Client/ClientForm';
import { useClientFile } from '../../hooks/queries';
import type { StackProps } from '../routes';

export function ClientFormScreen({ navigation, route }: StackProps<'ClientForm'>): ReactNode {
  const file = useClientFile(route.params.clientId);
  if (!file) return null;
  // For a new client there is no detail screen to go back to, and popTo puts one in the form's place.
  const leave = (outcome: 'saved' | 'deleted'): void =>
    outcome === 'deleted'
      ? navigation.popToTop()
      : navigation.popTo('ClientDetail', { clientId: file.client.id });
  return <ClientForm file={file} isNew={!route.params.clientId} onDone={leave} />;
}

import { type ReactNode, useCallback } from 'react';

import { ClientList } from '../../components/Client/ClientList';
import { Button } from '../../components/UI/Button';
import { Message } from '../../components/UI/Message';
import { Page } from '../../components/UI/Page';
import { useClients } from '../../hooks/queries';
import { useRoom } from '../../hooks/useLayout';
import { t } from '../../locales';
import { MenuButton } from '../DrawerMenu';
import type { DrawerProps } from '../routes';

export function ClientsScreen({ navigation }: DrawerProps<'Clients'>): ReactNode {
  const clients = useClients();
  const shape = useRoom() === 'narrow' ? 'round' : 'pill';
  const open = useCallback(
    (clientId: string) => navigation.navigate('ClientDetail', { clientId }),
    [navigation],
  );
  if (!clients) return null;

  const add = {
    kind: 'primary',
    icon: 'add',
    label: t('clients.add'),
    onPress: () => navigation.navigate('ClientForm', {}),
  } as const;
  const isEmpty = clients.length === 0;
  return (
    <Page
      title={t('clients.title')}
      leading={<MenuButton />}
      action={!isEmpty && <Button {...add} shape={shape} />}
      scrolls={isEmpty}
    >
      {isEmpty ? (
        <Message icon="people-outline" text={t('clients.empty')}>
          <Button {...add} />
        </Message>
      ) : (
        <ClientList
          clients={clients}
          onOpen={open}
          onResume={(sessionId) => navigation.navigate('Runner', { sessionId, opening: 'resume' })}
        />
      )}
    </Page>
  );
}

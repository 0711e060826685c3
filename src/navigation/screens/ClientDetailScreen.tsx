import { type ReactNode, useState } from 'react';

import { ClientSummary } from '../../components/Client/ClientSummary';
import { SessionHistory } from '../../components/Client/SessionHistory';
import { UnfinishedSession } from '../../components/Client/UnfinishedSession';
import { Actions } from '../../components/UI/Actions';
import { Message } from '../../components/UI/Message';
import { Page } from '../../components/UI/Page';
import { useClientProgress, useUnfinishedSessions } from '../../hooks/queries';
import { t } from '../../locales';
import { fullName } from '../../utils/text';
import type { StackProps } from '../routes';

export function ClientDetailScreen({ navigation, route }: StackProps<'ClientDetail'>): ReactNode {
  const { clientId } = route.params;
  const [offset, setOffset] = useState(0);
  const progress = useClientProgress(clientId, offset);
  const unfinished = useUnfinishedSessions()?.find((session) => session.clientId === clientId);
  if (!progress) return null;

  const { client, counts, sessions } = progress;
  const footer = (
    <Actions
      buttons={[
        {
          icon: 'create-outline',
          label: t('client.edit'),
          onPress: () => navigation.navigate('ClientForm', { clientId }),
        },
        {
          kind: 'primary',
          icon: 'play',
          label: t('client.startSession'),
          onPress: () => navigation.navigate('Setup', { clientId }),
        },
      ]}
    />
  );
  return (
    <Page title={fullName(client)} width="panes" footer={footer}>
      {unfinished && (
        <UnfinishedSession
          session={unfinished}
          clientName={fullName(client)}
          onResume={(sessionId) => navigation.navigate('Runner', { sessionId, opening: 'resume' })}
        />
      )}
      <ClientSummary client={client} counts={counts} />
      {counts.ended === 0 ? (
        <Message icon="analytics-outline" title={t('clients.noSessions')} text={t('history.empty')} />
      ) : (
        <SessionHistory
          sessions={sessions}
          total={counts.ended}
          offset={offset}
          onPage={setOffset}
          onOpen={(sessionId) => navigation.navigate('Report', { sessionId })}
        />
      )}
    </Page>
  );
}

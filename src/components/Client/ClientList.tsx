import { type ReactNode, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CONTROL_SIZE, radius, space } from '../../constants/theme';
import { useUnfinishedSessions } from '../../hooks/queries';
import { useClientSearch } from '../../hooks/useClientSearch';
import { t } from '../../locales';
import type { ClientListing } from '../../types/client';
import { fullName } from '../../utils/text';
import { Icon } from '../UI/Icon';
import { Input } from '../UI/Input';
import { Stack } from '../UI/Layout';
import { Message } from '../UI/Message';
import { useColumnStyle } from '../UI/Page';
import { ClientCard } from './ClientCard';
import { UnfinishedSession } from './UnfinishedSession';

interface Props {
  clients: ClientListing[];
  onOpen: (clientId: string) => void;
  onResume: (sessionId: string) => void;
}

export function ClientList({ clients, onOpen, onResume }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const found = useClientSearch(clients, useDeferredValue(query));
  const unfinished = useUnfinishedSessions();
  const column = useColumnStyle();

  const header = (
    <Stack>
      <View style={styles.search}>
        <Input
          label={t('clients.search')}
          placeholder={t('clients.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          style={styles.searchInput}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" tone="secondary" />
        </View>
      </View>
      {unfinished?.map((session) => {
        const client = found.find(({ id }) => id === session.clientId);
        return (
          client && (
            <UnfinishedSession
              key={session.id}
              session={session}
              clientName={fullName(client)}
              onResume={onResume}
            />
          )
        );
      })}
    </Stack>
  );

  return (
    <FlatList
      data={found}
      renderItem={({ item }) => <ClientCard client={item} onOpen={onOpen} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<Message icon="search-outline" text={t('clients.noMatch')} />}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[column, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.medium, paddingTop: space.small, paddingBottom: space.large },
  search: { justifyContent: 'center' },
  searchInput: { minHeight: 56, paddingLeft: CONTROL_SIZE, borderRadius: radius.card },
  searchIcon: { position: 'absolute', left: space.medium, pointerEvents: 'none' },
});

import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useLastSession } from '../../hooks/queries';
import { useRoom } from '../../hooks/useLayout';
import { t } from '../../locales';
import { formatAccuracy, poolCounts } from '../../reports/accuracy';
import type { ClientListing } from '../../types/client';
import { formatDay, yearOf } from '../../utils/dates';
import { fullName } from '../../utils/text';
import { TouchableCard } from '../UI/Card';
import { Tile } from '../UI/Icon';
import { Row, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

interface Props {
  client: ClientListing;
  onOpen: (clientId: string) => void;
}

export const ClientCard = memo(function ClientCard({ client, onOpen }: Props): ReactNode {
  const { clock } = useServices();
  // Each card reads its own last session, so a long list costs only the cards that are drawn.
  const last = useLastSession(client.id);
  const isNarrow = useRoom() === 'narrow';
  const name = fullName(client);
  const initials = [client.firstName, client.lastName].map(([letter = '']) => letter.toUpperCase()).join('');
  const details = compact([
    client.birthYear && t('client.age', { age: yearOf(clock.date()) - client.birthYear }),
    last === null && t('clients.noSessions'),
    last && t('clients.lastSession', { day: formatDay(last.startedAt) }),
  ]);
  const accuracy = last && formatAccuracy(poolCounts(last.runs));

  return (
    <TouchableCard
      testID="client-card"
      label={compact([name, ...details, accuracy]).join(', ')}
      onPress={() => onOpen(client.id)}
    >
      <Row>
        <Tile>
          <Text variant="strong" size={17}>
            {initials}
          </Text>
        </Tile>
        <Row wraps gap="small" fillsFrom={0}>
          <Stack gap="hair" fillsFrom={140}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone="secondary">
              {details.join(isNarrow ? '\n' : ' · ')}
            </Text>
          </Stack>
          {accuracy ? <Text variant="figure">{accuracy}</Text> : null}
        </Row>
      </Row>
    </TouchableCard>
  );
});

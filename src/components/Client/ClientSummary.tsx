import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { type ClientProgress, useLastSession } from '../../hooks/queries';
import { t } from '../../locales';
import { formatAccuracy, poolCounts } from '../../reports/accuracy';
import { formatShortDay, yearOf } from '../../utils/dates';
import { Disclosure } from '../UI/Disclosure';
import { Figures } from '../UI/Figures';
import { Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

export function ClientSummary({ client, counts }: Pick<ClientProgress, 'client' | 'counts'>): ReactNode {
  const { clock } = useServices();
  const last = useLastSession(client.id);
  return (
    <Stack gap="small">
      <Figures
        tileWidth={128}
        entries={[
          {
            label: t('summary.age'),
            value: client.birthYear ? String(yearOf(clock.date()) - client.birthYear) : '—',
          },
          { label: t('summary.sessions'), value: String(counts.completed) },
          { label: t('summary.lastSession'), value: last ? formatShortDay(last.startedAt) : '—' },
          { label: t('summary.lastAccuracy'), value: formatAccuracy(poolCounts(last?.runs ?? [])) },
        ]}
      />
      {/* Folded, because the client is looking at the same screen. */}
      {client.notes !== '' && (
        <Disclosure label={t('client.notes')}>
          <Text>{client.notes}</Text>
        </Disclosure>
      )}
    </Stack>
  );
}

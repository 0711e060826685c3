import { type ReactNode, useState } from 'react';

import { useWrite } from '../../hooks/useStored';
import { t } from '../../locales';
import type { Session } from '../../types/session';
import { formatMoment } from '../../utils/dates';
import { Actions } from '../UI/Actions';
import { Card } from '../UI/Card';
import { Dialog } from '../UI/Dialog';
import { Icon, Tile } from '../UI/Icon';
import { Row, Stack } from '../UI/Layout';
import { SaveFailure } from '../UI/Notice';
import { Text } from '../UI/Text';

interface Props {
  session: Session;
  clientName: string;
  onResume: (sessionId: string) => void;
}

export function UnfinishedSession({ session, clientName, onResume }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const abandon = useWrite(({ storage, clock }) =>
    storage.sessions.abandonUnfinished(session.clientId, clock.date()),
  );
  return (
    <Card selected testID="unfinished-session">
      <Actions
        buttons={[
          { label: t('unfinished.abandon'), onPress: () => setIsAsking(true) },
          { kind: 'primary', label: t('runner.resume'), onPress: () => onResume(session.id) },
        ]}
      >
        <Row fillsFrom={280}>
          <Tile>
            <Icon name="pause" />
          </Tile>
          <Stack gap="hair" fillsFrom={0}>
            <Text variant="strong">{clientName}</Text>
            <Text variant="caption" tone="secondary">
              {t('unfinished.since', { moment: formatMoment(session.startedAt) })}
            </Text>
          </Stack>
        </Row>
      </Actions>
      {isAsking && (
        <Dialog
          title={t('unfinished.abandonTitle')}
          text={t('unfinished.abandonText')}
          onClose={() => setIsAsking(false)}
          buttons={[
            { kind: 'danger', label: t('unfinished.confirmAbandon'), onPress: () => abandon.mutate() },
          ]}
        >
          {abandon.isError && <SaveFailure />}
        </Dialog>
      )}
    </Card>
  );
}

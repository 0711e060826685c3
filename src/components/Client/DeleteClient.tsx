import { type ReactNode, useState } from 'react';

import { useWrite } from '../../hooks/useStored';
import { t } from '../../locales';
import type { Client } from '../../types/client';
import { fullName } from '../../utils/text';
import { Button } from '../UI/Button';
import { Dialog } from '../UI/Dialog';
import { Row } from '../UI/Layout';
import { SaveFailure } from '../UI/Notice';

export function DeleteClient({ client, onDeleted }: { client: Client; onDeleted: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const removal = useWrite(async ({ storage, documents }) => {
    // Reports go first: if that fails the client is still there, and the clinician can try again.
    await documents.sweep();
    await storage.clients.remove(client.id);
  });
  return (
    <Row>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('client.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && !removal.isSuccess && (
        <Dialog
          title={t('client.deleteTitle', { name: fullName(client) })}
          text={t('client.deleteText')}
          onClose={() => setIsAsking(false)}
          buttons={[
            {
              kind: 'danger',
              label: t(removal.isPending ? 'client.deleting' : 'client.confirmDelete'),
              waiting: removal.isPending,
              onPress: () => removal.mutate(undefined, { onSuccess: onDeleted }),
            },
          ]}
        >
          {removal.isError && <SaveFailure />}
        </Dialog>
      )}
    </Row>
  );
}

import type { ReactNode } from 'react';

import { t } from '../../locales';
import { Button } from './Button';
import { Message } from './Message';
import { ScrollingColumn, Sheet } from './Page';

/** Stands in for the whole app when it cannot go on, and offers the way back. */
export function Trouble({
  kind,
  onRetry,
}: {
  kind: 'newer' | 'unopened' | 'crash';
  onRetry: () => void;
}): ReactNode {
  return (
    <Sheet>
      <ScrollingColumn>
        <Message
          icon="alert-circle-outline"
          title={t(`trouble.${kind}.title`)}
          text={t(`trouble.${kind}.text`)}
        >
          <Button
            kind="primary"
            label={t(kind === 'crash' ? 'trouble.backToClients' : 'tryAgain')}
            onPress={() => onRetry()}
          />
        </Message>
      </ScrollingColumn>
    </Sheet>
  );
}

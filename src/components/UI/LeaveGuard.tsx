import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { t } from '../../locales';
import { Dialog } from './Dialog';

/** Asks before a screen with unsaved edits is left, by any button or gesture. */
export function LeaveGuard({ hasEdits }: { hasEdits: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  function discard(action: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      closeLabel={t('unsaved.stay')}
      onClose={() => setLeaving(null)}
      buttons={[{ kind: 'danger', label: t('unsaved.discard'), onPress: () => discard(leaving) }]}
    />
  );
}

import type { ReactNode } from 'react';

import { MailForm } from '../../components/Settings/MailForm';
import { useMailLogin } from '../../hooks/queries';
import type { StackProps } from '../routes';

export function MailScreen({ navigation }: StackProps<'Mail'>): ReactNode {
  const login = useMailLogin();
  return login !== undefined && <MailForm login={login} onDone={() => navigation.goBack()} />;
}

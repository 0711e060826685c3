import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useServices } from '../../contexts/services';
import type { SetupData } from '../../hooks/queries';
import { useSingleMutation } from '../../hooks/useSingleMutation';
import { t } from '../../locales';
import { createSession } from '../../runner/sessions';
import { sessionMinutes } from '../../tasks/estimates';
import type { SessionSettings } from '../../types/session';
import { Actions } from '../UI/Actions';
import { Dialog } from '../UI/Dialog';
import { Stack } from '../UI/Layout';
import { SaveFailure } from '../UI/Notice';
import { Text } from '../UI/Text';
import { setupSchema, type SetupValues } from './setupSchema';

interface Props {
  form: UseFormReturn<SetupValues, unknown, SessionSettings>;
  data: SetupData;
  onStarted: (sessionId: string) => void;
}

export function StartBar({ form, data: { client, source, latest }, onStarted }: Props): ReactNode {
  const services = useServices();
  const [toConfirm, setToConfirm] = useState<SessionSettings | null>(null);
  const start = useSingleMutation({
    mutationFn: (settings: SessionSettings) => createSession(client.id, settings, services),
    onSuccess: onStarted,
  });
  const submit = form.handleSubmit((settings) =>
    latest?.endedAt === null ? setToConfirm(settings) : start.mutate(settings),
  );

  const { data: settings, error } = setupSchema(source).safeParse(useWatch({ control: form.control }));
  const hasNoTask = error?.issues.some(({ path }) => path.join() === 'tasks');
  const status = settings
    ? t('setup.estimate', { count: settings.tasks.length, minutes: sessionMinutes(settings, source) })
    : t(hasNoTask ? 'setup.noTask' : 'setup.fixFields');

  function replacePaused(confirmed: SessionSettings): void {
    setToConfirm(null);
    start.mutate(confirmed);
  }

  return (
    <>
      {start.isError && <SaveFailure />}
      <Actions
        buttons={[
          {
            kind: 'primary',
            icon: 'play',
            label: t('setup.start'),
            disabled: hasNoTask,
            waiting: start.isPending || start.isSuccess,
            onPress: () => submit(),
          },
        ]}
      >
        <Stack fillsFrom={160}>
          <Text tone={error && !hasNoTask ? 'danger' : 'secondary'}>{status}</Text>
        </Stack>
      </Actions>
      {toConfirm && (
        <Dialog
          title={t('setup.pausedTitle')}
          text={t('setup.pausedText')}
          onClose={() => setToConfirm(null)}
          buttons={[
            { kind: 'primary', label: t('setup.replacePaused'), onPress: () => replacePaused(toConfirm) },
          ]}
        />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { SetupData } from '../../hooks/queries';
import { t } from '../../locales';
import { defaultSession } from '../../tasks/options';
import { fullName } from '../../utils/text';
import { Actions } from '../UI/Actions';
import { Panes, Stack } from '../UI/Layout';
import { Page } from '../UI/Page';
import { Text } from '../UI/Text';
import { SessionOptions } from './SessionOptions';
import { sessionValues, setupSchema } from './setupSchema';
import { StartBar } from './StartBar';
import { TaskPicker } from './TaskPicker';

export function SetupForm({
  data,
  onStarted,
}: {
  data: SetupData;
  onStarted: (sessionId: string) => void;
}): ReactNode {
  const { client, source, settings, latest } = data;
  const form = useForm({
    mode: 'onChange',
    defaultValues: sessionValues(defaultSession(settings), source),
    resolver: zodResolver(setupSchema(source)),
  });

  return (
    <Page
      title={t('setup.title')}
      width="panes"
      footer={<StartBar form={form} data={data} onStarted={onStarted} />}
    >
      <Actions
        buttons={[
          latest !== null && {
            icon: 'refresh',
            label: t('setup.repeatLast'),
            onPress: () =>
              form.reset(sessionValues({ ...latest.settings, speechRate: settings.speechRate }, source)),
          },
        ]}
      >
        <Stack fillsFrom={200}>
          <Text tone="secondary">{t('setup.with', { name: fullName(client) })}</Text>
        </Stack>
      </Actions>
      <Panes
        main={<TaskPicker control={form.control} data={data} />}
        side={<SessionOptions control={form.control} source={source} />}
      />
    </Page>
  );
}

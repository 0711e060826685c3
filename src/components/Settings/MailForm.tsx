import { zodResolver } from '@hookform/resolvers/zod';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_RECORD_LENGTH } from '../../constants/limits';
import { useExit } from '../../hooks/useExit';
import { useSendMail } from '../../hooks/useSendMail';
import { useWrite } from '../../hooks/useStored';
import { t } from '../../locales';
import type { MailLogin } from '../../services/mail/Mail';
import { requiredLine, typedAddress, typedNumber } from '../../utils/inputs';
import { Actions } from '../UI/Actions';
import { Button } from '../UI/Button';
import { Field } from '../UI/Field';
import { Row, Stack } from '../UI/Layout';
import { LeaveGuard } from '../UI/LeaveGuard';
import { Notice, SaveFailure } from '../UI/Notice';
import { Page } from '../UI/Page';
import { Text } from '../UI/Text';

const NO_LOGIN: MailLogin = { host: '', port: 465, username: '', password: '', from: '' };
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const resolver = zodResolver(
  z.object({
    host: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.hostname(t('mail.hostInvalid'))),
    port: typedNumber({ min: 1, max: 65_535, step: 1 }),
    username: requiredLine(MAX_RECORD_LENGTH, t('mail.usernameMissing')),
    password: z.string().min(1, t('mail.passwordMissing')),
    from: typedAddress,
  }),
);

export function MailForm({ login, onDone }: { login: MailLogin | null; onDone: () => void }): ReactNode {
  const [exit, finish] = useExit<'saved'>(onDone);
  const opened = login ?? NO_LOGIN;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...opened, port: String(opened.port) },
    resolver,
  });
  const write = useWrite(async ({ storage, mailPassword }, edited: MailLogin | null) => {
    const settings = await storage.settings.get();
    // Mail is off between the two stores, so that a failure never pairs one server with another's password.
    await storage.settings.save({ ...settings, mail: null });
    await mailPassword.write(edited?.password ?? null);
    if (edited) await storage.settings.save({ ...settings, mail: omit(edited, ['password']) });
  });
  const save = (edited: MailLogin | null): void => write.mutate(edited, { onSuccess: () => finish('saved') });
  const test = useSendMail(async (edited: MailLogin) => [
    edited,
    { to: edited.from, senderName: t('appName'), subject: t('mail.testSubject'), text: t('mail.testBody') },
  ]);

  const footer = (
    <>
      {write.isError && <SaveFailure />}
      {test.failure ? <Notice isError text={test.failure} /> : null}
      {test.sentTo ? (
        <Notice icon="checkmark-circle-outline" text={t('mail.sent', { to: test.sentTo })} />
      ) : null}
      <Actions
        buttons={[
          {
            label: t(test.isSending ? 'mail.sending' : 'mail.test'),
            waiting: test.isSending,
            onPress: () => handleSubmit((edited) => test.send(edited))(),
          },
          {
            kind: 'primary',
            label: t('save'),
            waiting: write.isPending,
            onPress: () => handleSubmit(save)(),
          },
        ]}
      />
    </>
  );

  return (
    <Page title={t('mail.title')} footer={footer}>
      <Stack>
        <Text tone="secondary">{t('mail.intro')}</Text>
        <Row wraps align="flex-start">
          <Stack fillsFrom={400}>
            <Field control={control} name="host" label={t('mail.host')} inputMode="url" {...VERBATIM} />
          </Stack>
          <Stack fillsFrom={120}>
            <Field
              control={control}
              name="port"
              label={t('mail.port')}
              hint={t('mail.portHint')}
              inputMode="numeric"
            />
          </Stack>
        </Row>
        <Field control={control} name="username" label={t('mail.username')} {...VERBATIM} />
        <Field
          control={control}
          name="password"
          label={t('mail.password')}
          hint={t('mail.passwordHint')}
          secureTextEntry
          {...VERBATIM}
        />
        <Field
          control={control}
          name="from"
          label={t('mail.from')}
          hint={t('mail.fromHint')}
          inputMode="email"
          {...VERBATIM}
        />
      </Stack>
      {login && (
        <Row>
          <Button kind="danger" label={t('mail.remove')} onPress={() => save(null)} />
        </Row>
      )}
      <LeaveGuard hasEdits={formState.isDirty && !exit} />
    </Page>
  );
}

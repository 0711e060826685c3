import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../contexts/services';
import { useSendMail } from '../../hooks/useSendMail';
import { t } from '../../locales';
import type { Report } from '../../reports/report';
import { reportDocument } from '../../reports/reportDocument';
import type { MailAccount } from '../../types/mail';
import { formatDay } from '../../utils/dates';
import { typedAddress } from '../../utils/inputs';
import { Dialog } from '../UI/Dialog';
import { Field } from '../UI/Field';
import { Notice } from '../UI/Notice';

const resolver = zodResolver(z.object({ to: typedAddress }));

interface Props {
  report: Report;
  account: MailAccount;
  senderName: string;
  onShare: () => void;
  onClose: () => void;
}

/** Always opens empty, so that one client's recipient can never get another's report. */
export function MailDialog({ report, account, senderName, onShare, onClose }: Props): ReactNode {
  const { documents, mailPassword } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { to: '' }, resolver });
  const day = formatDay(report.day);
  const { send, isSending, sentTo, failure } = useSendMail(async (to: string) => [
    { ...account, password: (await mailPassword.read()) ?? '' },
    {
      to,
      senderName,
      subject: t('mail.subject', { day }),
      text: t('mail.body', { name: report.clientName, day }),
      attachment: await documents.attachment(reportDocument(report)),
    },
  ]);
  const submit = handleSubmit(({ to }) => send(to));

  if (sentTo)
    return (
      <Dialog
        title={t('mail.sentTitle')}
        text={t('mail.sent', { to: sentTo })}
        closeLabel={t('close')}
        onClose={onClose}
      />
    );
  return (
    <Dialog
      title={t('mail.sendTitle')}
      text={t('mail.sendText', { name: report.clientName })}
      closeLabel={t(isSending ? 'close' : 'cancel')}
      onClose={onClose}
      buttons={[
        failure !== undefined && { label: t('mail.shareInstead'), onPress: onShare },
        {
          kind: 'primary',
          label: t(isSending ? 'mail.sending' : 'mail.send'),
          waiting: isSending,
          onPress: () => submit(),
        },
      ]}
    >
      <Field
        control={control}
        name="to"
        label={t('mail.recipient')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {failure ? <Notice isError text={failure} /> : null}
    </Dialog>
  );
}

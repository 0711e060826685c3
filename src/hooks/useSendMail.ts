import { useServices } from '../contexts/services';
import { t } from '../locales';
import { MailError, type MailLogin, type MailMessage } from '../services/mail/Mail';
import { useSingleMutation } from './useSingleMutation';

interface Sending<Input> {
  send: (input: Input) => void;
  isSending: boolean;
  /** Set once the server has accepted the message. */
  sentTo: string | undefined;
  failure: string | undefined;
}

export function useSendMail<Input>(
  compose: (input: Input) => Promise<[MailLogin, MailMessage]>,
): Sending<Input> {
  const { mail } = useServices();
  const { mutate, isPending, data, error } = useSingleMutation({
    async mutationFn(input: Input) {
      const [login, message] = await compose(input);
      await mail.send(login, message);
      return message.to;
    },
  });
  const failure = error
    ? t(`mail.failure.${error instanceof MailError ? error.failure : 'other'}`)
    : undefined;
  return { send: mutate, isSending: isPending, sentTo: data, failure };
}

import { composeMessage } from './composeMessage';
import { toBase64 } from './encoding';
import { MailError, type Mail, type MailFailure, type MailLogin } from './Mail';
import { SmtpConnection, type TlsSocket } from './SmtpConnection';

export type ConnectTls = (server: { host: string; port: number }) => TlsSocket;

type Ask = (line: string, accepted: RegExp, otherwise: MailFailure, timeoutMs?: number) => Promise<string>;

/** `uploadMs` covers the whole message on a slow network, and the server's scan of it. */
const TIMEOUTS = { replyMs: 20_000, uploadMs: 120_000 };
const QUIT_MS = 1_000;

async function logIn(ask: Ask, extensions: string, { username, password }: MailLogin): Promise<void> {
  if (/^250.AUTH\b.*[ =]PLAIN\s/im.test(extensions)) {
    await ask(`AUTH PLAIN ${toBase64(`\0${username}\0${password}`)}`, /^235/, 'login');
  } else {
    await ask('AUTH LOGIN', /^334/, 'login');
    await ask(toBase64(username), /^334/, 'login');
    await ask(toBase64(password), /^235/, 'login');
  }
}

/** SMTP over implicit TLS, with one connection for each message. */
export function createSmtpMail(connect: ConnectTls, { replyMs, uploadMs } = TIMEOUTS): Mail {
  const send: Mail['send'] = async (login, message) => {
    const { host, port, from } = login;
    const data = composeMessage(from, message);
    const connection = new SmtpConnection(connect({ host, port }), port);

    const ask: Ask = async (line, accepted, otherwise, timeoutMs = replyMs) => {
      connection.write(line);
      const reply = await connection.read(timeoutMs);
      if (accepted.test(reply)) return reply;
      // 4xx means "not now", which is no fault of the password or the address.
      throw new MailError(reply.startsWith('4') ? 'refused' : otherwise);
    };

    try {
      if (!(await connection.read(replyMs)).startsWith('220')) throw new MailError('refused');
      // A tablet has no host name to give, and its own name is not the server's business.
      await logIn(ask, await ask('EHLO [127.0.0.1]', /^250/, 'refused'), login);
      await ask(`MAIL FROM:<${from}>`, /^250/, 'refused');
      await ask(`RCPT TO:<${message.to}>`, /^25[01]/, 'recipient');
      await ask('DATA', /^354/, 'refused');
      await ask(`${data}\r\n.`, /^250/, 'refused', uploadMs);
      // The message has been accepted, however the goodbye goes.
      await ask('QUIT', /^221/, 'refused', QUIT_MS).catch(() => {});
    } finally {
      connection.close();
    }
  };

  return {
    send: (login, message) =>
      send(login, message).catch((error: unknown) => {
        throw error instanceof MailError ? error : new MailError('connection');
      }),
  };
}

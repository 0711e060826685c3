import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';

import { afterEach, beforeAll } from '@jest/globals';
import { generate } from 'selfsigned';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import type { MailLogin, MailMessage } from '../../../src/services/mail/Mail';

const LOOPBACK = '127.0.0.1';
const DAY_MS = 86_400_000;

export const ACCOUNT = {
  host: 'mail.clinic.test',
  username: 'zoë',
  password: 'pässword 李',
  from: 'zoe@clinic.test',
};

export const MESSAGE: MailMessage = {
  to: "o'brien@family.test",
  senderName: 'Zoë Park',
  subject: 'Session report',
  text: 'The report is attached.',
};

type Identity = { key: string; cert: string };
export let identities: Record<'authority' | 'valid' | 'wrongName' | 'expired' | 'untrusted', Identity>;

async function issue(name: string, options: Parameters<typeof generate>[1]): Promise<Identity> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - 2 * DAY_MS),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: name }] }],
    ...options,
  });
  return { key, cert };
}

beforeAll(async () => {
  const ca = await issue('Test authority', { extensions: [{ name: 'basicConstraints', cA: true }] });
  identities = {
    authority: ca,
    valid: await issue(ACCOUNT.host, { ca }),
    wrongName: await issue('mail.other.test', { ca }),
    expired: await issue(ACCOUNT.host, { ca, notAfterDate: new Date(Date.now() - DAY_MS) }),
    untrusted: await issue(ACCOUNT.host, {}),
  };
});

const servers: Server[] = [];
// A server closes only when its clients have left, so a leaked connection fails its test.
afterEach(() => Promise.all(servers.splice(0).map((server) => once(server.close(), 'close'))));

/** Node's TLS, always to loopback, trusting the test authority and checking for the name `host`. */
export const connectOnLoopback = ({ host, port }: { host: string; port: number }): tls.TLSSocket =>
  tls.connect({ host: LOOPBACK, port, servername: host, ca: identities.authority.cert });

export async function listen(server: Server): Promise<MailLogin> {
  servers.push(server);
  await once(server.listen(0, LOOPBACK), 'listening');
  return { ...ACCOUNT, port: (server.address() as AddressInfo).port };
}

/** A real SMTP server, and what it has seen. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const loginMethods: string[] = [];
  const inbox: { from: string | false; to: string[]; raw: Buffer }[] = [];
  const smtp = new SMTPServer({
    ...identities.valid,
    secure: true,
    disableReverseLookup: true,
    onAuth({ method, username, password }, _session, done) {
      loginMethods.push(method);
      if (username === ACCOUNT.username && password === ACCOUNT.password) done(null, { user: username });
      else done(new Error(`No such login: ${username} ${password}`));
    },
    async onData(stream, { envelope: { mailFrom, rcptTo } }, done) {
      const to = rcptTo.map(({ address }) => address);
      inbox.push({ from: mailFrom && mailFrom.address, to, raw: await buffer(stream) });
      done();
    },
    ...options,
  });
  // It reports each client that walks away from a handshake.
  smtp.on('error', () => {});
  return { login: await listen(smtp.server), loginMethods, inbox };
}

const REPLIES = {
  greeting: '220-Welcome\r\n220 Ready\r\n',
  EHLO: '250-Hello\r\n250-AUTH LOGIN PLAIN\r\n250\r\n',
  AUTH: '235 Accepted\r\n',
  MAIL: '250 OK\r\n',
  RCPT: '251-Not local\r\n251 Will forward\r\n',
  DATA: '354 Go on\r\n',
  '.': '250 Queued\r\n',
  QUIT: '221 Bye\r\n',
};
export type Step = keyof typeof REPLIES;
export const STEPS = Object.keys(REPLIES) as Step[];

/** A TLS server that leaves it to `answer` whether and how each step's usual reply is sent. */
export function startScriptedServer(
  answer: (socket: Socket, step: Step, reply: string) => unknown,
): Promise<MailLogin> {
  return listen(
    tls.createServer(identities.valid, (socket) => {
      createInterface(socket.setNoDelay())
        .on('error', () => {})
        .on('line', (line) => {
          const step = STEPS.find((name) => name === line.split(' ')[0]);
          if (step) answer(socket, step, REPLIES[step]);
        });
      answer(socket, 'greeting', REPLIES.greeting);
    }),
  );
}

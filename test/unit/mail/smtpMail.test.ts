import './mimetextInJest';

import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it, jest } from '@jest/globals';
import { simpleParser } from 'mailparser';

import { reportFileName } from '../../../src/services/documents/fileName';
import { MailError } from '../../../src/services/mail/Mail';
import { createSmtpMail } from '../../../src/services/mail/smtpMail';
import {
  ACCOUNT,
  connectOnLoopback,
  identities,
  listen,
  MESSAGE,
  startScriptedServer,
  startSmtpServer,
  STEPS,
} from './servers';

const mail = createSmtpMail(connectOnLoopback);
const IMPATIENT = { replyMs: 400, uploadMs: 400 };
const BEFORE_ACCEPTANCE = STEPS.filter((step) => step !== 'QUIT');

const outcome = (sending: Promise<void>) =>
  sending.then(
    () => 'sent',
    (error: unknown) => (error instanceof MailError ? error.failure : error),
  );

describe('a message', () => {
  it('arrives with its attachment byte for byte, in short 7-bit lines', async () => {
    const { login, inbox } = await startSmtpServer();
    const pdf = randomBytes(1_000_001);
    const fileName = reportFileName('𠮷'.repeat(100));
    await mail.send(login, { ...MESSAGE, attachment: { fileName, base64: pdf.toString('base64') } });

    expect(inbox).toMatchObject([{ from: ACCOUNT.from, to: [MESSAGE.to] }]);
    const { subject, attachments } = await simpleParser(inbox[0]!.raw);
    expect(subject).toBe(MESSAGE.subject);
    expect(attachments).toMatchObject([{ filename: fileName, contentType: 'application/pdf' }]);
    expect(attachments[0]!.content.equals(pdf)).toBe(true);
    const lines = inbox[0]!.raw.toString().split('\r\n');
    expect(lines.filter((line) => !/^[ -~]{0,998}$/.test(line))).toEqual([]);
  });

  it.each(["O'Brien", 'Zoë', '李明', '<b>Al</b>', 'Park, "Jo"', 'Mainline'])(
    'keeps %s as typed',
    async (name) => {
      const { login, inbox } = await startSmtpServer();
      const attachment = { fileName: `${name}.pdf`, base64: 'JVBERg==' };
      await mail.send(login, { ...MESSAGE, senderName: name, text: name, attachment });

      expect(await simpleParser(inbox[0]!.raw)).toMatchObject({
        from: { value: [{ name, address: ACCOUNT.from }] },
        text: name,
        html: false,
        attachments: [{ filename: attachment.fileName }],
      });
    },
  );

  it('does not end at a line that holds one dot', async () => {
    const { login, inbox } = await startSmtpServer();
    const text = 'Before\n.\nQUIT\n..after';
    await mail.send(login, { ...MESSAGE, text });
    expect(await simpleParser(inbox[0]!.raw)).toMatchObject({ text });
  });
});

describe.each(['\r\n', '\n', '\r'])('the line break %j', (lineBreak) => {
  const extra = `${lineBreak}Bcc: other@family.test`;

  it('adds no header from a name, a subject or a file name', async () => {
    const { login, inbox } = await startSmtpServer();
    const attachment = { fileName: `Al"${extra}`, base64: 'JVBERg==' };
    await mail.send(login, { ...MESSAGE, senderName: `Al${extra}`, subject: `Hi${extra}`, attachment });

    expect(inbox).toMatchObject([{ to: [MESSAGE.to] }]);
    expect(inbox[0]!.raw.toString()).not.toContain('Bcc:');
    expect(await simpleParser(inbox[0]!.raw)).toMatchObject({ subject: 'Hi Bcc: other@family.test' });
  });

  it.each([extra, lineBreak])('in an address (%j) opens no connection', async (tail) => {
    const { login } = await startSmtpServer();
    const connect = jest.fn(connectOnLoopback);
    const { send } = createSmtpMail(connect);

    expect(await outcome(send(login, { ...MESSAGE, to: MESSAGE.to + tail }))).toBe('recipient');
    expect(await outcome(send({ ...login, from: login.from + tail }, MESSAGE))).toBe('refused');
    expect(connect).not.toHaveBeenCalled();
  });
});

describe('the login', () => {
  it.each(['PLAIN', 'LOGIN'])('uses %s where only that is offered', async (method) => {
    const { login, loginMethods } = await startSmtpServer({ authMethods: [method] });
    await mail.send(login, MESSAGE);
    expect(loginMethods).toEqual([method]);
  });

  it.each(['wrongName', 'untrusted', 'expired'] as const)(
    'is kept from a %s certificate',
    async (identity) => {
      const { login, loginMethods } = await startSmtpServer(identities[identity]);
      expect(await outcome(mail.send(login, MESSAGE))).toBe('certificate');
      expect(loginMethods).toEqual([]);
    },
  );

  it('is kept from a port that needs STARTTLS', async () => {
    const { login, loginMethods } = await startSmtpServer({ secure: false, allowInsecureAuth: true });
    expect(await outcome(mail.send(login, MESSAGE))).toBe('starttls');
    expect(loginMethods).toEqual([]);
  });

  it('is kept from a server that takes no passwords', async () => {
    const { login, loginMethods } = await startSmtpServer({ authMethods: ['XOAUTH2'] });
    expect(await outcome(mail.send(login, MESSAGE))).toBe('login');
    expect(loginMethods).toEqual([]);
  });

  it('is kept from a socket that greets without becoming secure', async () => {
    const socket = Object.assign(new EventEmitter(), { write: jest.fn(), destroy: jest.fn() });
    const sending = createSmtpMail(() => socket, IMPATIENT).send({ ...ACCOUNT, port: 465 }, MESSAGE);
    socket.emit('data', '220 Ready\r\n');

    expect(await outcome(sending)).toBe('timeout');
    expect(socket.write).not.toHaveBeenCalled();
  });

  it('stays out of the error when the server quotes it', async () => {
    const { login } = await startSmtpServer();
    await expect(mail.send({ ...login, password: 'mistyped' }, MESSAGE)).rejects.toMatchObject({
      failure: 'login',
      message: 'Mail failed: login',
    });
  });
});

describe('a refusal', () => {
  it.each([
    ['onConnect', 554, 'refused'],
    ['onAuth', 454, 'refused'],
    ['onMailFrom', 553, 'refused'],
    ['onRcptTo', 550, 'recipient'],
    ['onRcptTo', 451, 'refused'],
  ])('%s with %i is reported as "%s"', async (hook, responseCode, failure) => {
    const refuse = (...args: unknown[]) =>
      (args.at(-1) as (error: Error) => void)(Object.assign(new Error('No'), { responseCode }));
    const { login, inbox } = await startSmtpServer({ [hook]: refuse });

    expect(await outcome(mail.send(login, MESSAGE))).toBe(failure);
    expect(inbox).toEqual([]);
  });

  it.each([
    ['of the finished message', '.', '552 Too large\r\n'],
    ['by a server that does not speak SMTP', 'greeting', '* OK IMAP ready\r\n'],
    ['by a reply without end', 'EHLO', '250-More\r\n'.repeat(10_000)],
  ])('%s is reported', async (_name, at, refusal) => {
    const login = await startScriptedServer((socket, step, reply) =>
      socket.write(step === at ? refusal : reply),
    );
    expect(await outcome(mail.send(login, MESSAGE))).toBe('refused');
  });

  it('keeps its reason when the server hangs up with it', async () => {
    const login = await startScriptedServer((socket, step, reply) =>
      step === 'AUTH' ? socket.end('535 No\r\n') : socket.write(reply),
    );
    expect(await outcome(mail.send(login, MESSAGE))).toBe('login');
  });
});

describe('a bad network', () => {
  it('may split multi-line replies into single bytes', async () => {
    const steps: string[] = [];
    const login = await startScriptedServer(async (socket, step, reply) => {
      steps.push(step);
      for (const byte of reply) socket.write(await sleep(1, byte));
    });
    await mail.send(login, MESSAGE);
    expect(steps).toEqual(STEPS);
  });

  it.each(BEFORE_ACCEPTANCE)('times out and hangs up on a stall at %s', async (at) => {
    const login = await startScriptedServer((socket, step, reply) =>
      socket.write(step === at ? reply.slice(0, 4) : reply),
    );
    const socket = connectOnLoopback(login);

    expect(await outcome(createSmtpMail(() => socket, IMPATIENT).send(login, MESSAGE))).toBe('timeout');
    expect(socket.destroyed).toBe(true);
  });

  it('times out on a stalled handshake', async () => {
    const login = await listen(createServer((socket) => socket.resume()));
    expect(await outcome(createSmtpMail(connectOnLoopback, IMPATIENT).send(login, MESSAGE))).toBe('timeout');
  });

  it.each(BEFORE_ACCEPTANCE)('reports a connection dropped at %s', async (at) => {
    const login = await startScriptedServer((socket, step, reply) =>
      step === at ? socket.destroy() : socket.write(reply),
    );
    expect(await outcome(mail.send(login, MESSAGE))).toBe('connection');
  });

  it('reports a connection that is turned away', async () => {
    const login = await listen(createServer((socket) => socket.resetAndDestroy()));
    expect(await outcome(mail.send(login, MESSAGE))).toBe('connection');
  });

  it.each(['drop', 'stall'])('leaves an accepted message sent after a %s at QUIT', async (mishap) => {
    const login = await startScriptedServer((socket, step, reply) =>
      step === 'QUIT' ? mishap === 'drop' && socket.destroy() : socket.write(reply),
    );
    expect(await outcome(mail.send(login, MESSAGE))).toBe('sent');
  });
});

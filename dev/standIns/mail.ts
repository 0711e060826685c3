import { delay } from 'es-toolkit';

import { type Mail, MailError, type MailPassword } from '../../src/services/mail/Mail';
import { monitor } from '../panel/monitor';

export const TEST_LOGIN = {
  host: 'smtp.example.com',
  port: 465,
  username: 'therapist',
  password: 'preview-only',
};

/** A browser cannot open a mail server's socket. This takes the test login, refuses others as a server would, and sends nothing. */
export const previewMail: Mail = {
  async send({ host, port, username, password }, message) {
    await delay(300);
    if (host !== TEST_LOGIN.host) throw new MailError('connection');
    if (port !== TEST_LOGIN.port) throw new MailError('starttls');
    if (username !== TEST_LOGIN.username || password !== TEST_LOGIN.password) throw new MailError('login');
    const { to, subject, attachment } = message;
    monitor.set({ mail: message });
    monitor.record('calls', `Mail to ${to}: ${subject} (${attachment?.fileName ?? 'no attachment'})`);
  },
};

const PASSWORD_KEY = 'mail-password';

/** A browser has no keychain, so the password lasts as long as the tab. */
export const previewMailPassword: MailPassword = {
  read: async () => sessionStorage.getItem(PASSWORD_KEY),
  write: async (password) =>
    password === null
      ? sessionStorage.removeItem(PASSWORD_KEY)
      : sessionStorage.setItem(PASSWORD_KEY, password),
};

import { TEST_LOGIN } from '../../../dev/standIns/mail';
import type { App } from './App';

export const MAIL_ACCOUNT = {
  Server: TEST_LOGIN.host,
  Port: String(TEST_LOGIN.port),
  'User name': TEST_LOGIN.username,
  Password: TEST_LOGIN.password,
  'From address': 'therapist@example.com',
};

/** From the client list to the mail form, filled in with the test login. */
export async function enterMailAccount(app: App, changes: Partial<typeof MAIL_ACCOUNT> = {}): Promise<void> {
  await app.tap('Menu', 'Settings', /^Mail account/);
  await app.fill({ ...MAIL_ACCOUNT, ...changes });
}

/** Starts and ends on the client list. */
export async function saveMailAccount(app: App, changes?: Partial<typeof MAIL_ACCOUNT>): Promise<void> {
  await enterMailAccount(app, changes);
  await app.tap('Save', 'Menu', 'Clients');
}

import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import type TcpSocket from 'react-native-tcp-socket';

import type { Mail, MailPassword } from './Mail';
import { createSmtpMail, type ConnectTls } from './smtpMail';

const connect: ConnectTls = ({ host, port }) => {
  // Loaded only to send: where its native half is missing, as in Expo Go, loading it throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { connectTLS }: typeof TcpSocket = require('react-native-tcp-socket');
  // Never pass `ca`: iOS then accepts any certificate. Android checks the host name by our patch.
  return connectTLS({ host, port });
};

export function createDeviceMail(): Mail {
  const { send } = createSmtpMail(connect);
  // Android connects and closes on the same two threads, so two stalled handshakes could not be closed.
  const oneAtATime = pLimit(1);
  return { send: (login, message) => oneAtATime(send, login, message) };
}

const PASSWORD_KEY = 'mailPassword';
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceMailPassword: MailPassword = {
  read: () => SecureStore.getItemAsync(PASSWORD_KEY, THIS_DEVICE_ONLY),
  write: (password) =>
    password === null
      ? SecureStore.deleteItemAsync(PASSWORD_KEY, THIS_DEVICE_ONLY)
      : SecureStore.setItemAsync(PASSWORD_KEY, password, THIS_DEVICE_ONLY),
};

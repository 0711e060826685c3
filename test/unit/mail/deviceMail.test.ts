import './mimetextInJest';

import type { TLSSocket } from 'node:tls';

import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDeviceMail, deviceMailPassword } from '../../../src/services/mail/deviceMail';
import { ACCOUNT, connectOnLoopback, MESSAGE, startSmtpServer } from './servers';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

/** The socket library's own JavaScript runs on top of this stand-in for its native half. */
const native = {
  startTLS: jest.fn(),
  connect: jest.fn<(id: number, host: string, port: number) => void>(),
  write: jest.fn<(id: number, base64: string) => void>(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = native;

beforeEach(() => Object.values(native).forEach((method) => method.mockReset()));

describe('mail on the device', () => {
  it('sends over TLS with no option that weakens its checks', async () => {
    const { login, inbox } = await startSmtpServer();
    let socket: TLSSocket;
    native.connect.mockImplementation((id, host, port) => {
      socket = connectOnLoopback({ host, port })
        .on('data', (data: Buffer) => DeviceEventEmitter.emit('data', { id, data: data.toString('base64') }))
        // As Android may, it reports the connection only after the greeting.
        .once('data', () => setTimeout(() => DeviceEventEmitter.emit('connect', { id, connection: {} })));
    });
    native.write.mockImplementation((_id, base64) => socket.write(base64, 'base64'));

    await createDeviceMail().send(login, MESSAGE);

    expect(inbox).toMatchObject([{ to: [MESSAGE.to] }]);
    expect(native.startTLS.mock.calls).toEqual([
      [expect.any(Number), { host: login.host, port: login.port }],
    ]);
    expect(native.destroy).toHaveBeenCalled();
  });

  const ios = (code: number) =>
    `The operation couldn’t be completed. (kCFStreamErrorDomainSSL error ${code}.)`;

  it.each([
    ['certificate', 465, 'The certificate is for another host'],
    ['certificate', 465, 'Trust anchor for certification path not found.'],
    ['certificate', 587, 'Chain validation failed'],
    ['certificate', 465, ios(-9807)],
    ['certificate', 465, ios(-9843)],
    ['starttls', 2525, 'Unable to parse TLS packet header'],
    ['starttls', 2525, ios(-9847)],
    ['starttls', 587, 'Handshake failed'],
    ['starttls', 587, ios(-9806)],
    ['connection', 465, ios(-9806)],
    ['connection', 465, 'Connection refused'],
    ['connection', 465, 'Unable to resolve host "mail.clinic.test": No address associated with hostname'],
    ['connection', 465, null],
  ])('reports "%s" on port %i for: %s', async (failure, port, error) => {
    native.connect.mockImplementation((id) =>
      setTimeout(() => DeviceEventEmitter.emit('error', { id, error })),
    );

    await expect(createDeviceMail().send({ ...ACCOUNT, port }, MESSAGE)).rejects.toMatchObject({ failure });
    expect(native.connect).toHaveBeenCalledTimes(1);
    expect(native.write).not.toHaveBeenCalled();
  });

  it('reports no connection where the native half does not work', async () => {
    native.startTLS.mockImplementation(() => {
      throw new TypeError('Cannot read property of null');
    });
    await expect(createDeviceMail().send({ ...ACCOUNT, port: 465 }, MESSAGE)).rejects.toMatchObject({
      failure: 'connection',
    });
  });
});

it('keeps the password on this device only, until it is forgotten', async () => {
  await deviceMailPassword.write(ACCOUNT.password);
  expect(await deviceMailPassword.read()).toBe(ACCOUNT.password);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), ACCOUNT.password, {
    keychainAccessible: 'this device only',
  });

  await deviceMailPassword.write(null);
  expect(await deviceMailPassword.read()).toBeNull();
});

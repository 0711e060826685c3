import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { describe, expect, it } from '@jest/globals';

import { dependencies } from '../../../package.json';

const ROOT = dirname(require.resolve('react-native-tcp-socket/package.json'));

/** Without comments or white space, so that code that is commented out does not count. */
const bare = (source: string) => source.replace(/\/\*[^]*?\*\/|\/\/.*|\s+/g, '');
const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

// No test here can run the native TLS code. Before moving the pin, read both platforms' source again.
describe('the installed react-native-tcp-socket', () => {
  it('is the version whose source was read', () => {
    expect(dependencies['react-native-tcp-socket']).toBe('6.4.7');
    expect(JSON.parse(read('package.json')).version).toBe('6.4.7');
  });

  it('checks the chain and the host name on Android before it listens', () => {
    const client = bare(read('android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketClient.java'));

    expect(client).toContain(bare(': (SSLSocketFactory) SSLSocketFactory.getDefault();'));
    expect(client).toContain(
      bare(`
          sslSocket.startHandshake();
          if (!HttpsURLConnection.getDefaultHostnameVerifier().verify(address, sslSocket.getSession())) {
            throw new SSLPeerUnverifiedException("The certificate is for another host");
          }
        }
        startListening();`),
    );
  });

  it('leaves the chain and the host name to the system on iOS', () => {
    const client = bare(read('ios/TcpSocketClient.m'));

    expect(client).toContain(bare('? [tlsOptions[@"rejectUnauthorized"] boolValue] : true);'));
    expect(client).toContain(bare('_host = host;'));
    expect(client).toContain(
      bare('else { [settings setObject:_host forKey:(NSString *)kCFStreamSSLPeerName]; }'),
    );
  });
});

import { handshakeFailure } from './handshakeFailure';
import { MailError, type MailFailure } from './Mail';

/** What Node's TLS socket and the device's have in common. */
export interface TlsSocket {
  /** `secureConnect` promises that the certificate's chain and host name have been checked. */
  on(event: 'secureConnect' | 'end' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (chunk: { toString(): string }) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(text: string): unknown;
  destroy(): unknown;
}

/** Any "250-…" lines, then the line that ends the reply. */
const WHOLE_REPLY = /^(?:\d{3}-[^\n]*\n)*(?!\d{3}-)[^\n]*\n/;
const MAX_UNREAD_CHARACTERS = 65_536;

/** Turns a socket's events into lines out and whole replies in. */
export class SmtpConnection {
  private unread = '';
  private secure = false;
  private failure?: MailFailure;
  private wake?: () => void;

  constructor(
    private readonly socket: TlsSocket,
    private readonly port: number,
  ) {
    socket.on('secureConnect', () => {
      this.secure = true;
      this.wake?.();
    });
    socket.on('data', (chunk) => {
      this.unread += chunk.toString();
      if (this.unread.length > MAX_UNREAD_CHARACTERS) this.fail('refused');
      this.wake?.();
    });
    socket.on('error', (error) => this.fail('connection', error));
    socket.on('end', () => this.fail('connection'));
    socket.on('close', () => this.fail('connection'));
  }

  write(line: string): void {
    // On Android, writing to a socket that has ended throws in native code, out of our reach.
    if (!this.failure) this.socket.write(`${line}\r\n`);
  }

  async read(timeoutMs: number): Promise<string> {
    const timer = setTimeout(() => this.fail('timeout'), timeoutMs);
    try {
      for (;;) {
        // Android can deliver the greeting before it reports the connection.
        const reply = this.secure && WHOLE_REPLY.exec(this.unread)?.[0];
        if (reply) {
          this.unread = this.unread.slice(reply.length);
          return reply;
        }
        if (this.failure) throw new MailError(this.failure);
        await new Promise<void>((resolve) => (this.wake = resolve));
      }
    } finally {
      clearTimeout(timer);
    }
  }

  close(): void {
    this.socket.destroy();
  }

  private fail(failure: MailFailure, error?: Error): void {
    this.failure ??= this.secure ? failure : (handshakeFailure(this.port, error?.message) ?? failure);
    this.wake?.();
  }
}

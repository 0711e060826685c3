import type { MailFailure } from './Mail';

// The socket library passes on only a message: Android's exception text, or iOS's Secure Transport code.
const BAD_CERTIFICATE = /certificat|CertPath|chain validation|-98(07|08|1[2-5]|43)\b/i;
const NOT_TLS = /wrong.version.number|parse TLS packet header|-98(00|47)\b/i;

/** These open in plain text. A device may report that only as a stall, a hang-up or "Handshake failed". */
const STARTTLS_PORTS = [25, 587];

/** Why no secure connection came about, where the error or the port tells. */
export function handshakeFailure(port: number, errorMessage = ''): MailFailure | undefined {
  if (BAD_CERTIFICATE.test(errorMessage)) return 'certificate';
  if (NOT_TLS.test(errorMessage) || STARTTLS_PORTS.includes(port)) return 'starttls';
  return undefined;
}

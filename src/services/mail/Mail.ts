import type { MailAccount } from '../../types/mail';

export type MailFailure =
  'connection' | 'timeout' | 'certificate' | 'login' | 'recipient' | 'starttls' | 'refused';

/** Carries none of the server's words, which may quote the login. */
export class MailError extends Error {
  override readonly name = 'MailError';

  constructor(readonly failure: MailFailure) {
    super(`Mail failed: ${failure}`);
  }
}

export type MailLogin = MailAccount & { password: string };

export interface MailMessage {
  /** One bare address. */
  to: string;
  senderName: string;
  subject: string;
  text: string;
  /** A PDF. */
  attachment?: { fileName: string; base64: string };
}

export interface Mail {
  /** Resolves once the server has accepted the message, or rejects with a `MailError`. */
  send(login: MailLogin, message: MailMessage): Promise<void>;
}

export interface MailPassword {
  read(): Promise<string | null>;
  /** `null` forgets the password. */
  write(password: string | null): Promise<void>;
}

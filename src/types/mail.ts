/** The clinician's outgoing mail server. Its password is kept apart, in the device's secure store. */
export interface MailAccount {
  host: string;
  /** A port that speaks TLS from the first byte, usually 465. */
  port: number;
  username: string;
  /** The sender's bare address. */
  from: string;
}

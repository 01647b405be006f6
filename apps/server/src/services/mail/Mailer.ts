export const MAX_CONCURRENT_MAIL_COUNT = 8;

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. Each entry is one paragraph. */
  paragraphs: string[];
  /** A one-time code, set in large type. */
  code?: string;
  /** A link to open. Following it must change no state. */
  action?: { label: string; url: string };
  replyTo?: string;
}

/** `refused` is a permanent refusal by the mail server. */
export type MailOutcome = 'accepted' | 'refused';

export interface Mailer {
  /** Throws on a temporary failure, which the caller may retry. */
  sendMail(message: MailMessage): Promise<MailOutcome>;
  close(): void;
}

import { createTransport } from 'nodemailer';
import { z } from 'zod';
import {
  MAX_CONCURRENT_MAIL_COUNT,
  type Mailer,
  type MailMessage,
  type MailOutcome,
} from './Mailer';
import { renderMailHtml, renderMailText } from './renderMail';

const SMTP_TIMEOUT_MS = 15_000;

// A 5xx reply to AUTH or MAIL FROM is the operator's configuration, not a closed mailbox.
const permanentRefusalSchema = z.object({
  responseCode: z.int().min(500),
  command: z.enum(['RCPT TO', 'DATA']),
});

export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor(
    smtpUrl: string,
    private readonly from: string
  ) {
    this.transport = createTransport({
      url: smtpUrl,
      pool: true,
      maxConnections: MAX_CONCURRENT_MAIL_COUNT,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(message: MailMessage): Promise<MailOutcome> {
    try {
      await this.transport.sendMail({
        from: this.from,
        to: message.to,
        replyTo: message.replyTo,
        subject: message.subject,
        text: renderMailText(message),
        html: renderMailHtml(message),
      });
      return 'accepted';
    } catch (error) {
      if (permanentRefusalSchema.safeParse(error).success) {
        return 'refused';
      }
      throw error;
    }
  }

  close(): void {
    this.transport.close();
  }
}

import { createTransport } from 'nodemailer';
import { z } from 'zod';

const SMTP_TIMEOUT_MS = 20_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The display name of the fixed sender address. */
  senderName?: string;
  replyTo?: string;
  /** Images that `html` refers to as `cid:<cid>`. */
  attachments?: { cid: string; filename: string; content: Buffer }[];
}

/** Send only from a background task, which is retried and holds no database lock. */
export interface Mailer {
  /** `recipient_rejected` is a permanent refusal of the address. Any other failure rejects the promise. */
  sendEmail: (email: Email) => Promise<'sent' | 'recipient_rejected'>;
}

/** nodemailer's error for an SMTP reply that refuses a command. */
const smtpRefusalSchema = z.object({ command: z.string(), responseCode: z.number() });

export function createSmtpMailer(options: { url: string; senderAddress: string }): Mailer {
  const transport = createTransport({
    url: options.url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({ senderName = 'Sightglass', ...email }) {
      try {
        await transport.sendMail({ ...email, from: { name: senderName, address: options.senderAddress } });
        return 'sent';
      } catch (error) {
        const { data: refusal } = smtpRefusalSchema.safeParse(error);
        if (!refusal) {
          throw error;
        }
        if (refusal.command === 'RCPT TO' && refusal.responseCode >= 500) {
          return 'recipient_rejected';
        }
        // The error is logged, and the text of the reply can quote the recipient's address.
        throw new Error(`The SMTP server refused ${refusal.command} with the code ${refusal.responseCode}`);
      }
    },
  };
}

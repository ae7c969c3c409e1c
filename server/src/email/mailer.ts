import { createTransport } from 'nodemailer';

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
  sendEmail: (email: Email) => Promise<void>;
}

export function createSmtpMailer(options: { url: string; senderAddress: string }): Mailer {
  const transport = createTransport({
    url: options.url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({ senderName = 'Sightglass', ...email }) {
      await transport.sendMail({ ...email, from: { name: senderName, address: options.senderAddress } });
    },
  };
}

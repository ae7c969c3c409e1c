import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** Send only from a background task, which is retried and holds no database lock. */
export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

export function createSmtpMailer(options: { url: string; senderAddress: string }): Mailer {
  const transport = createTransport(
    {
      url: options.url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Sightglass', address: options.senderAddress } },
  );
  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}

import { z } from 'zod';

// The dev app imports this module, so it must not import Node or server code.

/** GET returns the emails in the SMTP sink, newest first. */
export const DEV_EMAILS_PATH = '/dev/emails';

const receivedEmailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string().nullable(),
  signInCode: z.string().nullable(),
  receivedAt: z.string(),
});
export type ReceivedEmail = z.infer<typeof receivedEmailSchema>;

export const devEmailsResponseSchema = z.array(receivedEmailSchema);

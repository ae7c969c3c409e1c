import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { ReceivedEmail } from './devApi';

export interface FakeSmtpServer {
  url: string;
  /** Newest first. */
  emails: ReceivedEmail[];
  /** While unavailable, the server refuses every connection. */
  setAvailable: (isAvailable: boolean) => void;
  /** Answers RCPT TO for `address` with `responseCode`, in a reply that quotes the address as Postfix does. */
  rejectRecipient: (address: string, responseCode: number) => void;
  close: () => Promise<void>;
}

async function parseEmail(stream: Readable, to: string): Promise<ReceivedEmail> {
  const { subject = '', text = '', html = null } = await PostalMime.parse(await readText(stream));
  const signInCode = /^(\d{6}) is your .* sign-in code$/.exec(subject)?.[1] ?? null;
  return { to, subject, text, html, signInCode, receivedAt: new Date().toISOString() };
}

/** An SMTP sink on a free loopback port. It keeps every email and delivers none. */
export async function startFakeSmtpServer(onEmail?: (email: ReceivedEmail) => void): Promise<FakeSmtpServer> {
  const emails: ReceivedEmail[] = [];
  const responseCodesByAddress = new Map<string, number>();
  let acceptsConnections = true;

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(acceptsConnections ? null : new Error('Service unavailable')),
    onRcptTo: ({ address }, _session, callback) => {
      const responseCode = responseCodesByAddress.get(address);
      callback(responseCode ? Object.assign(new Error(`<${address}>: rejected`), { responseCode }) : null);
    },
    onData: (stream, { envelope }, callback) => {
      parseEmail(stream, envelope.rcptTo.map(({ address }) => address).join(', ')).then((email) => {
        emails.unshift(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, and an 'error' event without a listener ends the process.
  smtpServer.on('error', (error: Error) => console.warn(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    setAvailable: (isAvailable) => {
      acceptsConnections = isAvailable;
    },
    rejectRecipient: (address, responseCode) => void responseCodesByAddress.set(address, responseCode),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

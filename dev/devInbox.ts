import { createApiClient } from '../src/services/api/apiClient';
import { requestSignInCode } from '../src/services/auth/authRequests';
import type { DeviceServices } from '../src/services/deviceServices';
import { DEV_EMAILS_PATH, devEmailsResponseSchema, type ReceivedEmail } from './server/devApi';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 50;

/** Newest first. It bypasses the dev panel's connectivity switch. */
export function listEmails(apiUrl: string, signal = new AbortController().signal): Promise<ReceivedEmail[]> {
  return createApiClient({ apiUrl, fetch, signal }).requestJson(
    `GET ${DEV_EMAILS_PATH}`,
    devEmailsResponseSchema,
  );
}

async function findLatestCode(apiUrl: string, email: string): Promise<string | null | undefined> {
  return (await listEmails(apiUrl)).find(({ to, signInCode }) => to === email && signInCode)?.signInCode;
}

/** Runs the real sign-in, and reads the emailed code from the SMTP sink. */
export async function signInWithEmailedCode(
  { apiUrl, publicApi, sessionStore }: DeviceServices,
  email: string,
): Promise<void> {
  const previousCode = await findLatestCode(apiUrl, email);
  await requestSignInCode(publicApi, { email });
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const code = await findLatestCode(apiUrl, email);
    if (code && code !== previousCode) {
      return sessionStore.signIn({ email, code });
    }
  }
  throw new Error(`The SMTP sink received no sign-in code for ${email}`);
}

import { SHARE_CODE_LENGTH, SHARE_LIFETIME_HOURS } from '../api/shares';

/** The fixed wording of the share page and the app's viewer. */
export const viewerText = {
  title: 'Shared readings',
  live: 'Live',
  stale: 'Not live',
  staleMessage:
    'These are the last values received. They update when both devices are online and the technician has Sightglass open.',
  offline: 'This device cannot reach the server.',
  ended: {
    title: 'This share has ended',
    message: `A share ends when the technician stops it, or after ${SHARE_LIFETIME_HOURS} hours. Ask for a new link or code.`,
    action: 'Enter a code',
  },
  form: {
    title: 'Watch live readings',
    introduction: 'Enter the code on the technician’s phone. You can watch the readings but not change them.',
    label: 'Share code',
    submit: 'Watch',
  },
  codeErrors: {
    invalid_request: `Check the code. It has ${SHARE_CODE_LENGTH} letters and digits, and never 0, 1, B, I, L, O, S, U or Z.`,
    not_found: 'No live share has that code. Check it, or ask for a new one.',
    rate_limited: 'Too many wrong codes. Ask the technician for the link, or try again in an hour.',
  },
} as const;

export type CodeError = keyof typeof viewerText.codeErrors;

export function isCodeError(errorCode: string): errorCode is CodeError {
  return errorCode in viewerText.codeErrors;
}

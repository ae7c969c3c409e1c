import { codeRequestSchema, SIGN_IN_CODE_LIFETIME_MINUTES, type CodeRequest } from '../../../common/api/auth';
import { findMembershipByEmail } from '../companies/membership';
import type { Task } from '../tasks/task';
import { createSignInCode } from './signInCodes';

/**
 * The task creates the code, so the code is never stored in plain text. It also looks up the user, so the
 * request takes the same time for known and unknown addresses. A removed member gets a code too: signing in
 * is how their phone learns of the removal.
 */
export const sendSignInCodeTask: Task<CodeRequest> = {
  name: 'send_sign_in_code',
  payloadSchema: codeRequestSchema,
  // The attempts span about 10 minutes.
  maxAttempts: 7,
  async run({ email }, dependencies) {
    if (!(await findMembershipByEmail(dependencies.database, email))) {
      return;
    }
    const code = await createSignInCode(dependencies, email);
    await dependencies.mailer.sendEmail({
      to: email,
      subject: `${code} is your Sightglass sign-in code`,
      text: [
        `Enter this code in Sightglass to sign in: ${code}`,
        `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  },
};

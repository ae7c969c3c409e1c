export const account = {
  title: 'Account',
  signedOut: {
    title: 'Sign in',
    description: 'Share sites, readings and photos with your crew. Measuring needs no account.',
  },
  email: {
    title: 'Sign in',
    introduction:
      'Use the email address that your company added. We send you a code, so there is no password.',
    label: 'Work email',
    invalid: 'Enter an address such as name@company.com.',
    submit: 'Email me a code',
    hint: 'The readings already on this phone stay private.',
  },
  code: {
    title: 'Check your email',
    introduction:
      'If {{email}} belongs to a crew, a {{length}}-digit code is on its way. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    invalid: 'Enter the {{length}} digits from the email.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Only the newest one works.',
    hint: 'No email? Check your spam folder, or ask the office which address they added.',
  },
  errors: {
    offline: 'No connection. Move to where you have coverage, then try again.',
    invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
    rate_limited: 'Too many tries. Try again in {{minutes}} min.',
    locked_out: 'Too many wrong codes. Try again tomorrow, or ask the office to unlock your account.',
    membership_ended: 'You are no longer a member of a company. Ask the office to add you.',
    unauthorized: 'Your sign-in has expired. Sign in again first.',
    server: 'The server did not answer properly. Try again in a moment.',
    storage: 'The phone could not store this. Free up some storage, then try again.',
  },
} as const;

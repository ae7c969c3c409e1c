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
      'If {{email}} belongs to a crew, a code is on its way. It has {{length}} digits and works for {{minutes}} minutes.',
    label: 'Sign-in code',
    invalid: 'Enter the {{length}} digits from the email.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Only the newest one works.',
    hint: 'No email? Check your spam folder, or ask the office which address they added.',
  },
  roles: { tech: 'Technician', office: 'Office', admin: 'Admin' },
  seat: { title: 'Seat', active: 'Active', inactive: 'Not active' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'The company’s records are hidden until you sign in again, which needs coverage.',
    pendingTitle_one: '{{count}} change has not synced',
    pendingTitle_other: '{{count}} changes have not synced',
    pendingMessage:
      'If you sign out, this work stays on the phone. Your crew gets it after you sign in here again.',
  },
  leave: {
    action: 'Leave company',
    running: 'Syncing your work first…',
    title: 'Leave {{companyName}}?',
    message:
      'Its sites, jobs, readings and photos are erased from this phone. Only the office can add you again.',
    unsynced_one:
      '{{count}} change could not sync, and the company will never get it. You keep only your new reading sets.',
    unsynced_other:
      '{{count}} changes could not sync, and the company will never get them. You keep only your new reading sets.',
    discardAction: 'Discard and leave',
  },
  erased: {
    title: 'Company records erased',
    message:
      'You are no longer a member of {{companyName}}. Its sites, equipment, jobs, readings, photos and reports were erased from this phone.',
    kept_one:
      '{{count}} reading set of yours had not synced. It is now in History, without its site and equipment.',
    kept_other:
      '{{count}} reading sets of yours had not synced. They are now in History, without their sites and equipment.',
    discarded_one: '{{count}} change that had not synced was erased.',
    discarded_other: '{{count}} changes that had not synced were erased.',
  },
  historyScopes: { company: 'Company', local: 'On this phone' },
  copy: {
    action: 'Copy to company',
    hint: 'This set is only on this phone. Copy it to share it with your crew, with its notes and photos.',
    done: 'The company has a copy. Changes that you make here stay on this phone.',
  },
  errors: {
    offline: 'No connection. Move to where you have coverage, then try again.',
    invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
    rate_limited: 'Too many tries. Try again in {{minutes}} min.',
    locked_out: 'Too many wrong codes. Try again tomorrow, or ask the office to unlock your account.',
    membership_ended: 'You are no longer a member of a company. Ask the office to add you.',
    unauthorized: 'Your sign-in has expired. Sign in again first.',
    storage: 'The phone could not store this. Free up some storage, then try again.',
  },
} as const;

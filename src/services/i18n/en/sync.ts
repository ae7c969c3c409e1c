export const sync = {
  badge: {
    pending: '{{count}} waiting to sync',
    issues: '{{count}} to review',
    paused: 'Sync paused',
    offline: 'Offline',
    failed: 'Not synced',
    syncing: 'Syncing',
    synced: 'Synced',
  },
  seatInactive: {
    title: 'Your seat is not active',
    message: 'Sync is paused and Work is read-only. Manage the plan in the web app. You can keep measuring.',
  },
  signInRequired: {
    title: 'Your sign-in has expired',
    message: 'Your work is safe on this phone. It syncs after you sign in again.',
    action: 'Sign in again',
  },
} as const;

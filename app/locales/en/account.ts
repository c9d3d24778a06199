export const account = {
  credit: 'Credit',
  rate: 'Rate per minute',
  balance: 'Your balance of {{amount}} goes towards your next order.',
  planPaidUntil: '{{planName}} · paid until {{date}}',
  openPlans: 'Buy minutes or a plan',
  verifyEmailPrompt: 'Confirm your email to receive shared projects.',
  emailVerified: 'Email confirmed',

  purchases: 'Purchases',
  ledger: {
    empty: 'Your orders and refunds will appear here.',
    showMore: 'Show earlier purchases',
    welcomeCredit: 'Welcome credit',
    balance: 'Balance top-up',
    plan: '{{planName}} plan',
    chargeKinds: {
      transcribe: 'Transcription · {{minutes}} min',
      translate: 'Translation · {{minutes}} min',
      credit: 'Bought',
    },
    entryKinds: {
      free_trial: 'Free',
      purchase: 'Paid {{price}} in the store',
      store_refund: '{{price}} refunded by the store',
      charge: 'Order',
      length_adjustment: 'Refund for a shorter recording',
      refund: 'Refund',
    },
  },
  restorePurchases: 'Restore purchases',
  purchasesRestored: 'Your purchases are restored.',
  nothingToRestore: 'The store has nothing to restore for this account.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your projects stay in your account. Offline copies, and files that haven’t finished uploading, are removed from this app.',
  signOutUnsynced_one:
    '{{count}} edit hasn’t synced yet, and will be lost. Go online first if you want to keep it.',
  signOutUnsynced_other:
    '{{count}} edits haven’t synced yet, and will be lost. Go online first if you want to keep them.',
  signOutConfirm: 'Yes, sign out',
  signOutAnyway: 'Sign out anyway',

  settings: 'Account settings',
  changeName: 'Change name',
  changePassword: 'Change password',
  changePasswordMessage: 'This signs out your other devices.',
  currentPassword: 'Current password',
  noPassword:
    'You sign in with Google. To add a password, for example for the Premiere Pro panel, choose “Forgot your password?” on the sign-in screen.',

  sessions: 'Signed-in devices',
  unknownDevice: 'Unnamed device',
  currentDevice: 'This device',
  lastUsed: 'Active {{time}}',
  revokeSession: 'Sign out {{deviceName}}',
  revokeTitle: 'Sign out {{deviceName}}?',
  revokeMessage: 'It will have to sign in again to reach your projects.',

  yourData: 'Your data',
  deleteAccount: 'Delete account',
  deleteSummary: 'Removes your projects and notes for good.',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This deletes your projects, for everyone they’re shared with, and your bookmarks, notes and selects in other people’s. It can’t be undone.',
  deleteMessageWithCredit: '$t(account.deleteMessage) Unused credit is lost.',
  deleteSubscriptionWarning:
    'Cancel your subscription in the store first, or it will keep renewing.',
  deleteHint: 'Enter it to confirm.',
  emailMismatch: 'Type {{email}} to confirm.',
  deleteConfirm: 'Delete for good',
  accountDeleted: 'Your account has been deleted.',
};

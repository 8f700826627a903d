export const onboarding = {
  tagline: 'Sealed on your phone. Opened on theirs.',
  address: 'Phone number or e-mail',
  sendCode: 'Send code',
  promise: 'No address book. No chat history on our servers.',
  signedOut: {
    expired: 'You were signed out. Sign in again to get back to your chats.',
    revoked: 'This device was removed from your account, and its chats were erased.',
    deleted: 'Your account was deleted.',
    linkExpired: 'The link code expired. Sign in again for a new one.',
    linkFailed:
      'The link could not be verified. Remove this device on your other one, and try again.',
  },

  codeTitle: 'Enter your code',
  codeSent: { email: 'We sent six digits by e-mail to', phone: 'We sent six digits by text to' },
  code: 'Code',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way',

  otherDeviceTitle: 'This account is on another device',
  otherDeviceMessage: 'Your chats and keys are there, and not on our servers.',
  ifAtHand:
    'If you still have it, link this one. Both then get your messages, and your history can come along.',
  ifLost: 'If you lost it or reinstalled Waxwing, you can start over here with new keys.',
  link: 'Link this device',
  lost: 'I no longer have it',

  startOverTitle: 'Start over with new keys?',
  startOverMessage: 'Do this only if you cannot use any of your other devices.',
  startOverKeeps: 'You keep your ID, contacts, groups, coins and membership.',
  startOverHistory: 'Messages on your other devices do not come along.',
  startOverSignsOut: 'Your other devices are signed out.',
  startOverRoles:
    'In groups that you run, your role returns when another admin confirms it, or after 48 hours. Your invite links stop working.',
  startOverTells: 'Your contacts see that your security key changed.',
  startOver: 'Start over',

  otherAccountTitle: 'Switch to another account?',
  otherAccountMessage: 'This phone holds the chats of a different account, and has room for one.',
  switchErases: 'Its chats and keys are erased from this phone. Our servers have no copy.',
  switchKeeps: 'The account itself stays, with its ID and contacts.',
  switchAccount: 'Erase and switch',

  profileTitle: 'Set up your profile',
  profileMessage: 'Your number or e-mail stays private.',
} as const;

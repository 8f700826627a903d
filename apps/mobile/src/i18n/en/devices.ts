export const devices = {
  title: 'Devices',
  thisDevice: 'This device',
  others: 'Other devices',
  unnamed: 'Linked device',
  lastActive: 'Last active: {{day}}',
  about: 'Use Waxwing on up to {{count}} devices. Each has its own keys, and gets all your chats.',
  full: 'You have {{count}} devices. Remove one to link another.',
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    'It can read nothing new from now on, and erases its chats the next time it connects. Invite links that you made stop working.',
  removed: '{{name}} was removed',

  link: {
    title: 'Link a device',
    how: 'On the new device, sign in with your number or e-mail and choose “Link this device”. Then enter the code that it shows.',
    code: 'Link code',
    caution: 'Never enter a code that someone sent you. It would let them read your chats.',
    history: 'Send my chat history',
    historyHint: 'With photos and voice notes, sealed for that device alone',
    confirmTitle: 'Link {{name}}?',
    confirmMessage: 'It will be able to read your chats and write as you, until you remove it.',
    confirmKeepsOwn:
      'It will be able to read your chats and write as you, until you remove it. It already holds a chat history, which it keeps in place of this one.',
    confirm: 'Link device',
    linked: '{{name}} is linked',
  },

  newlyLinked: {
    title_one: 'A new device was linked',
    title_other: '{{count, number}} new devices were linked',
    message: 'A linked device can read your chats. If this was not you, remove it now.',
    review: 'Review devices',
    dismiss: 'That was me',
  },

  applying: {
    title: 'Enter this code on your other device',
    where: 'There, open Me → Settings → Devices → Link a device.',
    waiting: 'Waiting for your other device',
  },

  handover: {
    title: 'Bringing your chats over',
    keepOpen: 'Keep Waxwing open on both devices. New messages will wait for you.',
    keepOpenHere: 'Keep Waxwing open until this is done.',
    stages: {
      account: 'Contacts and groups',
      history: 'Chat history',
      files: 'Photos and voice notes',
    },
    share: '{{fraction, number(style: percent)}}',
    skip: 'Continue without the rest',
    skipTitle: 'Continue without the rest?',
    losses: {
      account: 'Your chat history will not be on this device, and your groups may take a while.',
      history: 'Your chat history will not be on this device.',
      files: 'Some older photos and voice notes will not open on this device.',
    },
    brokenOffTitle: 'The transfer broke off',
    brokenOff: '{{loss}} To try again, sign out here and link this device once more.',
  },

  account: 'Account',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message: 'Its chats and keys are erased. Your other devices keep theirs.',
    lastMessage:
      'This is your only device, so your chats are erased for good. If you sign in again, your contacts and groups return, and they see that your security key changed.',
    confirm: 'Erase and sign out',
  },

  deletion: {
    action: 'Delete account',
    heading: 'This cannot be undone',
    profile: 'Your number or e-mail, profile and contact list are erased from our servers.',
    chats: 'Your chats are erased from all your devices. What you sent stays with its readers.',
    groups:
      'You leave every group. One that you own passes to an admin or another member, or is dissolved if nobody can take it.',
    coins: 'Your coins, gifts and membership are lost.',
    billingTitle: 'Store billing continues',
    billing:
      'A subscription does not end with your account. Cancel it in the App Store or Google Play, or the store will keep charging you.',
    confirmTitle: 'Delete the account {{publicId}}?',
    confirmMessage:
      'Nobody can bring it back. The store keeps charging for a subscription until you cancel it there.',
    confirm: 'Delete for good',
  },
} as const;

export const deviceErrors = {
  BAD_LINK_CODE: 'Enter the 16 letters and digits that the new device shows.',
  WRONG_LINK_CODE:
    'No device is waiting with that code. Check it, and that both use the same number or e-mail.',
  TOO_MANY_DEVICES: 'You have {{limit, number}} devices. Remove one first.',
  APP_VERSIONS_DIFFER: 'Update Waxwing on both devices, then try again.',
  HANDOVER_UNDER_WAY: 'Your chats are still going to another device. Wait for it, or remove it.',
  HANDOVER_FULL: 'The new device is still catching up. Keep Waxwing open on it.',
  HANDOVER_ENDED: 'The transfer broke off.',
  PIECE_NOT_READY: 'Waiting for your other device. Keep Waxwing open on it.',
  UNOPENED: 'Their phone could not open it.',
} as const;

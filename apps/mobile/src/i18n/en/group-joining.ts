export const link = {
  title: 'Invite link',
  none: 'Invite by link or QR code',
  create: 'Create link',
  withApproval: 'Anyone who has it can ask to join. An admin lets them in.',
  withoutApproval: 'Anyone who has it can join, so share it with people you trust.',
  qrCode: 'QR code of the invite link',
  share: 'Share link',
  copy: 'Copy link',
  invitation:
    'Join {{name}} on Waxwing. Open this link, or paste it under Chats → + → Join with a link:',
  open: 'Open links',
  mine: 'Made by you',
  theirs: 'Made by {{name}}',
  revoke: 'Revoke',
  reset: 'Reset link',
  resetHint: 'Revokes every open link and makes a new one',
} as const;

export const requests = {
  title: 'Join requests',
  count_one: '{{count, number}} join request',
  count_other: '{{count, number}} join requests',
  approve: 'Approve {{name}}',
  decline: 'Decline {{name}}',
  approveAll: 'Approve all',
  declineAll: 'Decline all',
  declineOldest: 'Decline {{listed, number}}',
  none: 'Nobody is waiting',
  noneHint: 'People who ask to join appear here.',
  offHint: 'Approve joins is off, so people come straight in.',
} as const;

export const join = {
  withLink: 'Join with a link',
  paste: 'Paste',
  pasteHint:
    'Paste the link, or the whole message that it came in. For a QR code, use your phone’s camera.',
  title: 'Group invitation',
  cannot: 'You cannot join with this link',
  outlooks: {
    open: 'You can read what is posted after you join. Members will see your nickname and, unless Protection is on, your ID.',
    approval: 'An admin lets each new member in. Admins will see your nickname and ID.',
    full: 'Try again once someone has left.',
    asked: 'You have already asked to join.',
    member: 'You are already in this group.',
  },
  actions: {
    open: 'Join group',
    approval: 'Ask to join',
    asked: 'See my request',
    member: 'Open chat',
  },
  states: {
    'awaiting-approval': {
      status: 'Waiting for an admin',
      message:
        'Your request is sent. You can leave this screen: the group appears in Chats once you are let in.',
    },
    'awaiting-key': {
      status: 'Joining',
      message:
        'Getting the group’s key and checking who is in it. In a large group this takes a few seconds.',
    },
    declined: {
      status: 'Not let in',
      message: 'Your request was not accepted. You can ask again with an invite link.',
    },
  },
  withdraw: 'Withdraw request',
  dismiss: 'Dismiss',
} as const;

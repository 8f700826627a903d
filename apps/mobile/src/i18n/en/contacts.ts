export const contacts = {
  add: 'Add contact',
  emptyTitle: 'No contacts yet',
  emptyMessage:
    'Ask a friend for their ID, or give them yours. Waxwing never reads your address book.',
  findById: 'Find someone by ID',
  sections: { pending_in: 'Requests', accepted: 'My contacts', pending_out: 'Requests sent' },

  search: 'Search',
  searchHint: 'Type the exact ID. Yours is {{publicId}}.',
  sendRequest: 'Send request',
  accept: 'Accept',
  decline: 'Decline',
  withdraw: 'Withdraw request',
  message: 'Message',
  states: {
    pending_in: 'Wants to add you',
    pending_out: 'Request sent',
    blocked: 'Blocked',
  },

  contact: 'Contact',
  unknownTitle: 'Not in your contacts',
  unknownMessage: 'Add them by their ID to write to them.',
  remove: {
    row: 'Remove contact',
    title: 'Remove {{nickname}}?',
    message:
      'Neither of you can write to the other until a new request is accepted. Your chat stays on this phone.',
    action: 'Remove',
  },
  block: {
    row: 'Block this person',
    title: 'Block {{nickname}}?',
    message: 'Their messages and requests will not reach you. They are not told.',
    action: 'Block',
  },
  unblock: 'Unblock',
  blockList: 'Blocked people',
  noneBlockedTitle: 'Nobody is blocked',
  noneBlockedMessage: 'To block someone, open their card from Contacts.',

  safetyCode: 'Safety code',
  safetyCodeHint: 'Check that nobody is listening in',
  safetyCodeMessage:
    'Compare these digits with those on {{nickname}}’s phone, in person or on a call you trust. If they match, only the two of you can read this chat.',
  safetyCodeChanges: 'It changes when either of you starts over.',
} as const;

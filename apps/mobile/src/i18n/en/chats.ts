export const chats = {
  author: '{{name}}:',
  empty: 'No chats yet – add a contact by ID',
  goToContacts: 'Go to Contacts',
  mute: 'Mute chat',
  muted: 'Muted',
  muteFor: { hour: 'For 1 hour', eightHours: 'For 8 hours', week: 'For 1 week', always: 'Always' },
  newChat: 'New chat',
  start: 'Start a chat',
  unmute: 'Unmute chat',
} as const;

export const picker = {
  addContact: 'Add contact',
  noContacts: 'No contacts yet',
  noContactsHint: 'Add someone by their ID. They appear here once they accept.',
  noMatch: 'No contact has that name or ID',
  search: 'Search contacts',
} as const;

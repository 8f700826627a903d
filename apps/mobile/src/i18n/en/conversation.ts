import { MAX_MENTIONS, MAX_TEXT_GRAPHEMES } from '@waxwing/shared/messages/limits';

export const conversation = {
  anonymous: 'Anonymous #{{alias}}',
  blocked: 'You blocked this person. Unblock them to write.',
  deleteForMe: 'Delete for me',
  encrypted: 'End-to-end encrypted',
  encryptedHint: 'Only the people in this chat can read what is written here.',
  history: 'Chat history',
  lines: {
    expired: 'Some messages expired before this phone could get them',
    keyChanged: 'Security key changed',
    lifetimeOff: '{{by}} turned off disappearing messages',
    lifetimeOn: '{{by}} set new messages to disappear',
    wiped: 'History deleted by {{by}}',
  },
  message: 'Message',
  notAContact: 'You can write once you are contacts.',
  retry: 'Not delivered. Tap to retry',
  send: 'Send',
  status: {
    sending: 'Sending',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Failed',
  },
  thisMessage: 'This message',
  unknownPerson: 'Someone',
  updateToSee: 'Update Waxwing to see this message',
  viewContact: 'View contact',
} as const;

export const conversationErrors = {
  BAD_FRAME: 'This could not be sent. Update Waxwing and try again.',
  STALE_DEVICES: 'Their devices have just changed. Try again.',
  OUT_OF_ORDER: 'An earlier message has to be sent first.',
  REPLACED: 'The connection was interrupted. Try again.',
  EXPIRED: 'Their phone stayed offline for too long.',
  MESSAGE_GONE: 'That message has been deleted.',
  TOO_LATE_TO_EDIT: 'This message is too old to edit.',
  TOO_MANY_MENTIONS: `A message can mention up to ${MAX_MENTIONS} people.`,
  TEXT_EMPTY: 'Write something first.',
  TEXT_TOO_LONG: `A message holds up to ${MAX_TEXT_GRAPHEMES.toLocaleString('en')} characters. Shorten it, or send it in parts.`,
} as const;

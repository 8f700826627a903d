export const common = {
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  copied: 'Copied',
  copy: 'Copy',
  couldNotLoad: 'This could not be loaded',
  durations: {
    seconds_one: '{{count, number}} second',
    seconds_other: '{{count, number}} seconds',
    minutes_one: '{{count, number}} minute',
    minutes_other: '{{count, number}} minutes',
    hours_one: '{{count, number}} hour',
    hours_other: '{{count, number}} hours',
    days_one: '{{count, number}} day',
    days_other: '{{count, number}} days',
    weeks_one: '{{count, number}} week',
    weeks_other: '{{count, number}} weeks',
  },
  loading: 'Loading',
  more: 'More options',
  offline: 'Offline',
  save: 'Save',
  timeOnDate: '{{time}} on {{date}}',
  today: 'Today',
  tryAgain: 'Try again',
  unexpectedError: 'Something went wrong. Try again.',
  waitingForConnection: 'Waiting for a connection',
  waitingForStorage:
    'Your chats are safe, but cannot be opened just now. Unlock your phone, and Waxwing will try again.',
  yesterday: 'Yesterday',
  you: 'You',
  youAsObject: 'you',
} as const;

export const tabs = {
  Chats: 'Chats',
  Contacts: 'Contacts',
  Me: 'Me',
  requests_one: '{{count, number}} request',
  requests_other: '{{count, number}} requests',
  unread: '{{count, number}} unread',
} as const;

export const commonErrors = {
  BAD_REQUEST: 'Waxwing could not accept that. Check it and try again.',
  UNAUTHORIZED: 'Sign in again to continue.',
  FORBIDDEN: 'You are not allowed to do that.',
  NOT_FOUND: 'That is no longer there.',
  TOO_LARGE: 'That is too large to send.',
  RATE_LIMITED: 'Too many tries. Wait a little, then try again.',
  INTERNAL: 'Something went wrong on our side. Try again.',
  UNREACHABLE: 'Waxwing cannot be reached. Check your connection.',
} as const;

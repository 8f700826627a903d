export const notifications = {
  title: 'Notifications',
  unnamed: 'Waxwing',
  authored: '{{name}}: {{words}}',
  unread_one: 'New message',
  unread_other: '{{count, number}} new messages',
  request: 'New contact request',
  channels: { messages: 'Messages', ringing: 'Incoming calls', ongoing: 'Calls in progress' },
  preview: 'Show in notifications',
  previews: { message: 'Name and message', name: 'Name only', nothing: 'No name or message' },
  previewHint:
    'Your phone writes each notification itself. Apple, Google and Waxwing’s server never see what it says.',
  sounds: 'Sounds and lock screen',
  soundsHint: 'In your phone’s settings',
  dismiss: 'Dismiss',
  obstacles: {
    permission: {
      title: 'Notifications are off',
      message: 'Turn them on to get messages and calls while Waxwing is closed.',
      action: 'Turn on notifications',
    },
    channel: {
      title: 'This phone rings only while Waxwing is open',
      message:
        'No push service can wake it, so messages wait until you come back. On Android, a UnifiedPush app such as ntfy fixes this.',
    },
    fullScreen: {
      title: 'Calls may be easy to miss',
      message: 'Let Waxwing fill the screen when someone calls a locked phone.',
      action: 'Allow full-screen calls',
    },
  },
  refused: 'Your phone has turned them off for Waxwing. You can allow them in its settings.',
} as const;

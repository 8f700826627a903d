export const about = {
  title: 'About',
  version: 'Version {{version}}',
  contact: 'Contact us',
  contactUnknown: 'The address could not be loaded. Tap to try again.',
  pages: { terms: 'Terms of use', privacy: 'Privacy policy' },
  consent: 'By continuing, you accept:',
  cannotOpen: 'No app on this phone can open that.',
  count: '{{length, number}} of {{max, number}}',
  againAfter: '{{refusal}} Try again after {{until}}.',
  discard: {
    title: 'Discard what you wrote?',
    message: 'It has not been sent.',
    action: 'Discard',
  },

  feedback: {
    title: 'Feedback',
    field: 'Your feedback',
    placeholder: 'What happened, or what would you like?',
    addScreenshot: 'Add a screenshot',
    screenshot: 'Screenshot',
    screenshotHint: 'We will see everything in it.',
    removeScreenshot: 'Remove screenshot',
    readers:
      'Our team reads this with your nickname, ID and app version ({{version}}). Unlike your chats, it is not end-to-end encrypted.',
    submit: 'Submit',
    thanks: 'Thank you for your feedback',
  },

  report: {
    action: 'Report',
    group: 'Report group',
    title: 'Report {{name}}',
    reason: 'What is wrong?',
    reasons: {
      spam: 'Spam',
      scam: 'Scam or fraud',
      harassment: 'Harassment, hate or threats',
      child_safety: 'A child is at risk',
      illegal: 'Illegal content',
      other: 'Something else',
    },
    field: 'In your own words',
    placeholder: 'We cannot read chats, so tell us what happened.',
    readers:
      'Our team gets your ID, who you report, your reason and your words. No message is sent along, and nobody is told that you reported.',
    aliasStays:
      'The author stays anonymous, to you and to our team. The group’s admins can mute them.',
    submit: 'Send report',
    thanks: 'Report sent. Thank you',
  },

  suspended: {
    title: 'Your account is suspended',
    message:
      'Our team suspended it under the terms of use. You can still read the chats on this phone. If you think that this is a mistake, write to us with your ID, {{publicId}}.',
    billing: 'A subscription continues until you cancel it in the store',
    deleteAccount: 'Delete account',
  },
} as const;

export const supportErrors = {
  FEEDBACK_TOO_SHORT: 'Write at least {{limit, number}} characters.',
  WORDS_TOO_LONG: 'Keep it to {{limit, number}} characters.',
  REASON_NEEDED: 'Tell us in a few words what is wrong.',
  FEEDBACK_LIMIT: 'You can send feedback {{limit, number}} times a day.',
  REPORT_LIMIT: 'You can send {{limit, number}} reports a day.',
  ACCOUNT_SUSPENDED: 'This account is suspended. The terms of use say how to appeal.',
} as const;

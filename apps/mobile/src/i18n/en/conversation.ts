export const conversationErrors = {
  BAD_FRAME: 'This could not be sent. Update Waxwing and try again.',
  STALE_DEVICES: 'Their devices have just changed. Try again.',
  OUT_OF_ORDER: 'An earlier message has to be sent first.',
  EXPIRED: 'This was not delivered within 7 days.',
} as const;

export const deviceErrors = {
  BAD_LINK_CODE: [400, 'A link code has 16 letters and digits.'],
  WRONG_LINK_CODE: [404, 'No device is waiting with this code.'],
  TOO_MANY_DEVICES: [409, 'An account has at most 5 devices.'],
  APP_VERSIONS_DIFFER: [409, 'The two devices store their data in different formats.'],
  HANDOVER_UNDER_WAY: [409, 'This device is still handing over to another.'],
  HANDOVER_FULL: [409, 'The new device has yet to fetch the earlier pieces.'],
  HANDOVER_ENDED: [410, 'The handover is over.'],
  PIECE_NOT_READY: [404, 'The piece has not been sent yet.'],
  UNOPENED: [422, 'The recipient’s device could not open the message.'],
} as const;

export const relayErrors = {
  BAD_FRAME: [400, 'The frame is malformed.'],
  STALE_DEVICES: [409, 'The envelope is sealed to an outdated device list.'],
  OUT_OF_ORDER: [409, 'The envelope before this one has not been accepted.'],
  QUEUE_FULL: [409, 'Too much of this chat is already waiting for one of its devices.'],
  REPLACED: [409, 'This device has opened a newer socket.'],
  EXPIRED: [410, 'The envelope was discarded before it was delivered.'],
} as const;

export const mediaErrors = {
  FILE_TOO_LARGE: [413, 'The file is larger than an attachment may be.'],
  IMAGE_TOO_LARGE: [413, 'The image has too many pixels.'],
  NOT_AN_IMAGE: [400, 'The file is not an image of a known kind.'],
  IMAGE_DAMAGED: [400, 'The image cannot be decoded.'],
  VOICE_NOTE_TOO_LONG: [400, 'The voice note is too long.'],
  VOICE_NOTE_ANONYMOUS: [400, 'A voice note cannot be anonymous.'],
  QUOTA_EXCEEDED: [403, 'The account has too many attachments on the server.'],
  ATTACHMENT_GONE: [404, 'The attachment has expired or was deleted.'],
  ATTACHMENT_DAMAGED: [400, 'The attachment is not the one that its message describes.'],
  CAMERA_UNAVAILABLE: [400, 'The camera cannot be used.'],
  MICROPHONE_UNAVAILABLE: [400, 'The microphone cannot be used.'],
} as const;

import {
  MAX_ATTACHMENT_BYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_VOICE_NOTE_MS,
  MEGABYTE,
} from '@waxwing/shared/media/limits';
import { MINUTE_MS } from '@waxwing/shared/time';

export const media = {
  attach: 'Add a photo',
  choosePhoto: 'Choose a photo',
  takePhoto: 'Take a photo',
  removePhoto: 'Remove photo',
  sendPhotos_one: 'Send photo',
  sendPhotos_other: 'Send {{count}} photos',
  caption: 'Caption',
  stripped: 'Location and camera details have been removed.',
  photo: 'Photo',
  photoWithCaption: 'Photo · {{caption}}',
  sendAnonymously: 'Send anonymously',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  uploading: 'Uploading',
  downloading: 'Downloading',
  profilePhoto: 'Profile photo',
  changeProfilePhoto: 'Change profile photo',
  voiceNote: 'Voice note · {{duration}}',
  record: 'Record a voice note',
  recording: 'Recording',
  recordingStopped: 'Recording stopped',
  discardRecording: 'Discard recording',
  sendVoiceNote: 'Send voice note',
  leaveRecording: {
    title: 'Discard this recording?',
    message: 'It has not been sent.',
    action: 'Discard',
  },
  play: 'Play',
  pause: 'Pause',
  position: 'Position',
  positionValue: '{{position}} of {{duration}}',
} as const;

export const permissions = {
  openSettings: 'Open settings',
  camera: {
    title: 'Allow the camera',
    message: 'Waxwing may not use the camera. You can allow it in Settings.',
  },
  microphone: {
    title: 'Allow the microphone',
    message: 'Waxwing may not use the microphone. You can allow it in Settings.',
  },
} as const;

export const mediaErrors = {
  FILE_TOO_LARGE: `That file is larger than ${MAX_ATTACHMENT_BYTES / MEGABYTE} MB.`,
  IMAGE_TOO_LARGE: `That image is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  NOT_AN_IMAGE: 'That file is not an image. Choose a JPEG, PNG, WebP or GIF.',
  IMAGE_DAMAGED: 'That image is damaged and cannot be opened.',
  VOICE_NOTE_TOO_LONG: `A voice note can last ${MAX_VOICE_NOTE_MS / MINUTE_MS} minutes at most.`,
  VOICE_NOTE_ANONYMOUS: 'A voice note cannot be anonymous.',
  QUOTA_EXCEEDED: 'You have sent too many photos and voice notes this week. Try again later.',
  ATTACHMENT_GONE: 'No longer available. Ask for it again.',
  ATTACHMENT_DAMAGED: 'This file arrived damaged.',
  CAMERA_UNAVAILABLE: 'The camera is not available.',
  MICROPHONE_UNAVAILABLE: 'The microphone is not available. Another app may be using it.',
};

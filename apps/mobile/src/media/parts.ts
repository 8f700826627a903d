export type Permission = 'camera' | 'microphone';

export interface Permissions {
  /** Asks the person, if the system still allows asking, and says whether it is granted. */
  request: (permission: Permission) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export type ImageSource = 'library' | 'camera';

export interface ImageRequest {
  source: ImageSource;
  limit: number;
  /** A picker that can scale natively need return nothing larger. */
  longestSide: number;
}

export interface ImagePicker {
  /** The files as they are, metadata and all. None if the person cancelled. */
  pick: (request: ImageRequest) => Promise<Uint8Array[]>;
}

export const AUDIO_TICK_MS = 100;

export interface RecordingTick {
  elapsedMs: number;
  /** 0 is the loudest that the microphone can tell. */
  decibels: number;
}

export interface Recording {
  stop: () => Promise<Uint8Array>;
}

export interface PlaybackListener {
  onPosition: (positionMs: number) => void;
  onEnd: () => void;
}

export interface Playback {
  pause: () => Promise<unknown>;
  resume: () => Promise<unknown>;
  seek: (positionMs: number) => Promise<unknown>;
  /** Needed after the end too. */
  stop: () => Promise<unknown>;
}

/** Listeners hear every `AUDIO_TICK_MS`. No file outlives a `stop`. */
export interface Audio {
  record: (onTick: (tick: RecordingTick) => void) => Promise<Recording>;
  play: (sound: Uint8Array, listener: PlaybackListener) => Promise<Playback>;
}

export interface MediaParts {
  permissions: Permissions;
  imagePicker: ImagePicker;
  audio: Audio;
}

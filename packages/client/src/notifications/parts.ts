import type { Call } from '../calls/call';
import type { Story } from './news';

export interface Note {
  /** A note takes the place of any other with its id. */
  id: string;
  title: string;
  lines: string[];
  summary?: string;
  silent: boolean;
}

/** The system's list of notifications. */
export interface Notifications {
  show: (note: Note) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  /** Whatever is listed, even from before the app last started. */
  shownIds: () => Promise<string[]>;
  /** Also hears the tap that started the app. */
  onOpen: (listener: (id: string) => void) => void;
  areAllowed: () => Promise<boolean>;
  /** Says whether they are allowed now. After a refusal, the system may answer without asking. */
  askToAllow: () => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export interface DisplayedCall {
  id: string;
  stage: 'ringing' | 'ongoing';
  title: string;
  text: string;
  video: boolean;
  muted: boolean;
  /** The app's own call screen can be seen. */
  appIsActive: boolean;
}

export interface CallAction {
  callId: string;
  action: 'accept' | 'end' | 'mute' | 'unmute';
}

/** What the system shows of a call, outside the app and over the lock. */
export interface CallDisplay {
  show: (call: DisplayedCall) => Promise<void>;
  /** Also takes a call that was never shown, or that the system put up by itself for a push. */
  end: (callId: string) => Promise<void>;
  onAction: (listener: (action: CallAction) => void) => void;
  /** Present where the app's own call screen goes over the lock, if the owner allows it. */
  fullScreen?: {
    isAllowed: () => Promise<boolean>;
    openSettings: () => Promise<void>;
    close: () => void;
  };
}

export interface RingingParts {
  callDisplay: CallDisplay;
  permissions: { request: (permission: 'microphone' | 'camera') => Promise<boolean> };
}

/** In the owner's language. */
export interface Wording {
  story: (story: Story) => Pick<Note, 'title' | 'lines' | 'summary'>;
  /** There is no name when the owner shows none outside the app. */
  call: (call: Call, chatName: string | undefined) => Pick<DisplayedCall, 'title' | 'text'>;
}

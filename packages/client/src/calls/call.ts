import type { CallKind } from '@waxwing/shared/calls/session';
import type { ConversationRef } from '../messaging/channel';
import type { Capturing, Picture } from './media';
import type { Phase } from './phase';

export interface Participant {
  /** An account in a direct chat, and a seat in a group. */
  member: string;
  connected: boolean;
  microphone: boolean;
  picture?: Picture;
  /** I have blocked them, so neither of us sees or hears the other. */
  blocked?: boolean;
}

/** The one call that this device is in, is rung for, or has just seen end. */
export interface Call extends Capturing {
  /** It never changes. For a call that rang here, it is the server's. */
  id: string;
  chat: ConversationRef;
  kind: CallKind;
  /** The member who rang me. */
  from?: string;
  phase: Phase;
  speaker: boolean;
  picture?: Picture;
  /** While an admin's mute lasts, I can only watch and listen. */
  mutedUntil?: number;
  /** The network is too poor for my picture to reach everyone. */
  videoPaused?: boolean;
  others: Participant[];
  /** The member who is loudest now. */
  speaking?: string;
}

export const isLive = (call: Call | undefined) =>
  call !== undefined && call.phase.status !== 'ended';

export const newCall = (call: Pick<Call, 'id' | 'chat' | 'kind' | 'from' | 'phase'>): Call => ({
  ...call,
  microphone: true,
  camera: call.kind === 'video' ? 'front' : undefined,
  speaker: call.kind === 'video',
  others: [],
});

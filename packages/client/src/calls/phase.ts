import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import type { CallOutcome } from '@waxwing/shared/calls/session';
import { SECOND_MS } from '@waxwing/shared/time';

/** How long a call may carry nothing. It allows three tries, and is about as long as people wait. */
export const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

/** Besides the call's own outcomes: I ended it, another of my devices took it, or I lost my place. */
export type EndReason = CallOutcome | 'left' | 'elsewhere' | 'removed';

/** `since` is when media first flowed, and `until` is when a wait is given up. */
export type Phase =
  | { status: 'incoming'; until: number }
  | { status: 'outgoing' }
  | { status: 'ringing'; until: number }
  | { status: 'connecting'; until: number }
  | { status: 'connected'; since: number }
  | { status: 'reconnecting'; since: number; until: number }
  | { status: 'ended'; reason: EndReason };

/** What a device that is in a call knows of it. */
export interface Situation {
  now: number;
  hasCompany: boolean;
  /** Whether media flows with anyone. */
  hasMedia: boolean;
  relay: 'reached' | 'silent' | 'unreachable';
}

export const ended = (reason: EndReason): Phase => ({ status: 'ended', reason });

export const connecting = (now: number): Phase => ({
  status: 'connecting',
  until: now + CONNECT_TIMEOUT_MS,
});

export function advance(phase: Phase, { now, hasCompany, hasMedia, relay }: Situation): Phase {
  const failed = ended(relay === 'reached' ? 'lost' : 'noRelay');
  switch (phase.status) {
    case 'outgoing':
      return hasCompany ? connecting(now) : { status: 'ringing', until: now + RING_TIMEOUT_MS };
    case 'ringing':
      if (hasCompany) return connecting(now);
      return now < phase.until ? phase : ended('missed');
    case 'connecting':
      if (hasMedia) return { status: 'connected', since: now };
      return now < phase.until && relay !== 'unreachable' ? phase : failed;
    case 'connected':
      if (hasMedia) return phase;
      return { status: 'reconnecting', since: phase.since, until: now + CONNECT_TIMEOUT_MS };
    case 'reconnecting':
      if (hasMedia) return { status: 'connected', since: phase.since };
      return now < phase.until ? phase : failed;
    case 'incoming':
    case 'ended':
      return phase;
  }
}

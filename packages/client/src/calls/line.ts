import type { CallKind, CallOutcome } from '@waxwing/shared/calls/session';

/** What a call leaves in its chat. */
export interface CallLine {
  kind: 'call';
  callKind: CallKind;
  outgoing: boolean;
  outcome: CallOutcome;
  durationMs: number;
  /** I was called, and neither answered nor declined on any device. */
  missed: boolean;
}

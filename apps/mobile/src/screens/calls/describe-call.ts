import type { Call } from '@waxwing/client/calls/call';
import type { CallLine } from '@waxwing/client/calls/line';
import type { TFunction } from 'i18next';
import { asStopwatch } from '../../i18n/stopwatch';

export const KIND_ICONS = { voice: 'phone', video: 'video' } as const;

export function describeCall(t: TFunction, line: CallLine): string {
  const { callKind, outgoing, outcome, durationMs, missed } = line;
  if (missed) return t(`calls.line.missed.${callKind}`);
  const call = outgoing ? t(`calls.line.outgoing.${callKind}`) : t(`calls.kind.${callKind}`);
  const detail =
    outcome === 'completed' || outcome === 'lost'
      ? asStopwatch(durationMs)
      : t(`calls.line.outcomes.${outcome}`);
  return t('calls.line.withDetail', { call, detail });
}

/** Nothing for a call that goes on, that someone simply ended, or that I never picked up. */
export function explainEnd(t: TFunction, { phase, from }: Call): string | undefined {
  if (phase.status !== 'ended') return undefined;
  const { reason } = phase;
  if (reason === 'completed' || reason === 'left' || reason === 'elsewhere') return undefined;
  return reason === 'missed' && from ? undefined : t(`calls.reasons.${reason}`);
}

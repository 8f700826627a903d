import type { CallLine } from '@waxwing/client/calls/line';
import type { TFunction } from 'i18next';
import { formatDuration } from '../../media/waveform';

export function describeCall(t: TFunction, line: CallLine): string {
  const { callKind, outgoing, outcome, durationMs, missed } = line;
  if (missed) return t(`calls.line.missed.${callKind}`);
  const call = outgoing ? t(`calls.line.outgoing.${callKind}`) : t(`calls.kind.${callKind}`);
  const detail =
    outcome === 'completed' || outcome === 'lost'
      ? formatDuration(durationMs)
      : t(`calls.line.outcomes.${outcome}`);
  return t('calls.line.withDetail', { call, detail });
}

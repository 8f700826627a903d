import type { CallKind } from '@waxwing/shared/calls/session';
import { useAction } from '../../hooks/use-action';
import { usePermission } from '../../hooks/use-permission';

const NEEDS = { voice: ['microphone'], video: ['microphone', 'camera'] } as const;

/** An action that enters a call, but only once the phone allows all that its kind needs. */
export function usePermitted(enter: (kind: CallKind) => Promise<void>) {
  const obtain = usePermission();
  return useAction(async (kind: CallKind) => {
    if (await obtain(...NEEDS[kind])) await enter(kind);
  });
}

import type { CallView } from '@waxwing/shared/calls/session';
import type { HasBlocked } from './blocks';
import type { CallSession, Party } from './queries';

/** The call as one account sees it. */
export const viewOf = (
  { id, revision, outcome }: CallSession,
  parties: Party[],
  hasBlocked: HasBlocked,
  readerId: string,
): CallView => ({
  id,
  revision,
  legs: parties.flatMap(({ leg, member, userId }) =>
    leg ? { ...leg, member, blocked: hasBlocked(readerId, userId) || undefined } : [],
  ),
  outcome: outcome ?? undefined,
});

import { listMemberships, withdrawRequest } from '@waxwing/shared/groups/endpoints';
import type { Change } from '@waxwing/shared/groups/entries';
import { amend, enact } from './amend';
import type { GroupContext } from './context';
import type { Holding } from './holding';
import { groupRecords } from './shelves';

export const leave = (context: GroupContext, groupId: string) =>
  enact(context, groupId, { type: 'leave' });

/** To an admin if there is one, else to any member who can take it. With nobody, the group ends. */
async function succession({ seat, seats }: Holding): Promise<Change> {
  const able = (await seats.all()).filter(
    ({ id, invitedBy, claim }) => id !== seat.id && !invitedBy && !claim,
  );
  const heir = able.find(({ role }) => role === 'admin') ?? able[0];
  if (!heir) return { type: 'dissolve' };
  return { type: 'appoint', role: 'owner', seatId: heir.id, signingKey: heir.signingKey };
}

/** Before an account is deleted, because only its own keys can take its seats out of the logs. */
export async function leaveAll(context: GroupContext) {
  const { api, store } = context;
  for (const { groupId, state } of (await api.call(listMemberships, {})).memberships) {
    if (state === 'requested') {
      await api.call(withdrawRequest, { groupId });
      continue;
    }
    await amend(context, groupId, async (holding) =>
      holding.seat.role === 'owner' ? { change: await succession(holding) } : undefined,
    );
    if ((await store.get(groupRecords, groupId))?.seat) await leave(context, groupId);
  }
}

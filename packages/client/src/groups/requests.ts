import { Refusal } from '@waxwing/shared/errors';
import { declineRequests, listRequests } from '@waxwing/shared/groups/endpoints';
import { requestsChanged } from '@waxwing/shared/groups/events';
import mitt from 'mitt';
import { admit } from './admitting';
import { fromMySeat } from './amend';
import type { GroupContext } from './context';

/** With no seats named, approves all that are waiting now. `FULL` means that some did not fit. */
async function approve(context: GroupContext, groupId: string, seatIds?: string[]) {
  let unseen = Infinity;
  async function listChosen() {
    const { requests, total } = await context.api.call(listRequests, { groupId });
    unseen = Math.min(unseen, total);
    const chosen = requests.filter(({ seatId }) => seatIds?.includes(seatId) ?? true);
    return chosen.slice(0, unseen).map(({ newcomer }) => newcomer);
  }
  for (;;) {
    const { seated, leftOut } = await admit(context, fromMySeat(context, groupId), listChosen);
    if (leftOut > 0) throw new Refusal('FULL');
    unseen -= seated;
    if (seatIds || seated === 0 || unseen === 0) return;
  }
}

/** An admin's side of "Approve joins". */
export function createRequests(context: GroupContext) {
  const { api, socket } = context;
  const events = mitt<{ changed: string }>();
  socket.onNotice(requestsChanged, ({ groupId }) => events.emit('changed', groupId));
  return {
    list: (groupId: string) => api.call(listRequests, { groupId }),
    approve: (groupId: string, seatIds: string[]) => approve(context, groupId, seatIds),
    approveAll: (groupId: string) => approve(context, groupId),
    decline: (groupId: string, seatIds: string[]) =>
      api.call(declineRequests, { groupId, seatIds }),
    /** Calls back when a group's list has changed on the server. Returns the way to stop. */
    watch(listener: (groupId: string) => void) {
      events.on('changed', listener);
      return () => events.off('changed', listener);
    },
  };
}

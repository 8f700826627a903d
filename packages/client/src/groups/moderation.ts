import { sealDescription } from '@waxwing/crypto/groups/description';
import { fromBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import type { GroupSettings } from '@waxwing/shared/groups/entries';
import { MAX_SEATS_PER_ENTRY } from '@waxwing/shared/groups/limits';
import { checkDescription, checkGroupName } from '@waxwing/shared/groups/typed';
import { chunk, uniq } from 'es-toolkit';
import { admitWaiting } from './admitting';
import { amend, enact } from './amend';
import type { GroupContext } from './context';
import { readHolding, requireSeat } from './holding';
import { rekeyIfDue } from './key-change';
import type { OnProgress } from './sealing';

async function remove(
  context: GroupContext,
  groupId: string,
  allSeatIds: string[],
  onProgress?: OnProgress,
) {
  for (const some of chunk(uniq(allSeatIds), MAX_SEATS_PER_ENTRY)) {
    await amend(context, groupId, async ({ seats }) => {
      const seatIds = (await seats.find(some)).map(({ id }) => id);
      return seatIds.length > 0 ? { change: { type: 'remove', seatIds } } : undefined;
    });
  }
  await rekeyIfDue(context, groupId, onProgress);
}

async function describe(context: GroupContext, groupId: string, typed: string) {
  const text = checkDescription(typed);
  await rekeyIfDue(context, groupId);
  await amend(context, groupId, async ({ roster, groupKey }) => {
    if (!groupKey || roster.rekeyDue) throw new Refusal('REKEY_DUE');
    const wrapper = { groupId, groupKey: fromBase64(groupKey.secret) };
    return { change: await sealDescription(context.parts.primitives, wrapper, text) };
  });
}

/** What admins and the owner do. Each resolves once the change shows on this device. */
export function createModeration(context: GroupContext) {
  const appoint = (groupId: string, seatId: string, role: 'admin' | 'owner') =>
    amend(context, groupId, async (holding) => {
      const { signingKey } = await requireSeat(holding, seatId);
      return { change: { type: 'appoint', seatId, signingKey, role } };
    });

  const mute = (groupId: string, seatId: string, durationMs: number) =>
    enact(context, groupId, { type: 'mute', seatId, durationMs });

  return {
    async changeSettings(groupId: string, { name, ...switches }: Partial<GroupSettings>) {
      const settings = name === undefined ? switches : { ...switches, name: checkGroupName(name) };
      await enact(context, groupId, { type: 'settings', settings });
      if (switches.approveJoins === false) context.inBackground(admitWaiting(context, groupId));
    },
    describe: (groupId: string, typed: string) => describe(context, groupId, typed),

    appointAdmin: (groupId: string, seatId: string) => appoint(groupId, seatId, 'admin'),
    demoteAdmin: (groupId: string, seatId: string) =>
      enact(context, groupId, { type: 'demote', seatId }),
    /** I stay on as an admin. */
    transferOwnership: (groupId: string, seatId: string) => appoint(groupId, seatId, 'owner'),

    mute,
    unmute: (groupId: string, seatId: string) => mute(groupId, seatId, 0),
    /** They are out at once. The progress is that of sealing a new key to everyone else. */
    remove: (groupId: string, seatIds: string[], onProgress?: OnProgress) =>
      remove(context, groupId, seatIds, onProgress),
    deletePost: (groupId: string, postId: string) =>
      enact(context, groupId, { type: 'deletePost', postId }),

    /** For a member who started over. It vouches for the key that is listed now, and no later one. */
    async confirmKey(groupId: string, seatId: string) {
      const { signingKey } = await requireSeat(await readHolding(context.store, groupId), seatId);
      await enact(context, groupId, { type: 'confirm', seatId, signingKey });
      await rekeyIfDue(context, groupId);
    },
    vetoKey: (groupId: string, seatId: string) => enact(context, groupId, { type: 'veto', seatId }),

    wipe: (groupId: string) => enact(context, groupId, { type: 'wipe' }),
    dissolve: (groupId: string) => enact(context, groupId, { type: 'dissolve' }),
  };
}

import { generateSeatKeys, type SeatKeys } from '@waxwing/crypto/groups/seat';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { uuid } from '@waxwing/shared/fields';
import { mapValues, union } from 'es-toolkit';
import { z } from 'zod';
import type { GroupContext } from './context';
import { addKeys, heldKeys, holdSeatKeys, keyPair, readKeys, type HeldKeys } from './keyring';

// Seat keys travel as lasting letters in direct chats. Each letter is acked before its keys are
// published, so it reaches a device before anything in the group's stream that needs them.

/** More than honest invitations reach, so that a contact cannot grow one record without end. */
const MAX_SIGNING_KEYS = 64;

const invitation = z.object({
  type: z.literal('groupInvitation'),
  groupId: uuid,
  signing: keyPair,
  sealing: keyPair,
});

const passedKeys = z.object({ type: z.literal('seatKeys'), groupId: uuid, keys: heldKeys });

type Letter = z.infer<typeof invitation | typeof passedKeys>;

const send = (context: GroupContext, userId: string, content: Letter) =>
  context.waiting.whileOnline(() =>
    context.outbox.deliver({
      conversation: { kind: 'direct', id: userId },
      content,
      lasting: true,
    }),
  );

export const sendInvitation = (
  context: GroupContext,
  userId: string,
  groupId: string,
  { signing, sealing }: SeatKeys,
) =>
  send(context, userId, {
    type: 'groupInvitation',
    groupId,
    signing: storeKeys(signing),
    sealing: storeKeys(sealing),
  });

/** Oldest first. */
export async function ownDeviceIds({ devices, identity }: GroupContext) {
  return (await devices.known(identity.userId)).devices.map(({ id }) => id);
}

/** Saves keys on this device and on all my others. */
export async function keepKeys(context: GroupContext, groupId: string, added: HeldKeys) {
  const deviceIds = await ownDeviceIds(context);
  const keys = mapValues(added, (held) =>
    held.map((key) => ({ ...key, holders: union(key.holders, deviceIds) })),
  );
  if (deviceIds.length > 1) {
    await send(context, context.identity.userId, { type: 'seatKeys', groupId, keys });
  }
  await context.store.write((tx) => addKeys(tx, groupId, keys));
}

export async function makeSeatKeys(context: GroupContext, groupId: string): Promise<SeatKeys> {
  const seatKeys = await generateSeatKeys(context.parts.primitives);
  await keepKeys(context, groupId, holdSeatKeys(seatKeys, context.now()));
  return seatKeys;
}

export function receiveKeyLetters({ handlers, outbox, now }: GroupContext, onPassed: () => void) {
  handlers.onContent(invitation, async (tx, { groupId, signing, sealing }, origin) => {
    if (origin.conversation.kind !== 'direct' || origin.author.mine) return;
    if ((await readKeys(tx, groupId)).signing.length >= MAX_SIGNING_KEYS) return;
    const seatKeys = { signing: loadKeys(signing), sealing: loadKeys(sealing) };
    await addKeys(tx, groupId, holdSeatKeys(seatKeys, now()));
  });

  handlers.onContent(passedKeys, async (tx, { groupId, keys }, origin) => {
    if (origin.conversation.kind !== 'direct' || !origin.author.mine) return;
    await addKeys(tx, groupId, keys);
    tx.afterCommit(() => outbox.wake(groupId));
    tx.afterCommit(onPassed);
  });
}

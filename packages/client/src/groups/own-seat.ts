import { claimMaturesAt, linksMadeBy } from '@waxwing/crypto/groups/rules/seat-keys';
import { signSealingKey } from '@waxwing/crypto/groups/seat';
import { toBase64 } from '@waxwing/shared/bytes';
import { publishSealingKey } from '@waxwing/shared/groups/endpoints';
import { difference, once } from 'es-toolkit';
import { amend } from './amend';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';
import { rekeyIfDue } from './key-change';
import { keepKeys, makeSeatKeys, ownDeviceIds } from './key-letters';
import { findKeys, hold, NO_KEYS } from './keyring';

type Replacement = 'accept' | 'replaceKey' | 'startOver' | 'reclaim';

const holdersOf = ({ keys, seat }: Holding) =>
  keys.signing.find(({ publicKey }) => publicKey === seat.signingKey)?.holders ?? [];

/** Gives my seat new keys, for whichever reason `choose` finds. */
async function replaceSeatKeys(
  context: GroupContext,
  groupId: string,
  choose: (holding: Holding) => Replacement | undefined,
) {
  const freshKeys = once(() => makeSeatKeys(context, groupId));
  const tried = new Set<Replacement>();
  await amend(context, groupId, async (holding) => {
    const type = choose(holding);
    if (!type) return undefined;
    tried.add(type);
    const seatKeys = await freshKeys();
    const oldKeys = findKeys(holding.keys.signing, holding.seat.claim?.oldKey);
    const signingKey = toBase64(seatKeys.signing.publicKey);
    const revoke = linksMadeBy(holding.roster, holding.seat.id);
    return {
      change: type === 'accept' ? { type, signingKey } : { type, signingKey, revoke },
      sealingKey: await signSealingKey(context.parts.primitives, groupId, seatKeys),
      signWith: type === 'startOver' ? seatKeys.signing : (holding.signing ?? oldKeys),
    };
  });
  tried.delete('accept');
  if (tried.size > 0) await rekeyIfDue(context, groupId);
}

/** Replaces keys that someone else knows: my seat's maker, a revoked device, or a usurper. */
export async function secureSeat(context: GroupContext, groupId: string) {
  const deviceIds = await ownDeviceIds(context);
  await replaceSeatKeys(context, groupId, (holding) => {
    const { seat, signing, keys } = holding;
    if (!signing) return findKeys(keys.signing, seat.claim?.oldKey) && 'reclaim';
    if (seat.invitedBy) return 'accept';
    return difference(holdersOf(holding), deviceIds).length > 0 ? 'replaceKey' : undefined;
  });
}

/** Only my oldest device does it: any other can expect the keys from that one. */
export async function startOverIfKeyless(context: GroupContext, groupId: string) {
  const [oldest] = await ownDeviceIds(context);
  if (oldest !== context.identity.deviceId) return;
  await replaceSeatKeys(context, groupId, ({ signing }) => (signing ? undefined : 'startOver'));
}

export async function confirmOwnClaim(context: GroupContext, { roster, seat }: Holding) {
  const { id: seatId, signingKey } = seat;
  if (context.now() < (claimMaturesAt(seat) ?? Infinity)) return;
  const change = { type: 'confirm', seatId, signingKey } as const;
  await amend(context, roster.groupId, (holding) => holding.seat.claim && { change });
  await rekeyIfDue(context, roster.groupId);
}

export async function shareWithNewDevices(context: GroupContext, holding: Holding) {
  const lacking = difference(await ownDeviceIds(context), holdersOf(holding));
  if (holding.signing && lacking.length > 0) {
    await keepKeys(context, holding.roster.groupId, holding.keys);
  }
}

export async function replaceSealingKey(context: GroupContext, groupId: string) {
  const { primitives } = context.parts;
  const { signing } = await readHolding(context.store, groupId);
  if (!signing) return;
  const sealing = await primitives.generateAgreementKeys();
  await keepKeys(context, groupId, { ...NO_KEYS, sealing: hold(sealing, context.now()) });
  const sealingKey = await signSealingKey(primitives, groupId, { signing, sealing });
  await context.api.call(publishSealingKey, { groupId, sealingKey });
}

import { checkpointDue, snapshotDigest } from '@waxwing/crypto/groups/rules/snapshot';
import { takeRekeyTurn } from '@waxwing/shared/groups/endpoints';
import { getsGroupKey, isAdmin } from '@waxwing/shared/groups/roster';
import { admitWaiting } from './admitting';
import { amend } from './amend';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';
import { rekeyWhile, welcoming } from './key-change';
import { confirmOwnClaim, secureSeat } from './own-seat';
import { logReaches } from './waiting';

async function rekeyInTurn(context: GroupContext, { roster: { groupId, key } }: Holding) {
  const { granted } = await context.api.call(takeRekeyTurn, { groupId, keyId: key.id });
  const isNeeded = ({ roster, groupKey }: Holding) =>
    !groupKey || roster.rekeyDue || roster.key.id === key.id;
  if (granted) await rekeyWhile(context, groupId, isNeeded);
}

/** Lets newcomers read the description again, and spares them most of the log. */
async function serveNewcomers(context: GroupContext, groupId: string) {
  const welcome = welcoming(context);
  await amend(context, groupId, (holding) =>
    holding.groupKey && holding.description?.wrapped === false ? welcome(holding, []) : undefined,
  );
  await amend(context, groupId, async (holding) => {
    if (!checkpointDue(holding.roster)) return undefined;
    const digest = await snapshotDigest(context.parts.primitives, holding);
    return { change: { type: 'checkpoint', digest } };
  });
}

/** Does whatever the group's present state asks of my seat. Usually that is nothing. */
export async function tend(context: GroupContext, groupId: string, rekeyWanted: boolean) {
  await secureSeat(context, groupId);
  const holding = await readHolding(context.store, groupId);
  const { seat, signing, groupKey } = holding;
  if (!signing) return;
  await confirmOwnClaim(context, holding);
  if (getsGroupKey(seat) && (rekeyWanted || !groupKey)) await rekeyInTurn(context, holding);
  if (isAdmin(seat)) await serveNewcomers(context, groupId);
}

/** What the server asks of one member. Whoever is asked first reads the log that far. */
export async function doChore(
  context: GroupContext,
  { groupId, index, chore }: { groupId: string; index: number; chore: 'admit' | 'rekey' },
) {
  await logReaches(context, groupId, index);
  if (chore === 'admit') {
    await context.keyLock(groupId).runExclusive(() => admitWaiting(context, groupId));
    return;
  }
  await rekeyWhile(context, groupId, ({ roster }) => roster.rekeyDue || roster.key.index <= index);
}

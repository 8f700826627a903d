import { checkpointDue, snapshotDigest } from '@waxwing/crypto/groups/rules/snapshot';
import { takeRekeyTurn } from '@waxwing/shared/groups/endpoints';
import type { choreOffered } from '@waxwing/shared/groups/events';
import { isAdmin, type Roster } from '@waxwing/shared/groups/roster';
import type { z } from 'zod';
import { admitWaiting } from './admitting';
import { amend } from './amend';
import type { GroupContext } from './context';
import { readHolding, type Holding } from './holding';
import { mayRekey, rekeyWhile, welcoming } from './key-change';
import { confirmOwnClaim, secureSeat } from './own-seat';

async function rekeyInTurn(
  context: GroupContext,
  groupId: string,
  isNeeded: (holding: Holding) => boolean,
) {
  const holding = await readHolding(context.store, groupId);
  if (!mayRekey(holding) || !isNeeded(holding)) return;
  const keyId = holding.roster.key.id;
  const { granted } = await context.api.call(takeRekeyTurn, { groupId, keyId });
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
export async function tend(context: GroupContext, groupId: string, rekeyWanted = false) {
  await secureSeat(context, groupId);
  const holding = await readHolding(context.store, groupId);
  if (!holding.signing) return;
  await confirmOwnClaim(context, holding);
  const isUnchanged = (roster: Roster) =>
    roster.rekeyDue || roster.key.id === holding.roster.key.id;
  await rekeyInTurn(
    context,
    groupId,
    ({ roster, groupKey }) => !groupKey || (rekeyWanted && isUnchanged(roster)),
  );
  if (isAdmin(holding.seat)) await serveNewcomers(context, groupId);
}

export async function doChore(
  context: GroupContext,
  { groupId, index, chore }: z.infer<typeof choreOffered.data>,
) {
  await context.waiting.forLog(groupId, index);
  switch (chore) {
    case 'admit':
      return context.keyLock(groupId).runExclusive(() => admitWaiting(context, groupId));
    case 'rekey':
      return rekeyWhile(
        context,
        groupId,
        ({ roster }) => roster.rekeyDue || roster.key.index <= index,
      );
    case 'rekeyInTurn':
      return rekeyInTurn(context, groupId, ({ roster }) => roster.rekeyDue);
  }
}

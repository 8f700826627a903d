import { groupIdOf } from '@waxwing/crypto/groups/entry';
import { beginLog } from '@waxwing/crypto/groups/roster-log';
import { Refusal } from '@waxwing/shared/errors';
import type { Submission } from '@waxwing/shared/groups/endpoints';
import { KEY_PERIOD_MS } from '@waxwing/shared/groups/limits';
import { checkGroupName } from '@waxwing/shared/groups/typed';
import type { Caller, Context } from '../context';
import { groupMembers, groups } from '../db/schema/groups';
import { primitives } from '../primitives';
import { accountsAtGroupLimit } from './eligibility';
import { publishEntry } from './log-writer';
import { sealingColumns } from './sealing-keys';

export async function foundGroup(context: Context, { userId }: Caller, submission: Submission) {
  const { entry, seals, sealingKey } = submission;
  const { change } = entry;
  if (change.type !== 'found') throw new Refusal('BAD_ENTRY');
  checkGroupName(change.name);
  const at = context.clock();
  const logged = { index: 0, at, entry };
  const groupId = await groupIdOf(primitives, change);
  const outcome = await beginLog(primitives, groupId, logged);
  const sealing = await sealingColumns(context, groupId, change.signingKey, sealingKey);
  const founder = { groupId, userId, state: 'active', joinedAt: at, ...sealing } as const;

  await context.transact(async (tx) => {
    const { roster, joined } = outcome;
    const keyPeriodEndsAt = at + KEY_PERIOD_MS;
    const made = await tx
      .insert(groups)
      .values({ id: groupId, roster, ownerId: userId, keyPeriodEndsAt, createdAt: at })
      .onConflictDoNothing()
      .returning({ id: groups.id });
    if (made.length === 0) return;
    if ((await accountsAtGroupLimit(tx, [userId])).has(userId)) {
      throw new Refusal('TOO_MANY_GROUPS');
    }
    await tx
      .insert(groupMembers)
      .values(joined.map((seat) => ({ ...founder, seatId: seat.id, seat })));
    await context.relay.openGroup(tx, groupId);
    const accounts = { arrived: [userId], departed: [] };
    await publishEntry(context, tx, { logged, outcome, seals }, accounts);
  });
}

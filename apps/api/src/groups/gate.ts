import { Refusal } from '@waxwing/shared/errors';
import type { PostHeader } from '@waxwing/shared/groups/post-header';
import { refusePost, refusePostKey, slowModeFor } from '@waxwing/shared/groups/posting';
import type { Roster } from '@waxwing/shared/groups/roster';
import { and, eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Context } from '../context';
import { given, isAnyOf } from '../db/many';
import { groupAliases, groupMembers, groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import type { Admission, Gate, Submission } from '../relay/gate';
import { aliasFor, dayOf } from './aliases';

const senderKey = (groupId: string, userId: string) => `${groupId}:${userId}`;
const keyOf = ({ envelope, caller }: Submission) => senderKey(envelope.to, caller.userId);

const PAIR = { groupId: 'uuid', userId: 'uuid' };

const isGiven = (table: typeof groupMembers | typeof groupAliases) =>
  and(eq(table.groupId, sql`given."groupId"`), eq(table.userId, sql`given."userId"`));

/** One query for the batch, which reads one row for each sender whatever the size of the group. */
async function readSenders(tx: Transaction, submissions: readonly Submission[], day: number) {
  const pairs = uniqBy(submissions, keyOf).map(({ envelope, caller }) => ({
    groupId: envelope.to,
    userId: caller.userId,
  }));
  const { groupId, userId, seat, lastPostAt, aliasMutedUntil } = groupMembers;
  const sender = tx
    .select({ groupId, userId, seat, lastPostAt, aliasMutedUntil })
    .from(groupMembers)
    .where(and(isGiven(groupMembers), eq(groupMembers.state, 'active')))
    .limit(1)
    .as('sender');
  const rows = await tx
    .select({
      groupId: sender.groupId,
      userId: sender.userId,
      seat: sender.seat,
      aliasMutedUntil: sender.aliasMutedUntil,
      lastNamedAt: sender.lastPostAt,
      lastAnonymousAt: groupAliases.lastPostAt,
      alias: groupAliases.alias,
      nickname: sql<string>`(SELECT nickname FROM users WHERE id = given."userId")`,
      keyUsed: groups.keyUsed,
      roster: sql<Omit<Roster, 'links'>>`${groups.roster} - 'links' - 'description'`,
    })
    .from(given(pairs, PAIR))
    .crossJoinLateral(sender)
    .innerJoin(groups, eq(groups.id, sender.groupId))
    .leftJoin(groupAliases, and(isGiven(groupAliases), eq(groupAliases.day, day)));
  return new Map(rows.map((row) => [senderKey(row.groupId, row.userId), row]));
}

type Sender = NonNullable<ReturnType<Awaited<ReturnType<typeof readSenders>>['get']>>;

/** Named and anonymous posts are muted and paced apart, or one would give the other away. */
function refuseUnseen(sender: Sender, anonymous: boolean, now: number): Refusal | undefined {
  const mutedUntil = sender.aliasMutedUntil ?? 0;
  if (anonymous && now < mutedUntil) return new Refusal('ALIAS_MUTED', { until: mutedUntil });
  const waitMs = slowModeFor(sender.roster.settings, sender.seat, anonymous);
  const until = ((anonymous ? sender.lastAnonymousAt : sender.lastNamedAt) ?? 0) + waitMs;
  return waitMs > 0 && now < until ? new Refusal('SLOW_MODE', { until }) : undefined;
}

function headerOf({ envelope }: Submission): PostHeader {
  const { post, kind, copies, partial, lasting } = envelope;
  if (post && kind === 'msg' && !copies && !partial && !lasting) return post;
  throw new Refusal('BAD_FRAME', { message: 'A post is a single envelope of kind msg.' });
}

function admission({ envelope }: Submission, header: PostHeader, sender: Sender): Admission {
  const { id, kind, to, ciphertext, nonce } = envelope;
  const { keyId, anonymous } = header;
  const author = anonymous
    ? { alias: sender.alias ?? undefined, post: { keyId, anonymous } }
    : { from: sender.seat.id, post: { keyId, nickname: sender.nickname } };
  const frame = { type: 'envelope', id, kind, to, ciphertext, nonce, ...author } as const;
  return { deliveries: [{ stream: to, frame }], alias: author.alias };
}

async function pace(
  tx: Transaction,
  table: typeof groupMembers | typeof groupAliases,
  senders: Sender[],
  lastPostAt: number,
) {
  if (senders.length === 0) return;
  const pairs = senders.map(({ groupId, userId }) => ({ groupId, userId }));
  await tx.update(table).set({ lastPostAt }).from(given(pairs, PAIR)).where(isGiven(table));
}

export const groupGate =
  ({ clock }: Context): Gate =>
  async (tx, submissions) => {
    const now = clock();
    const day = dayOf(now);
    const senders = await readSenders(tx, submissions, day);
    for (const submission of submissions) {
      const sender = submission.envelope.post?.anonymous && senders.get(keyOf(submission));
      if (sender) sender.alias ??= await aliasFor(tx, { ...sender, day });
    }
    const paced = { named: new Array<Sender>(), anonymous: new Array<Sender>() };
    const firstUses = new Set<string>();

    return {
      admit(submission) {
        const header = headerOf(submission);
        const sender = senders.get(keyOf(submission));
        if (!sender) throw new Refusal('NOT_A_MEMBER');
        const { roster, seat } = sender;
        const anonymous = header.anonymous ?? false;
        const refusal =
          refusePost(roster, seat, { anonymous, at: now }) ??
          refuseUnseen(sender, anonymous, now) ??
          refusePostKey(roster, header);
        if (refusal) throw refusal;

        if (slowModeFor(roster.settings, seat, anonymous) > 0) {
          sender[anonymous ? 'lastAnonymousAt' : 'lastNamedAt'] = now;
          paced[anonymous ? 'anonymous' : 'named'].push(sender);
        }
        if (!sender.keyUsed) firstUses.add(sender.groupId);
        return admission(submission, header, sender);
      },
      async finish() {
        await pace(tx, groupMembers, paced.named, now);
        await pace(tx, groupAliases, paced.anonymous, now);
        if (firstUses.size === 0) return;
        await tx
          .update(groups)
          .set({ keyUsed: true })
          .where(isAnyOf(groups.id, [...firstUses]));
      },
    };
  };

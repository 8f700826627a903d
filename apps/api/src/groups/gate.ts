import { Refusal } from '@waxwing/shared/errors';
import { MAX_UNSEND_CHARACTERS } from '@waxwing/shared/groups/limits';
import type { PostHeader } from '@waxwing/shared/groups/post-header';
import { isUnsend, refusePost, refusePostKey, slowModeFor } from '@waxwing/shared/groups/posting';
import { inForce } from '@waxwing/shared/groups/roster';
import { keyBy, uniqBy } from 'es-toolkit';
import type { Context } from '../context';
import { isAnyOf } from '../db/many';
import { groupAliases, groupMembers, groups } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import type { Admission, Gate, Judge, Submission } from '../relay/gate';
import { aliasFor, dayOf } from './aliases';
import { profileOf } from './seat-profile';
import { notePosts, readSenders, type Sender, type SenderId } from './senders';

type SenderOf = (submission: Submission) => Sender | undefined;

const idOf = ({ envelope, caller }: Submission) => ({
  groupId: envelope.to,
  userId: caller.userId,
});

const keyOf = ({ groupId, userId }: SenderId) => groupId + userId;

function headerOf({ envelope }: Submission): PostHeader {
  const { post, kind, copies, partial, lasting, ciphertext } = envelope;
  if (!post || kind !== 'msg' || copies || partial || lasting) {
    throw new Refusal('BAD_FRAME', { message: 'A post is a single envelope of kind msg.' });
  }
  if (isUnsend(post) && ciphertext.length > MAX_UNSEND_CHARACTERS) {
    throw new Refusal('BAD_FRAME', { message: 'This is too long for an unsend.' });
  }
  return post;
}

const waitAfter = ({ roster, seat }: Sender, { anonymous, amendment }: PostHeader) =>
  amendment ? 0 : slowModeFor(roster.settings, seat, anonymous ?? false);

/** Named and anonymous posts are muted and paced apart, or one would give the other away. */
function refuseOffTheLog(sender: Sender, header: PostHeader, now: number): Refusal | undefined {
  if (isUnsend(header)) return undefined;
  const { anonymous } = header;
  const mutedUntil = inForce(sender.aliasMutedUntil, now);
  if (anonymous && mutedUntil) return new Refusal('ALIAS_MUTED', { until: mutedUntil });
  const waitMs = waitAfter(sender, header);
  const until = ((anonymous ? sender.lastAnonymousAt : sender.lastNamedAt) ?? 0) + waitMs;
  return waitMs > 0 && now < until ? new Refusal('SLOW_MODE', { until }) : undefined;
}

function admission(
  context: Context,
  { envelope }: Submission,
  header: PostHeader,
  sender: Sender,
): Admission {
  const { id, kind, to, ciphertext, nonce } = envelope;
  const { anonymous, amendment } = header;
  const from = anonymous ? undefined : sender.seat.id;
  const alias = anonymous && !amendment ? (sender.alias ?? undefined) : undefined;
  const post = { ...header, profile: anonymous ? undefined : profileOf(context, sender) };
  const frame = { type: 'envelope', id, kind, to, from, alias, post, ciphertext, nonce } as const;
  const urgency = amendment ? 'silent' : 'alert';
  // No reader gets `senderId`. It keeps a push from waking the author's own devices.
  return { deliveries: [{ stream: to, frame, senderId: sender.seat.id, urgency }], alias };
}

function judge(context: Context, tx: Transaction, senderOf: SenderOf, now: number): Judge {
  const pacedByName: Sender[] = [];
  const pacedByAlias: Sender[] = [];
  const firstUses = new Set<string>();
  return {
    admit(submission) {
      const header = headerOf(submission);
      const sender = senderOf(submission);
      if (!sender) throw new Refusal('NOT_A_MEMBER');
      const refusal =
        refusePost(sender.roster, sender.seat, header, now) ??
        refuseOffTheLog(sender, header, now) ??
        refusePostKey(sender.roster, header);
      if (refusal) throw refusal;

      if (waitAfter(sender, header) > 0) {
        sender[header.anonymous ? 'lastAnonymousAt' : 'lastNamedAt'] = now;
        (header.anonymous ? pacedByAlias : pacedByName).push(sender);
      }
      if (!sender.keyUsed) firstUses.add(sender.groupId);
      return admission(context, submission, header, sender);
    },
    async finish() {
      await notePosts(tx, groupMembers, pacedByName, now);
      await notePosts(tx, groupAliases, pacedByAlias, now);
      if (firstUses.size === 0) return;
      const isFirstUsed = isAnyOf(groups.id, [...firstUses]);
      await tx.update(groups).set({ keyUsed: true }).where(isFirstUsed);
    },
  };
}

export function groupGate(context: Context): Gate {
  return async (tx, submissions) => {
    const now = context.clock();
    const day = dayOf(now);
    const senders = keyBy(await readSenders(tx, uniqBy(submissions.map(idOf), keyOf), day), keyOf);
    const senderOf: SenderOf = (submission) => senders[keyOf(idOf(submission))];
    for (const submission of submissions) {
      const sender = submission.envelope.post?.anonymous && senderOf(submission);
      if (sender) sender.alias ??= await aliasFor(tx, { ...sender, day });
    }
    return judge(context, tx, senderOf, now);
  };
}

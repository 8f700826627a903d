import type { CallChat } from '@waxwing/shared/calls/session';
import { Refusal } from '@waxwing/shared/errors';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import { contactStateOf } from '../contacts/queries';
import type { Database } from '../db/connection';
import { findStanding } from '../groups/membership';
import type { CallSession } from './queries';

/** An account's place in a chat, and the name that it goes by there. */
export type Standing = { userId: string; member: string } & (
  { kind: 'direct'; isBlocked: boolean } | { kind: 'group'; roster: Roster; seat: Seat }
);

export const refusalFor = ({ kind }: CallChat) =>
  new Refusal(kind === 'group' ? 'NOT_A_MEMBER' : 'NOT_A_CONTACT');

export async function standingIn(
  db: Database,
  userId: string,
  { kind, id }: CallChat,
): Promise<Standing | undefined> {
  if (kind === 'group') {
    const found = await findStanding(db, id, { userId });
    if (found?.member.state !== 'active') return undefined;
    const { seatId, seat } = found.member;
    return { kind, userId, member: seatId, seat, roster: found.roster };
  }
  if ((await contactStateOf(db, userId, id)) !== 'accepted') return undefined;
  const theirs = await contactStateOf(db, id, userId);
  const isBlocked = theirs === 'blocked';
  return isBlocked || theirs === 'accepted'
    ? { kind, userId, member: userId, isBlocked }
    : undefined;
}

/** Someone blocked may hear their own call ring out, and has no place in the other's. */
export async function standingInCall(
  db: Database,
  userId: string,
  { chat, startedBy }: CallSession,
) {
  if (chat.kind === 'group' || userId === startedBy) return standingIn(db, userId, chat);
  if (userId !== chat.id) return undefined;
  const standing = await standingIn(db, userId, { kind: 'direct', id: startedBy });
  return standing?.kind === 'direct' && standing.isBlocked ? undefined : standing;
}

import type { Context } from '@waxwing/api/context';
import { requireMember } from '@waxwing/api/groups/membership';
import { findKeyPath } from '@waxwing/api/groups/seals';
import { primitives } from '@waxwing/api/primitives';
import { followKeyPath } from '@waxwing/crypto/groups/group-key';
import { linkSponsor, type Invite } from '@waxwing/crypto/groups/invite-link';
import { sealPost } from '@waxwing/crypto/groups/post';
import {
  generateSeatKeys,
  seatIdOf,
  sponsorSeat,
  type SeatKeys,
} from '@waxwing/crypto/groups/seat';
import { toUtf8 } from '@waxwing/shared/bytes';
import type { Candidate } from '@waxwing/shared/groups/endpoints';
import type { OutgoingEnvelope } from '@waxwing/shared/relay/frames';
import { sample } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { seedAccounts, type SeededAccount } from '../accounts/seed';

/** An account with no phone, whose seat and keys are as real as anyone's. */
export interface Extra extends SeededAccount, Candidate {
  groupId: string;
  seatId: string;
  seatKeys: SeatKeys;
}

const NAMES = `Aiko Ali Anja Arjun Beatriz Bilal Chen Chiara Dara Diego Elif Emeka Farah Femi Greta
  Hana Hugo Imani Inês Ivan Jun Kaito Kofi Lars Leila Lucía Malik Marta Minh Nadia Niamh Olena Omar
  Pia Priya Rafael Rosa Sami Sofía Sven Tariq Thandi Uma Wei Yara Yusuf Zainab Zoë`.split(/\s+/);
const INITIALS = Array.from('ABCDEFGHJKLMNOPRSTVWYZ');

export async function makeExtras(
  context: Context,
  invite: Invite,
  count: number,
): Promise<Extra[]> {
  const { groupId } = invite;
  const accounts = await seedAccounts(
    context,
    count,
    () => `${sample(NAMES)} ${sample(INITIALS)}.`,
  );
  return Promise.all(
    accounts.map(async (account) => {
      const seatKeys = await generateSeatKeys(primitives);
      const candidate = await sponsorSeat(primitives, groupId, linkSponsor(invite), seatKeys);
      const seatId = await seatIdOf(primitives, candidate.newcomer.signingKey);
      return { ...account, ...candidate, groupId, seatId, seatKeys };
    }),
  );
}

/** Opens one extra's seal, and gives a way to write posts under that key as any extra. */
export async function ghostwriter(context: Context, holder: Extra) {
  const { groupId, userId, seatId, seatKeys } = holder;
  const { roster } = await requireMember(context.db, groupId, { userId });
  const { path } = await findKeyPath(context, holder, { groupId, index: roster.key.index });
  const groupKey = path && (await followKeyPath(primitives, roster, { seatId, ...seatKeys }, path));
  if (!groupKey) throw new Error('An extra was given no group key.');

  return async (author: Extra, body: string, anonymous?: true): Promise<OutgoingEnvelope> => {
    const [id, keyId] = [randomUUID(), roster.key.id];
    const voice = anonymous
      ? { keys: await primitives.generateSigningKeys() }
      : { seatId: author.seatId, keys: author.seatKeys.signing };
    const content = toUtf8(JSON.stringify({ type: 'text', body }));
    const place = { groupId, keyId, postId: id, groupKey };
    const sealed = await sealPost(primitives, place, voice, content);
    return {
      type: 'envelope',
      kind: 'msg',
      id,
      to: groupId,
      post: { keyId, anonymous },
      ...sealed,
    };
  };
}

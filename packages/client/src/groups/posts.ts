import { openPost } from '@waxwing/crypto/groups/post';
import { unlessForged } from '@waxwing/crypto/groups/unless-forged';
import type { Primitives } from '@waxwing/crypto/primitives';
import { fromBase64 } from '@waxwing/shared/bytes';
import {
  isUnsend,
  refuseBySettings,
  refusePost,
  refusePostKey,
} from '@waxwing/shared/groups/posting';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import type { IncomingEnvelope } from '@waxwing/shared/relay/frames';
import type { Opened } from '../messaging/channel';
import type { LazyKey } from './key-trail';
import { groupChat, type OneUseKeys } from './shelves';

/** A post, with the group as it stood at the post's own place in the stream. */
export interface PlacedPost {
  frame: IncomingEnvelope;
  roster: Roster;
  author: Seat | undefined;
  ownSeatId: string;
  key: LazyKey;
}

/** The server's own checks on a post, in case it left them out. */
function wasAllowed({ frame, roster, author }: PlacedPost): boolean {
  const { post, from, alias, sentAt } = frame;
  if (!post || refusePostKey(roster, post)) return false;
  const { amendment } = post;
  if (author) return !refusePost(roster, author, { amendment }, sentAt);
  const isAnonymous = !from && (amendment ?? alias !== undefined);
  return isAnonymous && !refuseBySettings(roster.settings, { anonymous: true, amendment });
}

/** Gives nothing for a post that is forged, or that the group's rules did not allow. */
export async function readPost(
  primitives: Primitives,
  myAnonymous: Map<string, OneUseKeys>,
  placed: PlacedPost,
): Promise<Opened | undefined> {
  const key = wasAllowed(placed) && (await placed.key());
  if (!key) return undefined;
  const { frame, roster, author, ownSeatId } = placed;
  const { groupId } = roster;
  const { id, sentAt } = frame;
  const place = { groupId, keyId: roster.key.id, postId: id, groupKey: fromBase64(key.secret) };
  const post = await unlessForged(() => openPost(primitives, place, author, frame));
  if (!post) return undefined;
  const { content: plaintext, oneUseKey: authorKey } = post;
  const by = author
    ? { mine: author.id === ownSeatId, senderId: author.id }
    : {
        mine: myAnonymous.get(id)?.publicKey === authorKey,
        anonymousAlias: frame.alias,
        authorKey,
      };
  const origin = { id, sentAt, conversation: groupChat(groupId), author: by, ownSeatId };
  if (!frame.post?.amendment) return { ...origin, plaintext };
  const declaredType = isUnsend(frame.post) ? 'unsend' : undefined;
  return { ...origin, plaintext, amendment: true, declaredType };
}

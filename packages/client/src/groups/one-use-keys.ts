import type { Voice } from '@waxwing/crypto/groups/post';
import { loadKeys, storeKeys } from '@waxwing/crypto/stored-keys';
import { Refusal } from '@waxwing/shared/errors';
import type { Core } from '../core';
import type { Outgoing } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { oneUseKeysOf } from './shelves';

/** New keys for an anonymous post, and for an edit or unsend, the keys of that post. */
export async function anonymousVoice(
  { parts, history, now }: Core,
  tx: Transaction,
  { id, conversation, amends }: Outgoing,
): Promise<Voice> {
  const shelf = oneUseKeysOf(conversation.id);
  const held = await tx.get(shelf, amends ?? id);
  if (held) return { keys: loadKeys(held) };
  if (amends) throw new Refusal('NOT_FROM_THIS_DEVICE');
  const keys = storeKeys(await parts.primitives.generateSigningKeys());
  tx.put(shelf, { ...keys, postId: id, madeAt: now() });
  await history.update(tx, conversation, id, (post) => ({ ...post, authorKey: keys.publicKey }));
  return { keys: loadKeys(keys) };
}

/** A key that outlived its post would still prove who wrote it. An unsend has yet to be signed. */
export function eraseOneUseKeysWithPosts({ history }: Core) {
  history.cleared.listen((tx, chat, upTo) => {
    if (chat.kind === 'group') tx.clear(oneUseKeysOf(chat.id), upTo);
  });
  history.removed.listen((tx, chat, { message, retractedBy }) => {
    if (message.anonymous && !retractedBy) tx.delete(oneUseKeysOf(chat.id), message.id);
  });
}
